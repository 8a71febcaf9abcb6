import type { ReactNode } from 'react';

import { useContentSummaries, useLinkedPlaces } from '@/features/content/content-queries';
import { ContentRow } from '@/features/content/content-row';
import type { ContentSummary } from '@/features/content/content-summary';
import { hasEnded } from '@/features/content/schedule';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { Box } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';

import { venuesStrings } from './venues.i18n';

const MAX_EVENT_COUNT = 5;

type SectionProps = { title: string; items: ContentSummary[]; onOpen: (id: string) => void };

function RelatedSection({ title, items, onOpen }: SectionProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Box marginTop="m">
      <SectionHeader title={title} paddingHorizontal="l" />
      {items.map((item) => (
        <ContentRow key={item.id} item={item} onPress={() => onOpen(item.id)} />
      ))}
    </Box>
  );
}

type Props = {
  item: ContentSummary;
  onOpenPlace: (id: string) => void;
  onOpenStory: (id: string) => void;
};

/** The places that an item links to, and the stories, events and picks that link to it. */
export function RelatedContent({ item, onOpenPlace, onOpenStory }: Props): ReactNode {
  const t = useStrings(venuesStrings);
  const now = useNow();
  const linkedPlaces = useLinkedPlaces(item);
  const stories = useContentSummaries('history_story') ?? [];
  const events = useContentSummaries('event') ?? [];
  const picks = useContentSummaries('weekend_pick') ?? [];

  const linksToItem = (other: ContentSummary): boolean =>
    other.linkedPlaceIds?.includes(item.id) ?? false;
  const linkedStories = stories
    .filter(linksToItem)
    .sort((first, second) => (first.year ?? 0) - (second.year ?? 0));
  const linkedEvents = [...picks, ...events]
    .filter((other) => linksToItem(other) && !hasEnded(other, now))
    .slice(0, MAX_EVENT_COUNT);

  return (
    <>
      <RelatedSection title={t('stories')} items={linkedStories} onOpen={onOpenStory} />
      <RelatedSection title={t('linkedPlaces')} items={linkedPlaces} onOpen={onOpenPlace} />
      <RelatedSection title={t('linkedEvents')} items={linkedEvents} onOpen={onOpenPlace} />
    </>
  );
}
