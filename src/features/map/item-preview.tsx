import type { ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import { ContentRow } from '@/features/content/content-row';
import type { ContentSummary } from '@/features/content/content-summary';
import { NextDepartures } from '@/features/departures/next-departures';
import { AddToItineraryButton } from '@/features/itineraries/add-to-itinerary-button';
import type { NewStop } from '@/features/itineraries/use-create-stop';
import type { Endpoint } from '@/features/journeys/endpoint';
import { getLineKey } from '@/features/lines/line';
import { LineBadges } from '@/features/lines/line-badge';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { useLocation } from '@/features/location/use-location';
import { PlaceCard } from '@/features/places/place-card';
import { usePlaceCategoryLabel } from '@/features/places/place-labels';
import { placesStrings } from '@/features/places/places.i18n';
import { SavedEntryRow } from '@/features/saved-places/saved-entry-row';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { uniqueBy } from '@/lib/collections';
import { joinParts } from '@/lib/format';
import { getDistanceMeters } from '@/lib/geo';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { CardHeader } from '@/ui/map/card-header';
import { Box, Row, Text, type BoxProps } from '@/ui/primitives';

import type { MapItem, MapItemOf } from './map-items';
import { mapStrings } from './map.i18n';

const DEPARTURE_COUNT = 3;
const MAX_BADGE_COUNT = 5;

export type CardActions = {
  onOpenContent: (content: ContentSummary) => void;
  onOpenStation: (station: StopLocation) => void;
  onOpenDisruptions: () => void;
  onOpenItinerary: (id: string) => void;
  onDirections: (destination: Endpoint) => void;
  onClose: () => void;
};

type Props<Item> = { item: Item; actions: CardActions };

type DestinationProps = BoxProps & { stop: NewStop; actions: CardActions };

function DestinationActions({ stop, actions, ...props }: DestinationProps): ReactNode {
  const tCommon = useStrings(commonStrings);
  const { name, lat, lng } = stop;
  return (
    <Row gap="s" alignItems="stretch" {...props}>
      <Button
        label={tCommon('directions')}
        icon="directions"
        flex={1}
        onPress={() => actions.onDirections({ name, lat, lng })}
      />
      <AddToItineraryButton
        stop={stop}
        variant="filled"
        onOpenItinerary={actions.onOpenItinerary}
      />
    </Row>
  );
}

function StationPreview({ item, actions }: Props<MapItemOf<'station'>>): ReactNode {
  const t = useStrings(mapStrings);
  const tCommon = useStrings(commonStrings);
  const { station } = item;
  return (
    <Box paddingHorizontal="l" paddingVertical="s" gap="s">
      <CardHeader title={station.name} onClose={actions.onClose} />
      <Box>
        <NextDepartures station={station} count={DEPARTURE_COUNT} showsSource />
      </Box>
      <Row gap="s" alignItems="stretch" flexWrap="wrap">
        <Button
          label={t('allDepartures')}
          icon="clock-outline"
          size="small"
          flexGrow={1}
          onPress={() => actions.onOpenStation(station)}
        />
        <Button
          label={tCommon('directions')}
          icon="directions"
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={() => actions.onDirections(station)}
        />
      </Row>
    </Box>
  );
}

function DisruptionPreview({ item, actions }: Props<MapItemOf<'disruption'>>): ReactNode {
  const t = useStrings(mapStrings);
  const tLive = useStrings(liveDataStrings);
  const lines = uniqueBy(
    item.disruptions.flatMap((disruption) => disruption.lines),
    getLineKey,
  );
  return (
    <Box paddingHorizontal="l" paddingVertical="s" gap="s">
      <CardHeader title={item.name} onClose={actions.onClose}>
        <LineBadges lines={lines} maxCount={MAX_BADGE_COUNT} />
      </CardHeader>
      {item.disruptions.map(({ id, title }) => (
        <Text key={id} variant="controlStrong" color="warning">
          {title}
        </Text>
      ))}
      <Row gap="s" alignItems="stretch" flexWrap="wrap">
        <Button
          label={t('details')}
          icon="alert-outline"
          size="small"
          flexGrow={1}
          onPress={actions.onOpenDisruptions}
        />
        <Button
          label={t('allDepartures')}
          icon="clock-outline"
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={() => actions.onOpenStation(item.station)}
        />
      </Row>
      <Text variant="caption">{tLive('credit', { sourceName: item.sourceName })}</Text>
    </Box>
  );
}

function MatchPreview({ item, actions }: Props<MapItemOf<'match'>>): ReactNode {
  const t = useStrings(mapStrings);
  const tPlaces = useStrings(placesStrings);
  const getCategoryLabel = usePlaceCategoryLabel();
  const { name, lat, lng, kind, category, area } = item.match;
  const kindLabel = category ? getCategoryLabel(category) : t(`kind_${kind}`);
  return (
    <Box paddingHorizontal="l" paddingVertical="s" gap="s">
      <CardHeader kicker={joinParts([kindLabel, area])} title={name} onClose={actions.onClose} />
      <DestinationActions stop={{ name, lat, lng }} actions={actions} />
      <Text variant="caption">{tPlaces('credit')}</Text>
    </Box>
  );
}

function SavedPreview({ item, actions }: Props<MapItemOf<'saved'>>): ReactNode {
  const { entry, name, lat, lng } = item;
  return entry.item ? (
    <>
      <SavedEntryRow
        entry={entry}
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => actions.onOpenContent(entry.item)}
      />
      <DestinationActions
        stop={{ placeId: entry.item.id, name, lat, lng }}
        actions={actions}
        paddingHorizontal="l"
        paddingBottom="s"
      />
    </>
  ) : (
    <PlaceCard
      place={entry.place}
      onDirections={() => actions.onDirections({ name, lat, lng })}
      onOpenItinerary={actions.onOpenItinerary}
      onClose={actions.onClose}
    />
  );
}

function ContentPreview({ item, actions }: Props<MapItemOf<'content'>>): ReactNode {
  const { position } = useLocation();
  const { content, name, lat, lng } = item;
  return (
    <>
      <ContentRow
        item={content}
        distanceMeters={position && getDistanceMeters(position, item)}
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => actions.onOpenContent(content)}
      />
      <DestinationActions
        stop={{ placeId: content.id, name, lat, lng }}
        actions={actions}
        paddingHorizontal="l"
        paddingBottom="s"
      />
    </>
  );
}

/** The content of the selected item's preview card. */
export function ItemPreview({ item, actions }: Props<MapItem>): ReactNode {
  switch (item.kind) {
    case 'content':
      return <ContentPreview item={item} actions={actions} />;
    case 'saved':
      return <SavedPreview item={item} actions={actions} />;
    case 'station':
      return <StationPreview item={item} actions={actions} />;
    case 'disruption':
      return <DisruptionPreview item={item} actions={actions} />;
    case 'match':
      return <MatchPreview item={item} actions={actions} />;
  }
}
