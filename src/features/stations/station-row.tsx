import type { ReactNode } from 'react';

import type { NearbyStop, StopLocation } from '@/api/types';
import { LineBadges } from '@/features/lines/line-badge';
import { joinParts } from '@/lib/format';
import { Icon, type IconName } from '@/ui/icon';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Touchable, type TouchableProps } from '@/ui/touchable';

import { useWalkingLabel, WalkingDistance } from './walking-distance';

const MAX_BADGE_COUNT = 4;

type Props = Omit<TouchableProps, 'label' | 'children'> & {
  station: StopLocation & Partial<NearbyStop>;
  icon?: IconName;
};

export function StationRow({ station, icon, ...props }: Props): ReactNode {
  const { name, lines = [], distanceMeters } = station;
  const walkingLabel = useWalkingLabel(distanceMeters);
  const lineNames = lines.slice(0, MAX_BADGE_COUNT).map((line) => line.name);
  return (
    <Touchable
      label={joinParts([name, ...lineNames, walkingLabel], ', ')}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={52}
      paddingHorizontal="l"
      paddingVertical="s"
      {...props}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <Box flex={1} gap="xs">
        <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
          <Text flexShrink={1}>{name}</Text>
          {distanceMeters !== undefined && <WalkingDistance distanceMeters={distanceMeters} />}
        </Row>
        {lines.length > 0 && <LineBadges lines={lines} maxCount={MAX_BADGE_COUNT} />}
      </Box>
    </Touchable>
  );
}

export function StationRowsSkeleton(): ReactNode {
  return (
    <Skeleton count={5} padding="l" gap="xl">
      <SkeletonBlock width="55%" height={16} marginBottom="s" />
      <SkeletonBlock width="35%" height={20} />
    </Skeleton>
  );
}
