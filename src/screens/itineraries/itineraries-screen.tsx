import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useCuratedItineraries } from '@/features/content/content-queries';
import { EmptyFeedState, OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import {
  CuratedItineraryCard,
  ItineraryCardsSkeleton,
} from '@/features/itineraries/curated-itinerary-card';
import { itineraryStrings } from '@/features/itineraries/itineraries.i18n';
import { useItineraries } from '@/features/itineraries/use-itineraries';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ListRow } from '@/ui/list-row';
import { Box, Card } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenHeader } from '@/ui/screen';
import { StateView } from '@/ui/state-view';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { itineraryScreenStrings } from './itinerary-screens.i18n';

export function ItinerariesScreen({ navigation }: ScreenProps<'Itineraries'>): ReactNode {
  const t = useStrings(itineraryScreenStrings);
  const tItineraries = useStrings(itineraryStrings);
  const bottomInset = useBottomInset();
  const itineraries = useCuratedItineraries();
  const ownCount = useItineraries()?.length;
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  const openMyItineraries = (): void =>
    navigation.navigate('MyItineraries', undefined, { pop: true });

  return (
    <Box flex={1}>
      <ScreenHeader title={tItineraries('itineraries')} subtitle={t('curatedSubtitle')} />
      <OfflineBar />
      <FlashList
        data={itineraries}
        keyExtractor={(itinerary) => itinerary.id}
        renderItem={({ item }) => (
          <CuratedItineraryCard
            itinerary={item}
            onPress={() => navigation.push('ItineraryDetail', { id: item.id })}
          />
        )}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={
          <Card margin="l" marginTop="xs">
            <ListRow
              title={tItineraries('myItineraries')}
              subtitle={t('myItinerariesHint')}
              value={ownCount ? String(ownCount) : undefined}
              icon="map-marker-path"
              onPress={openMyItineraries}
            />
          </Card>
        }
        ListEmptyComponent={
          <EmptyFeedState isReading={!itineraries} skeleton={<ItineraryCardsSkeleton count={3} />}>
            <StateView
              icon="map-marker-path"
              title={t('noCuratedTitle')}
              message={t('noCuratedMessage')}
              action={{ label: tItineraries('newItinerary'), onPress: openMyItineraries }}
            />
          </EmptyFeedState>
        }
      />
    </Box>
  );
}
