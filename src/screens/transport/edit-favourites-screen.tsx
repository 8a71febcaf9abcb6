import type { ReactNode } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import { useFavouriteActions, useFavourites } from '@/features/stations/favourites';
import { stationStrings } from '@/features/stations/stations.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/button';
import { DragHandle } from '@/ui/drag-handle';
import { Box, Card, Text } from '@/ui/primitives';
import { ScreenHeader } from '@/ui/screen';
import { StateView } from '@/ui/state-view';
import { useBottomInset } from '@/ui/use-bottom-inset';
import { useVerticalPan } from '@/ui/use-vertical-pan';

export function EditFavouritesScreen({ navigation }: ScreenProps<'EditFavourites'>): ReactNode {
  const t = useStrings(stationStrings);
  const bottomInset = useBottomInset();
  const panGesture = useVerticalPan();
  const favourites = useFavourites();
  const { move, remove } = useFavouriteActions();

  return (
    <Box flex={1}>
      <ScreenHeader title={t('favourites')} />
      {favourites?.length === 0 ? (
        <StateView
          icon="star-outline"
          title={t('noFavouritesTitle')}
          message={t('noFavouritesMessage')}
          action={{
            label: t('search'),
            icon: 'magnify',
            onPress: () => navigation.replace('StationSearch'),
          }}
        />
      ) : (
        <ReorderableList
          data={favourites ?? []}
          keyExtractor={(favourite) => favourite.stopId}
          panGesture={panGesture}
          onReorder={({ from, to }) => move(from, to)}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          ListFooterComponent={
            <Text variant="caption" padding="l">
              {t('reorderHint')}
            </Text>
          }
          renderItem={({ item, index }) => (
            <Box paddingHorizontal="l" paddingTop="s">
              <Card flexDirection="row" alignItems="center" padding="xs">
                <IconButton
                  label={t('removeFavourite', { name: item.name })}
                  icon="minus-circle-outline"
                  color="danger"
                  onPress={() => remove(item, index)}
                />
                <Text variant="bodyStrong" flex={1} paddingHorizontal="xs">
                  {item.name}
                </Text>
                <DragHandle
                  name={item.name}
                  index={index}
                  itemCount={favourites?.length ?? 0}
                  onMove={move}
                />
              </Card>
            </Box>
          )}
        />
      )}
    </Box>
  );
}
