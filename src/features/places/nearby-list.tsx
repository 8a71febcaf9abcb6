import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import type { NearbyPlace } from '@/api/types';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { PinRowSeparator } from '@/ui/map/pin-row';
import { Box, Text } from '@/ui/primitives';
import { useBottomInset } from '@/ui/use-bottom-inset';
import { useOpenLink } from '@/ui/use-system-actions';

import type { NearbyFilters } from './nearby-filters';
import { NearbyListState } from './nearby-list-state';
import { nearbyStrings } from './nearby.i18n';
import { PlaceRow } from './place-row';
import { placesStrings } from './places.i18n';
import type { NearbyResults } from './use-nearby-places';

const DUTY_PHARMACY_URL = 'https://www.aponet.de/apotheke/notdienstsuche';
/** The server's limit for one search. */
const MAX_RESULT_COUNT = 100;

function DutyPharmacyLink(): ReactNode {
  const t = useStrings(nearbyStrings);
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      title={t('dutyTitle')}
      subtitle={t('dutySubtitle')}
      color="accent"
      trailing={<Icon name="open-in-new" size={20} color="accent" />}
      marginHorizontal="l"
      marginVertical="xs"
      paddingHorizontal="m"
      borderRadius="card"
      backgroundColor="accentSurface"
      onPress={() => openLink(DUTY_PHARMACY_URL)}
    />
  );
}

function ListFooter({ count }: { count: number }): ReactNode {
  const t = useStrings(nearbyStrings);
  const tPlaces = useStrings(placesStrings);
  const summary =
    count > 0 && t(count < MAX_RESULT_COUNT ? 'resultCount' : 'resultLimit', { count });
  return (
    <Text variant="caption" textAlign="center" padding="l">
      {joinParts([summary, tPlaces('credit')])}
    </Text>
  );
}

type Props = {
  results: NearbyResults;
  filters: NearbyFilters;
  banner: ReactNode;
  onChangeFilters: (changes: Partial<NearbyFilters>) => void;
  onSelect: (place: NearbyPlace) => void;
};

/** The results, inside a MapSheet. */
export function NearbyList({
  results,
  filters,
  banner,
  onChangeFilters,
  onSelect,
}: Props): ReactNode {
  const bottomInset = useBottomInset();
  const { places } = results;
  return (
    <BottomSheetFlatList
      data={places}
      keyExtractor={(place: NearbyPlace) => place.placeId}
      renderItem={({ item }: { item: NearbyPlace }) => (
        <PlaceRow place={item} onPress={() => onSelect(item)} />
      )}
      ItemSeparatorComponent={PinRowSeparator}
      ListHeaderComponent={
        <Box>
          {banner}
          {filters.category === 'pharmacy' && <DutyPharmacyLink />}
        </Box>
      }
      ListEmptyComponent={
        <NearbyListState results={results} filters={filters} onChangeFilters={onChangeFilters} />
      }
      ListFooterComponent={places && <ListFooter count={places.length} />}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
