import type { ReactNode } from 'react';

import type { ContentSection } from '@/features/content/content-sections';
import { OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { CommuteCard } from '@/features/departures/commute-card';
import { CategoriesSection } from '@/features/explore/categories-section';
import { exploreStrings } from '@/features/explore/explore.i18n';
import { FirstSyncBanner } from '@/features/explore/first-sync-banner';
import { HistorySection } from '@/features/explore/history-section';
import { ItinerariesSection } from '@/features/explore/itineraries-section';
import { OpenVenuesSection } from '@/features/explore/open-venues-section';
import { QuickTiles } from '@/features/explore/quick-tiles';
import { WeekendCard } from '@/features/explore/weekend-card';
import { sectionStrings } from '@/features/listings/listings.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { getBerlinDay } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';
import { Box } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenScrollView, TabHeader } from '@/ui/screen';
import { SearchButton } from '@/ui/search-field';

export function ExploreScreen({ navigation }: ScreenProps<'Explore'>): ReactNode {
  const t = useStrings(exploreStrings);
  const tSection = useStrings(sectionStrings);
  const language = useLanguage();
  const today = getBerlinDay(useNow());
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  const openSection = (section: ContentSection): void =>
    navigation.navigate('ContentList', { section });

  return (
    <Box flex={1}>
      <TabHeader title="Berlin" overline={formatDay(today, 'longDate', language)} />
      <OfflineBar />
      <ScreenScrollView refreshControl={refreshControl}>
        <Box gap="m" paddingHorizontal="l" paddingBottom="m">
          <SearchButton placeholder={t('search')} onPress={() => navigation.navigate('Search')} />
          <QuickTiles
            tiles={[
              {
                label: t('nearby'),
                icon: 'map-marker-radius',
                color: 'posterBlue',
                onPress: () => navigation.navigate('Nearby'),
              },
              {
                label: tSection('events'),
                icon: 'calendar-star',
                color: 'posterRed',
                onPress: () => openSection('events'),
              },
              {
                label: tSection('nightlife'),
                icon: 'glass-cocktail',
                color: 'posterNavy',
                onPress: () => openSection('nightlife'),
              },
              {
                label: t('essentials'),
                icon: 'lifebuoy',
                color: 'posterGreen',
                onPress: () => navigation.navigate('Essentials'),
              },
            ]}
          />
          <CommuteCard
            onOpenStation={(station) => navigation.navigate('StationBoard', { station })}
            onGoHome={(to) => navigation.navigate('JourneyPlanner', { to })}
            onSetHome={() => navigation.navigate('EndpointSearch', { purpose: 'home' })}
            onFindStation={() => navigation.navigate('StationSearch')}
          />
          <FirstSyncBanner />
        </Box>
        <WeekendCard onOpen={(preset) => navigation.navigate('Weekend', preset)} />
        <ItinerariesSection
          onOpenAll={() => navigation.navigate('Itineraries')}
          onOpen={(id) => navigation.navigate('ItineraryDetail', { id })}
        />
        <HistorySection
          onOpenAll={() => navigation.navigate('History')}
          onOpen={(id) => navigation.navigate('Story', { id })}
        />
        <CategoriesSection onOpen={openSection} />
        <OpenVenuesSection onOpen={(id) => navigation.navigate('PlaceDetail', { id })} />
        <Box height={24} />
      </ScreenScrollView>
    </Box>
  );
}
