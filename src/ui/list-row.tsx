import { Children, Fragment, type ReactNode } from 'react';

import { joinParts } from '@/lib/format';

import { Icon, type IconName } from './icon';
import { Box, Card, Divider, Text, type BoxProps } from './primitives';
import type { ThemeColor } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type ListRowProps = Omit<TouchableProps, 'children' | 'label'> & {
  title: string;
  subtitle?: string;
  /** A short current value, such as a setting or a count. */
  value?: string;
  icon?: IconName;
  /** Colours the icon and the title. */
  color?: ThemeColor;
  /** Replaces the chevron; pass null for none. */
  trailing?: ReactNode;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, color, trailing, ...rest } = props;
  return (
    <Touchable
      label={joinParts([title, subtitle, value], ', ')}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={52}
      paddingHorizontal="l"
      paddingVertical="s"
      {...rest}
    >
      {icon && <Icon name={icon} color={color ?? 'textMuted'} />}
      <Box flex={1}>
        <Text color={color ?? 'text'}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Box>
      {value ? <Text variant="teaser">{value}</Text> : null}
      {trailing === undefined ? (
        <Icon name="chevron-right" size={20} color="textMuted" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

/** A card with a divider between its rows. */
export function ListGroup({ children, ...props }: BoxProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider marginLeft="l" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
