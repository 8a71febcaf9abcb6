import type { ReactNode } from 'react';

import { itineraryStrings } from '@/features/itineraries/itineraries.i18n';
import { useItineraries } from '@/features/itineraries/use-itineraries';
import { useEnableLocation, useLocationPermission } from '@/features/location/use-location';
import { savedPlacesStrings } from '@/features/saved-places/saved-places.i18n';
import { useSavedPlaces } from '@/features/saved-places/use-saved-places';
import { LanguageControl, ThemeControl } from '@/features/settings/appearance-controls';
import { useClearAllData } from '@/features/settings/clear-all-data';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { IconText } from '@/ui/icon-text';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box } from '@/ui/primitives';
import { ScreenScrollView, TabHeader } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { moreStrings } from './more.i18n';

function formatCount(records: unknown[] | undefined): string | undefined {
  return records?.length ? String(records.length) : undefined;
}

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  const t = useStrings(moreStrings);
  const tCommon = useStrings(commonStrings);
  const tItineraries = useStrings(itineraryStrings);
  const tSavedPlaces = useStrings(savedPlacesStrings);
  const { confirm } = useServices();
  const savedPlaces = useSavedPlaces();
  const itineraries = useItineraries();
  const permission = useLocationPermission();
  const enableLocation = useEnableLocation();
  const clearAllData = useClearAllData();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clearDataTitle'),
      message: t('clearDataMessage'),
      confirmLabel: t('clearDataConfirm'),
      cancelLabel: tCommon('cancel'),
    });
    if (isConfirmed) clearAllData();
  }

  return (
    <Box flex={1}>
      <TabHeader title={t('title')} />
      <ScreenScrollView>
        <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="xl">
          <ListGroup>
            <ListRow
              title={tSavedPlaces('title')}
              icon="bookmark-outline"
              value={formatCount(savedPlaces)}
              onPress={() => navigation.navigate('SavedPlaces')}
            />
            <ListRow
              title={tItineraries('myItineraries')}
              icon="map-marker-path"
              value={formatCount(itineraries)}
              onPress={() => navigation.navigate('MyItineraries')}
            />
            <ListRow
              title={t('recentJourneys')}
              icon="history"
              onPress={() => navigation.navigate('RecentJourneys')}
            />
            <ListRow
              title={t('shortcuts')}
              icon="home-outline"
              onPress={() => navigation.navigate('Shortcuts')}
            />
          </ListGroup>
          <Box marginTop="s">
            <LanguageControl hasSystemOption />
          </Box>
          <Box marginTop="s">
            <ThemeControl />
          </Box>
          <SectionHeader title={t('privacy')} marginTop="s" />
          <ListGroup>
            <ListRow
              title={t('location')}
              subtitle={permission && t(permission)}
              icon={permission === 'granted' ? 'crosshairs-gps' : 'crosshairs-off'}
              onPress={() => void enableLocation()}
            />
            <ListRow
              title={t('about')}
              icon="information-outline"
              onPress={() => navigation.navigate('About')}
            />
            <ListRow
              title={t('clearData')}
              icon="trash-can-outline"
              color="danger"
              trailing={null}
              onPress={() => void confirmClearing()}
            />
          </ListGroup>
          <Box marginTop="m">
            <IconText icon="lock-outline" text={t('storageNote')} />
          </Box>
        </Box>
      </ScreenScrollView>
    </Box>
  );
}
