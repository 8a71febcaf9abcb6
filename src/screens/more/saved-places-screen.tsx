import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { ContentRowsSkeleton } from '@/features/content/content-row';
import { getContentRoute } from '@/features/content/open-content';
import { PlaceCard } from '@/features/places/place-card';
import { placesStrings } from '@/features/places/places.i18n';
import { SaveButton } from '@/features/saved-places/save-button';
import { useSavedEntries, type SavedEntry } from '@/features/saved-places/saved-entries';
import { SavedEntryRow } from '@/features/saved-places/saved-entry-row';
import { SavedPlacesMap } from '@/features/saved-places/saved-places-map';
import { savedPlacesStrings } from '@/features/saved-places/saved-places.i18n';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Chip, ChipRow } from '@/ui/chip';
import { Box, Text } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { StateView } from '@/ui/state-view';
import { useBottomInset } from '@/ui/use-bottom-inset';
import { ViewToggle, type ViewMode } from '@/ui/view-toggle';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>): ReactNode {
  const t = useStrings(savedPlacesStrings);
  const tCommon = useStrings(commonStrings);
  const tPlaces = useStrings(placesStrings);
  const bottomInset = useBottomInset();
  const entries = useSavedEntries();
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const [chosenCategory, setChosenCategory] = useState<string>();
  const [openEntry, setOpenEntry] = useState<SavedEntry>();
  const closeSheet = (): void => setOpenEntry(undefined);

  const categories = [...new Set(entries?.map((entry) => entry.categoryLabel))].sort(
    (first, second) => first.localeCompare(second),
  );
  // Removing a category's last place also removes its chip, and with it the filter.
  const category = categories.find((label) => label === chosenCategory);
  const visibleEntries = entries?.filter((entry) => !category || entry.categoryLabel === category);
  const entryCount = entries?.length ?? 0;

  function showEntry(entry: SavedEntry): void {
    if (entry.item) navigation.push(getContentRoute(entry.item), { id: entry.item.id });
    else setOpenEntry(entry);
  }

  function renderContent(): ReactNode {
    if (!visibleEntries) return <ContentRowsSkeleton />;
    if (entryCount === 0) {
      return (
        <ScreenScrollView>
          <StateView
            icon="bookmark-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('explore'),
              onPress: () => navigation.push('ContentList', { section: 'historic_place' }),
            }}
          />
        </ScreenScrollView>
      );
    }
    if (viewMode === 'map') return <SavedPlacesMap entries={visibleEntries} onOpen={showEntry} />;
    return (
      <FlashList
        key={category}
        data={visibleEntries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => (entry.item ? 'content' : 'place')}
        renderItem={({ item: entry }) => (
          <SavedEntryRow
            entry={entry}
            trailing={
              <SaveButton target={entry.item ? entry.item.id : entry.place} name={entry.name} />
            }
            onPress={() => showEntry(entry)}
          />
        )}
        ListFooterComponent={
          visibleEntries.some((entry) => entry.place) ? (
            <Text variant="caption" padding="l">
              {tPlaces('credit')}
            </Text>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }

  return (
    <Box flex={1}>
      <ScreenHeader
        title={t('title')}
        subtitle={entryCount > 0 && t('placeCount', { count: entryCount })}
        actions={entryCount > 0 && <ViewToggle value={viewMode} onChange={setViewMode} />}
        actionCount={2}
      />
      {categories.length > 1 && (
        <ChipRow>
          {[undefined, ...categories].map((label) => (
            <Chip
              key={label ?? 'all'}
              kind="radio"
              label={label ?? tCommon('all')}
              isSelected={label === category}
              onPress={() => setChosenCategory(label)}
            />
          ))}
        </ChipRow>
      )}
      {renderContent()}
      {openEntry?.place && (
        <Sheet title={t('sheetTitle')} onClose={closeSheet}>
          <PlaceCard
            place={openEntry.place}
            onDirections={() => {
              const { lat, lng } = openEntry.place;
              closeSheet();
              navigation.push('JourneyPlanner', { to: { name: openEntry.name, lat, lng } });
            }}
            onOpenItinerary={(id) => {
              closeSheet();
              navigation.push('ItineraryEditor', { id });
            }}
          />
        </Sheet>
      )}
    </Box>
  );
}
