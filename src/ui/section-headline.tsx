import type { ReactNode } from 'react';

import { Button } from './button';
import { Box, Row, Text } from './primitives';

type Props = {
  title: string;
  subtitle?: string;
  action?: { label: string; spokenLabel: string; onPress: () => void };
};

/** The serif heading of an editorial section, with the screen's gutter. */
export function SectionHeadline({ title, subtitle, action }: Props): ReactNode {
  return (
    <Row gap="m" paddingHorizontal="l" paddingTop="l" paddingBottom="s">
      <Box flex={1} flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
        <Text variant="cardHeadline" role="heading" flexShrink={1}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Box>
      {action && <Button variant="text" size="small" justifyContent="flex-end" {...action} />}
    </Row>
  );
}
