import type { ReactNode } from 'react';

import type { Leg } from '@/api/types';
import { getMinutesBetween } from '@/lib/berlin-time';
import { getReadableTextColor } from '@/lib/contrast';
import { Icon } from '@/ui/icon';
import { Row, Text } from '@/ui/primitives';

function LegSegment({ leg }: { leg: Leg }): ReactNode {
  const minutes = getMinutesBetween(leg.plannedDeparture, leg.plannedArrival);
  const boxProps = {
    flexGrow: Math.max(1, minutes),
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: 'xs',
    borderRadius: 'badge',
  } as const;

  if (!leg.lineName || !leg.lineColor) {
    return (
      <Row {...boxProps} backgroundColor="surfaceMuted">
        <Icon name={leg.walking ? 'walk' : 'transit-transfer'} size={14} color="textMuted" />
        <Text variant="caption">{minutes}</Text>
      </Row>
    );
  }
  return (
    <Row {...boxProps} minWidth={36} style={{ backgroundColor: leg.lineColor }}>
      <Text
        variant="captionStrong"
        textDecorationLine={leg.cancelled ? 'line-through' : 'none'}
        style={{ color: getReadableTextColor(leg.lineColor) }}
      >
        {leg.lineName}
      </Text>
    </Row>
  );
}

/** The legs side by side, wider the longer they take. */
export function LegBar({ legs }: { legs: Leg[] }): ReactNode {
  return (
    <Row gap="xxs" flexWrap="wrap">
      {legs.map((leg, index) => (
        <LegSegment key={index} leg={leg} />
      ))}
    </Row>
  );
}
