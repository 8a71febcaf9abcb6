import type { ReactNode } from 'react';

import type { CuratedItinerary } from '@/api/types';
import { ArticleRow } from '@/features/content/article-row';
import { useTaxonomyLabel } from '@/features/content/content-labels';
import { ContentRow } from '@/features/content/content-row';
import type { ContentSummary } from '@/features/content/content-summary';
import { EssentialRow } from '@/features/essentials/essential-row';
import { itineraryStrings } from '@/features/itineraries/itineraries.i18n';
import { NewsRow } from '@/features/news/news-row';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDuration, joinParts } from '@/lib/format';

type ItemResultProps = { item: ContentSummary; onPress: () => void };

export function ItemResult({ item, onPress }: ItemResultProps): ReactNode {
  if (item.type === 'news') return <NewsRow article={item} onPress={onPress} />;
  if (item.type === 'essential') return <EssentialRow article={item} onPress={onPress} />;
  return <ContentRow item={item} onPress={onPress} />;
}

type ItineraryResultProps = { itinerary: CuratedItinerary; onPress: () => void };

export function ItineraryResult({ itinerary, onPress }: ItineraryResultProps): ReactNode {
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const getLabel = useTaxonomyLabel();
  return (
    <ArticleRow
      article={{ ...itinerary, title: itinerary.title[language] }}
      category="walk"
      kicker={getLabel(itinerary.theme)}
      caption={joinParts([
        formatDuration(itinerary.durationMinutes, language),
        t('stopCount', { count: itinerary.stops.length }),
      ])}
      onPress={onPress}
    />
  );
}
