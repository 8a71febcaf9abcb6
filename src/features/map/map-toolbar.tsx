import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import type { FailedQuery } from '@/features/live-data/live-states';
import { updateSettings, useSettings, type MapLayer } from '@/features/settings/settings-store';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { toggleItem } from '@/lib/collections';
import { IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Box, Row, Text } from '@/ui/primitives';
import { SearchButton } from '@/ui/search-field';
import { FLOATING_SHADOW } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { mapStrings } from './map.i18n';
import type { MapLayers } from './use-map-layers';

/** The space that the search button and the chips cover below the status bar. */
export const MAP_TOOLBAR_HEIGHT = 110;

const LAYERS: MapLayer[] = ['places', 'events', 'stations', 'disruptions', 'saved'];

/** Smaller than a banner, since the map is often used offline. */
function DisruptionsUnavailable({ query }: { query: FailedQuery }): ReactNode {
  const t = useStrings(mapStrings);
  const tLive = useStrings(liveDataStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <Row
      role="status"
      gap="m"
      marginHorizontal="l"
      paddingLeft="m"
      borderRadius="control"
      backgroundColor="warningSurface"
      style={FLOATING_SHADOW}
    >
      <Icon name="access-point-off" size={20} color="warning" />
      <Box flex={1} paddingVertical="xs">
        <Text variant="controlStrong">{tLive('unavailable')}</Text>
        <Text variant="caption">{t('disruptionsHidden')}</Text>
      </Box>
      <IconButton
        label={tCommon('retry')}
        icon="refresh"
        color="accent"
        disabled={query.isFetching}
        onPress={() => void query.refresh()}
      />
    </Row>
  );
}

type Props = { layers: MapLayers; onSearch: () => void };

export function MapToolbar({ layers, onSearch }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const insets = useSafeAreaInsets();
  const hiddenLayers = useSettings((settings) => settings.hiddenMapLayers);

  function toggleLayer(layer: MapLayer): void {
    updateSettings({ hiddenMapLayers: toggleItem(hiddenLayers, layer) });
    // Disruptions are loaded only once their layer is visible.
    if (layer === 'disruptions' || !hiddenLayers.includes(layer)) return;
    if (layers.itemsByLayer[layer].length === 0) showToast(t(`empty_${layer}`));
  }

  return (
    <Box position="absolute" top={insets.top + 12} left={0} right={0} pointerEvents="box-none">
      <Box marginHorizontal="l">
        <SearchButton placeholder={t('search')} isFloating onPress={onSearch} />
      </Box>
      <ChipRow>
        {LAYERS.map((layer) => (
          <Chip
            key={layer}
            kind="checkbox"
            label={t(layer)}
            isSelected={!hiddenLayers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        ))}
      </ChipRow>
      {layers.failedDisruptions && <DisruptionsUnavailable query={layers.failedDisruptions} />}
    </Box>
  );
}
