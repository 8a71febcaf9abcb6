import type { ReactNode } from 'react';

import { EventListing } from '@/features/events/event-listing';
import { VenueListing } from '@/features/venues/venue-listing';
import type { ScreenProps } from '@/navigation/routes';

export function ContentListScreen({ navigation, route }: ScreenProps<'ContentList'>): ReactNode {
  const { section } = route.params;
  const openPlace = (id: string): void => navigation.push('PlaceDetail', { id });
  return section === 'events' ? (
    <EventListing onOpen={openPlace} />
  ) : (
    <VenueListing category={section} onOpen={openPlace} />
  );
}
