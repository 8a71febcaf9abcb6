import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { IconButton } from '../button';
import { Box, Row, Text } from '../primitives';

type Props = {
  kicker?: string;
  title: string;
  /** A line below the title. */
  children?: ReactNode;
  /** Adds a Close button. */
  onClose?: () => void;
};

/** The top of a card that describes a selected pin. */
export function CardHeader({ kicker, title, children, onClose }: Props): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Row alignItems="flex-start">
      <Box flex={1} gap="xxs" alignSelf="center">
        {kicker ? <Text variant="kicker">{kicker}</Text> : null}
        <Text variant="headerTitle" role="heading">
          {title}
        </Text>
        {children}
      </Box>
      {onClose && (
        <IconButton
          label={t('close')}
          icon="close"
          color="textMuted"
          alignItems="flex-end"
          onPress={onClose}
        />
      )}
    </Row>
  );
}
