import type { ReactNode } from 'react';

import { CoverPage, CoverPageSkeleton } from '@/features/content/cover-page';
import { MissingItemState } from '@/features/content/feed-states';
import { MarkdownBody } from '@/features/content/markdown-body';
import { hasEnded } from '@/features/content/schedule';
import { toStopLocation } from '@/features/stations/station';
import { StationRow } from '@/features/stations/station-row';
import { PlaceActions } from '@/features/venues/place-actions';
import { PlaceFacts } from '@/features/venues/place-facts';
import { PlaceHeading } from '@/features/venues/place-heading';
import { PlaceLocation } from '@/features/venues/place-location';
import { RelatedContent } from '@/features/venues/related-content';
import { usePlace } from '@/features/venues/use-place';
import { venuesStrings } from '@/features/venues/venues.i18n';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { hasPosition } from '@/lib/geo';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/banner';
import { Box, Text } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';
import { SourceNote } from '@/ui/source-note';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactNode {
  const t = useStrings(venuesStrings);
  const now = useNow();
  const place = usePlace(route.params.id);
  const goBack = (): void => navigation.goBack();
  if (place === undefined) return <CoverPageSkeleton onBack={goBack} />;
  if (place === null) return <MissingItemState onBack={goBack} />;

  const { item, isListed } = place;
  const stations = item.nearestStations ?? [];
  return (
    <CoverPage images={item.images} category={item.category} title={item.title} onBack={goBack}>
      <Box paddingHorizontal="l" gap="l">
        <PlaceHeading item={item} />
        {!isListed && !hasEnded(item, now) && (
          <Banner
            tone="warning"
            icon="archive-outline"
            title={t('noLongerListed')}
            message={t('savedCopy')}
          />
        )}
        <PlaceActions
          item={item}
          onDirections={(to) => navigation.push('JourneyPlanner', { to })}
          onOpenItinerary={(id) => navigation.push('ItineraryEditor', { id })}
        />
        <Text variant="listHeadline" lineHeight={25} marginTop="xs">
          {item.teaser}
        </Text>
        {item.body ? <MarkdownBody markdown={item.body} /> : null}
      </Box>
      <Box paddingHorizontal="l">
        <SectionHeader title={t('goodToKnow')} />
        <PlaceFacts item={item} />
        {hasPosition(item) || item.address ? (
          <>
            <SectionHeader title={t('location')} marginTop="m" />
            <PlaceLocation item={item} />
          </>
        ) : null}
        {stations.length > 0 && <SectionHeader title={t('nearestStations')} marginTop="m" />}
      </Box>
      {stations.map((station) => (
        <StationRow
          key={station.stopId}
          station={station}
          onPress={() => navigation.push('StationBoard', { station: toStopLocation(station) })}
        />
      ))}
      <RelatedContent
        item={item}
        onOpenPlace={(id) => navigation.push('PlaceDetail', { id })}
        onOpenStory={(id) => navigation.push('Story', { id })}
      />
      <SourceNote />
    </CoverPage>
  );
}
