import type { ReactNode } from 'react';

import type { CuratedItinerary } from '@/api/types';
import { useTaxonomyLabel } from '@/features/content/content-labels';
import { LanguageTag, useLanguageLabel } from '@/features/content/language-tag';
import { Poster } from '@/features/content/poster';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDuration, joinParts } from '@/lib/format';
import { IconText } from '@/ui/icon-text';
import { Box, Card, CARD_PROPS, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Touchable } from '@/ui/touchable';

import { itineraryStrings } from './itineraries.i18n';

export const COVER_ASPECT_RATIO = 2;

function useItineraryFacts(itinerary: CuratedItinerary): { duration: string; stopCount: string } {
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  return {
    duration: formatDuration(itinerary.durationMinutes, language),
    stopCount: t('stopCount', { count: itinerary.stops.length }),
  };
}

export function ItineraryFacts({ itinerary }: { itinerary: CuratedItinerary }): ReactNode {
  const { duration, stopCount } = useItineraryFacts(itinerary);
  return (
    <Row flexWrap="wrap" columnGap="l" rowGap="xs" marginTop="xs">
      <IconText icon="clock-outline" color="text" text={duration} />
      <IconText icon="map-marker-outline" color="text" text={stopCount} />
      <LanguageTag lang={itinerary.lang} />
    </Row>
  );
}

type Props = { itinerary: CuratedItinerary; onPress: () => void };

export function CuratedItineraryCard({ itinerary, onPress }: Props): ReactNode {
  const title = itinerary.title[useLanguage()];
  const theme = useTaxonomyLabel()(itinerary.theme);
  const languageLabel = useLanguageLabel(itinerary.lang);
  const { duration, stopCount } = useItineraryFacts(itinerary);
  return (
    <Touchable
      {...CARD_PROPS}
      label={joinParts([title, theme, duration, stopCount, itinerary.teaser, languageLabel], ', ')}
      marginHorizontal="l"
      marginBottom="l"
      onPress={onPress}
    >
      <Poster
        image={itinerary.images[0]}
        category={itinerary.theme}
        size="full"
        aspectRatio={COVER_ASPECT_RATIO}
      />
      <Box padding="l" paddingTop="m" gap="xs">
        <Text variant="kicker">{theme}</Text>
        <Text variant="cardHeadline">{title}</Text>
        <Text variant="teaser">{itinerary.teaser}</Text>
        <ItineraryFacts itinerary={itinerary} />
      </Box>
    </Touchable>
  );
}

export function ItineraryCardsSkeleton({ count }: { count: number }): ReactNode {
  return (
    <Skeleton count={count} paddingHorizontal="l" gap="l">
      <Card>
        <Box aspectRatio={COVER_ASPECT_RATIO} backgroundColor="surfaceMuted" />
        <Box padding="l" gap="m">
          <SkeletonBlock width="25%" height={10} />
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="90%" />
          <SkeletonBlock width="45%" height={12} />
        </Box>
      </Card>
    </Skeleton>
  );
}
