import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTaxonomyLabel } from '@/features/content/content-labels';
import { useCuratedItineraries } from '@/features/content/content-queries';
import { PosterCard } from '@/features/content/poster-card';
import { separateEqualPosters } from '@/features/content/poster-variety';
import { itineraryStrings } from '@/features/itineraries/itineraries.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDuration, joinParts } from '@/lib/format';
import { Carousel } from '@/ui/carousel';
import { Box } from '@/ui/primitives';
import { SectionHeadline } from '@/ui/section-headline';

import { exploreStrings } from './explore.i18n';
import { SectionTeaser } from './section-teaser';

const CARD_WIDTH = 196;
const MAX_CARD_COUNT = 8;

type Props = { onOpenAll: () => void; onOpen: (id: string) => void };

export function ItinerariesSection({ onOpenAll, onOpen }: Props): ReactNode {
  const t = useStrings(exploreStrings);
  const tItinerary = useStrings(itineraryStrings);
  const language = useLanguage();
  const getLabel = useTaxonomyLabel();
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 1.4);
  const itineraries = separateEqualPosters(useCuratedItineraries()?.slice(0, MAX_CARD_COUNT) ?? []);

  return (
    <Box>
      <SectionHeadline
        title={t('itineraries')}
        action={{ label: t('seeAll'), spokenLabel: t('allItineraries'), onPress: onOpenAll }}
      />
      {itineraries.length === 0 ? (
        <SectionTeaser text={t('itinerariesTeaser')} category="city" onPress={onOpenAll} />
      ) : (
        <Carousel cardWidth={width}>
          {itineraries.map(({ id, images, theme, title, durationMinutes, stops }) => (
            <PosterCard
              key={id}
              image={images[0]}
              category={theme}
              width={width}
              aspectRatio={1}
              kicker={getLabel(theme)}
              title={title[language]}
              details={[
                joinParts([
                  formatDuration(durationMinutes, language),
                  tItinerary('stopCount', { count: stops.length }),
                ]),
              ]}
              onPress={() => onOpen(id)}
            />
          ))}
        </Carousel>
      )}
    </Box>
  );
}
