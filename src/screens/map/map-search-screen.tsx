import { useState, type ReactNode } from 'react';

import { isSearchable } from '@/features/live-data/remote-search';
import { MapSearchResults } from '@/features/map/map-search-results';
import { mapStrings } from '@/features/map/map.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { StateView } from '@/ui/state-view';

export function MapSearchScreen({ navigation }: ScreenProps<'MapSearch'>): ReactNode {
  const t = useStrings(mapStrings);
  const [text, setText] = useState('');
  return (
    <>
      <ScreenHeader title={t('search')} />
      <Box paddingHorizontal="l" paddingBottom="xs">
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </Box>
      <ScreenScrollView>
        {isSearchable(text) ? (
          <MapSearchResults
            query={text.trim()}
            onSelect={(searchResult) => navigation.popTo('Map', { searchResult })}
          />
        ) : (
          <Box paddingTop="l">
            <StateView
              isCompact
              icon="map-search-outline"
              title={t('searchHintTitle')}
              message={t('searchHintMessage')}
              action={{
                label: t('searchNearby'),
                icon: 'map-marker-radius',
                onPress: () => navigation.replace('Nearby'),
              }}
            />
          </Box>
        )}
      </ScreenScrollView>
    </>
  );
}
