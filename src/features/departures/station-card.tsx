import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { StopLocation } from '@/api/types';
import { useWalkingLabel, WalkingDistance } from '@/features/stations/walking-distance';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { Icon } from '@/ui/icon';
import { Card, Row, Text } from '@/ui/primitives';
import { SkeletonBlock } from '@/ui/skeleton';
import { Touchable } from '@/ui/touchable';

import { departureStrings } from './departures.i18n';
import { NextDepartures, NextDeparturesSkeleton } from './next-departures';

type Props = {
  station: StopLocation;
  departureCount: number;
  isFavourite: boolean;
  distanceMeters?: number;
  isVisible?: boolean;
  /** For a screen without a source note of its own. */
  showsSource?: boolean;
  /** A button beside the name. */
  action?: ReactNode;
  onPress: () => void;
};

export function StationCard(props: Props): ReactNode {
  const { station, departureCount, isFavourite, distanceMeters, isVisible, action, onPress } =
    props;
  const t = useStrings(departureStrings);
  const walkingLabel = useWalkingLabel(distanceMeters);
  return (
    <Card paddingHorizontal="m" paddingBottom="s">
      <Row gap="s">
        <Touchable
          label={joinParts([t('openBoard', { name: station.name }), walkingLabel], ', ')}
          flex={1}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          alignContent="center"
          justifyContent="space-between"
          columnGap="s"
          paddingVertical="xs"
          onPress={onPress}
        >
          <Row gap="xs" flexShrink={1}>
            {isFavourite && <Icon name="star" size={18} color="accent" />}
            <Text variant="bodyStrong" flexShrink={1}>
              {station.name}
            </Text>
          </Row>
          {distanceMeters !== undefined && <WalkingDistance distanceMeters={distanceMeters} />}
        </Touchable>
        {action}
      </Row>
      {/* Widens the touch target. Screen readers read the rows, and open the board by its name. */}
      <Pressable accessible={false} focusable={false} onPress={onPress}>
        <NextDepartures
          station={station}
          count={departureCount}
          isVisible={isVisible}
          showsSource={props.showsSource}
        />
      </Pressable>
    </Card>
  );
}

export function StationCardSkeleton({ departureCount }: { departureCount: number }): ReactNode {
  return (
    <Card paddingHorizontal="m" paddingBottom="s">
      <SkeletonBlock width="45%" height={16} marginTop="l" marginBottom="m" />
      <NextDeparturesSkeleton count={departureCount} />
    </Card>
  );
}
