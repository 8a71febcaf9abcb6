import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getContentRoute } from '@/features/content/open-content';
import { LocateButton } from '@/features/location/locate-button';
import { ItemListSheet } from '@/features/map/item-list-sheet';
import { ItemPreview, type CardActions } from '@/features/map/item-preview';
import { LayeredMap } from '@/features/map/layered-map';
import { getItemsInView, type MapItem } from '@/features/map/map-items';
import { MAP_TOOLBAR_HEIGHT, MapToolbar } from '@/features/map/map-toolbar';
import { mapStrings } from '@/features/map/map.i18n';
import { useMapCamera } from '@/features/map/use-map-camera';
import { useMapLayers } from '@/features/map/use-map-layers';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { MapFooter } from '@/ui/map/map-footer';
import { PreviewCard } from '@/ui/map/preview-card';
import { Box, Row } from '@/ui/primitives';
import { FLOATING_SHADOW } from '@/ui/theme';
import { useBackHandler } from '@/ui/use-back-handler';

export function MapScreen({ navigation, route }: ScreenProps<'Map'>): ReactNode {
  const t = useStrings(mapStrings);
  const insets = useSafeAreaInsets();
  const layers = useMapLayers();
  const { bounds, revision, viewport, setViewport, showPoint, revealPoint, showUser } =
    useMapCamera();
  const [selectedId, setSelectedId] = useState<string>();
  const [isListOpen, setIsListOpen] = useState(false);
  const [searchResult, setSearchResult] = useState<MapItem>();

  // The selection is an id, so that its card closes with its layer and never outlives live data.
  const layerItems = [...layers.pinItems, ...layers.stationItems];
  const selectedItem = [...layerItems, searchResult].find((item) => item?.id === selectedId);

  function selectMarker(item: MapItem): void {
    setSelectedId(item.id);
    revealPoint(item);
  }

  function showItem(item: MapItem): void {
    setIsListOpen(false);
    setSelectedId(item.id);
    showPoint(item);
  }

  const latestResult = route.params?.searchResult;
  if (latestResult && latestResult !== searchResult) {
    setSearchResult(latestResult);
    showItem(latestResult);
  }

  const actions: CardActions = {
    onOpenContent: (content) => navigation.push(getContentRoute(content), { id: content.id }),
    onOpenStation: (station) => navigation.push('StationBoard', { station }),
    onOpenDisruptions: () => navigation.push('Disruptions'),
    onOpenItinerary: (id) => navigation.push('ItineraryEditor', { id }),
    onDirections: (to) => navigation.push('JourneyPlanner', { to }),
    onClose: () => setSelectedId(undefined),
  };
  useBackHandler(selectedItem !== undefined, actions.onClose);

  return (
    <Box flex={1}>
      <LayeredMap
        layers={layers}
        selectedItem={selectedItem}
        bounds={bounds}
        cameraRevision={revision}
        topPadding={insets.top + MAP_TOOLBAR_HEIGHT}
        viewport={viewport}
        onViewportChange={setViewport}
        onSelect={selectMarker}
        onDeselect={actions.onClose}
      />
      <MapToolbar layers={layers} onSearch={() => navigation.push('MapSearch')} />
      <MapFooter bottom={0}>
        <Row justifyContent="space-between" pointerEvents="box-none">
          <Button
            label={t('list')}
            spokenLabel={t('listSpoken')}
            icon="format-list-bulleted"
            variant="secondary"
            size="small"
            backgroundColor="surface"
            style={FLOATING_SHADOW}
            onPress={() => setIsListOpen(true)}
          />
          <LocateButton onPress={showUser} />
        </Row>
        {selectedItem && (
          <PreviewCard key={selectedItem.id}>
            <ItemPreview item={selectedItem} actions={actions} />
          </PreviewCard>
        )}
      </MapFooter>
      {isListOpen && (
        <ItemListSheet
          items={getItemsInView(layerItems, viewport?.bounds ?? bounds)}
          onSelect={showItem}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Box>
  );
}
