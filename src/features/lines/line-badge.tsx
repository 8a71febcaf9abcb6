import type { ReactNode } from 'react';

import { getReadableTextColor } from '@/lib/contrast';
import { Box, Row, Text } from '@/ui/primitives';

import { getLineKey, type LineIdentity } from './line';

const BADGE_SIZES = {
  regular: { minWidth: 48, minHeight: 28, fontSize: 14 },
  small: { minWidth: 40, minHeight: 22, fontSize: 12 },
};

type LineBadgeProps = { line: LineIdentity; size?: keyof typeof BADGE_SIZES };

export function LineBadge({ line, size = 'regular' }: LineBadgeProps): ReactNode {
  const { minWidth, minHeight, fontSize } = BADGE_SIZES[size];
  const isPill = line.product === 'suburban' || line.product === 'bus';
  return (
    <Box
      minWidth={minWidth}
      minHeight={minHeight}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal="xs"
      borderRadius={isPill ? 'full' : 'badge'}
      style={{ backgroundColor: line.color }}
    >
      <Text
        variant="captionStrong"
        fontSize={fontSize}
        style={{ color: getReadableTextColor(line.color) }}
      >
        {line.name}
      </Text>
    </Box>
  );
}

type LineBadgesProps = { lines: LineIdentity[]; maxCount: number };

/** The first `maxCount` badges, and the number of the others. */
export function LineBadges({ lines, maxCount }: LineBadgesProps): ReactNode {
  return (
    <Row gap="xs" flexWrap="wrap" flexShrink={1}>
      {lines.slice(0, maxCount).map((line) => (
        <LineBadge key={getLineKey(line)} line={line} size="small" />
      ))}
      {lines.length > maxCount && <Text variant="caption">+{lines.length - maxCount}</Text>}
    </Row>
  );
}
