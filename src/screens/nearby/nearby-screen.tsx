import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { NearbyPlace } from '@/api/types';
import { LocationBanner } from '@/features/location/location-banner';
import { useLocation } from '@/features/location/use-location';
import { usePinnedPosition } from '@/features/location/use-pinned-position';
import { CategoryChips, RadiusAndHoursControls } from '@/features/places/nearby-controls';
import { DEFAULT_FILTERS, type NearbyFilters } from '@/features/places/nearby-filters';
import { NearbyList } from '@/features/places/nearby-list';
import { NearbyMap } from '@/features/places/nearby-map';
import { nearbyStrings } from '@/features/places/nearby.i18n';
import { PlaceCard } from '@/features/places/place-card';
import { usePlaceName } from '@/features/places/place-labels';
import { useNearbyPlaces } from '@/features/places/use-nearby-places';
import { useStrings } from '@/i18n/i18n';
import { CITY_CENTRE } from '@/lib/city';
import { roundPoint, type Point } from '@/lib/geo';
import type { ScreenProps } from '@/navigation/routes';
import { MapSheet } from '@/ui/map/map-sheet';
import { Box } from '@/ui/primitives';
import { ScreenHeader } from '@/ui/screen';
import { useBackHandler } from '@/ui/use-back-handler';
import { useBottomInset } from '@/ui/use-bottom-inset';

const SHEET_HEIGHT_FRACTION = 0.42;

export function NearbyScreen({ navigation }: ScreenProps<'Nearby'>): ReactNode {
  const t = useStrings(nearbyStrings);
  const getPlaceName = usePlaceName();
  const bottomInset = useBottomInset();
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_FRACTION);
  const sheetRef = useRef<BottomSheet>(null);
  const { status } = useLocation();
  const { position, updatePosition } = usePinnedPosition();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [area, setArea] = useState<Point>();
  const [selectedId, setSelectedId] = useState<string>();
  const [camera, setCamera] = useState<{ revision: number; focus?: Point }>({ revision: 0 });

  const centre = area ?? position ?? CITY_CENTRE;
  const isLocating = status === 'locating' && !area && !position;
  const originKind = position || isLocating ? 'user' : 'city';
  // A pinned position that can no longer be confirmed is not labelled as the user's.
  const isPositionLost = position && status !== 'located' && status !== 'locating';
  const centreKind = area || isPositionLost ? 'area' : originKind;
  const results = useNearbyPlaces({ ...filters, centre }, !isLocating);
  const selectedPlace = results.places?.find((place) => place.placeId === selectedId);

  function clearSelection(): void {
    setSelectedId(undefined);
  }

  function moveCamera(focus?: Point): void {
    setCamera(({ revision }) => ({ revision: revision + 1, focus }));
  }

  function changeFilters(changes: Partial<NearbyFilters>): void {
    setFilters({ ...filters, ...changes });
    clearSelection();
    moveCamera();
  }

  /** Without `nextArea`, the search returns to the user. */
  function moveSearch(nextArea?: Point): void {
    setArea(nextArea && roundPoint(nextArea));
    if (!nextArea) updatePosition();
    clearSelection();
    moveCamera();
  }

  function showOnMap(place: NearbyPlace): void {
    setSelectedId(place.placeId);
    moveCamera(place);
    sheetRef.current?.collapse();
  }

  function openDirections(place: NearbyPlace): void {
    const to = { name: getPlaceName(place), lat: place.lat, lng: place.lng };
    navigation.push('JourneyPlanner', { to });
  }

  useBackHandler(selectedPlace !== undefined, clearSelection);

  return (
    <Box flex={1}>
      <ScreenHeader title={t('title')} subtitle={t(`around_${centreKind}`)} />
      <CategoryChips filters={filters} onChange={changeFilters} />
      <Box flex={1} overflow="hidden">
        <NearbyMap
          centre={centre}
          isCentreMarked={centreKind !== 'user'}
          radiusMeters={filters.radiusMeters}
          places={results.places}
          selectedId={selectedPlace?.placeId}
          focus={camera.focus}
          cameraRevision={camera.revision}
          sheetHeight={sheetHeight}
          onSelect={setSelectedId}
          onSearchArea={moveSearch}
          onLocate={() => moveSearch()}
        />
        <MapSheet ref={sheetRef} height={sheetHeight} topInset={0}>
          {selectedPlace ? (
            <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
              <PlaceCard
                place={selectedPlace}
                onDirections={() => openDirections(selectedPlace)}
                onOpenItinerary={(id) => navigation.push('ItineraryEditor', { id })}
                onClose={clearSelection}
              />
            </BottomSheetScrollView>
          ) : (
            <>
              <RadiusAndHoursControls filters={filters} onChange={changeFilters} />
              <NearbyList
                // A new search starts at the top of the list.
                key={JSON.stringify([filters, centre])}
                results={results}
                filters={filters}
                banner={
                  centreKind === 'city' && (
                    <LocationBanner marginHorizontal="l" marginVertical="xs" />
                  )
                }
                onChangeFilters={changeFilters}
                onSelect={showOnMap}
              />
            </>
          )}
        </MapSheet>
      </Box>
    </Box>
  );
}
