import type { ReactNode } from 'react';

import { Button } from './button';
import { Row, Text, type BoxProps } from './primitives';
import { MIN_TOUCH_SIZE } from './theme';

type Props = BoxProps & {
  title: string;
  action?: { label: string; spokenLabel?: string; onPress: () => void };
};

export function SectionHeader({ title, action, ...props }: Props): ReactNode {
  return (
    <Row minHeight={MIN_TOUCH_SIZE} justifyContent="space-between" gap="m" {...props}>
      <Text variant="sectionLabel" role="heading" flexShrink={1} paddingVertical="s">
        {title}
      </Text>
      {action && <Button variant="text" size="small" justifyContent="flex-end" {...action} />}
    </Row>
  );
}
