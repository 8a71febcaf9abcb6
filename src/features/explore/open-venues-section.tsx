import type { ReactNode } from 'react';

import { getDistanceFromUser } from '@/features/content/content-distance';
import { useContentSummaries } from '@/features/content/content-queries';
import { ContentRow } from '@/features/content/content-row';
import { useLocation } from '@/features/location/use-location';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { Box } from '@/ui/primitives';
import { SectionHeadline } from '@/ui/section-headline';

import { selectOpenVenues } from './explore-selection';
import { exploreStrings } from './explore.i18n';

export function OpenVenuesSection({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const t = useStrings(exploreStrings);
  const { position } = useLocation();
  const venues = selectOpenVenues(useContentSummaries('venue') ?? [], useNow(), position);
  if (venues.length === 0) return null;

  return (
    <Box marginTop="s">
      <SectionHeadline title={t(position ? 'openNearby' : 'openNow')} />
      {venues.map((venue) => (
        <ContentRow
          key={venue.id}
          item={venue}
          distanceMeters={getDistanceFromUser(venue, position)}
          onPress={() => onOpen(venue.id)}
        />
      ))}
    </Box>
  );
}
