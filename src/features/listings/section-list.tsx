import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { getDistanceFromUser } from '@/features/content/content-distance';
import { ContentRow } from '@/features/content/content-row';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { useLocation } from '@/features/location/use-location';
import { SaveButton } from '@/features/saved-places/save-button';
import { Box } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { SectionHeadline } from '@/ui/section-headline';
import { SourceNote } from '@/ui/source-note';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { ListingCarousel } from './listing-carousel';
import { sortByDistance, type ListingRow, type ListingSection } from './listing-sections';

type Cell = { key: string } & (
  | { kind: 'heading'; title: string; subtitle?: string }
  | { kind: 'carousel'; rows: ListingRow[] }
  | { kind: 'row'; row: ListingRow }
);

function toCells({ key, title, subtitle, isCarousel, rows }: ListingSection): Cell[] {
  if (rows.length === 0) return [];
  const heading: Cell[] = title ? [{ kind: 'heading', key, title, subtitle }] : [];
  const body: Cell[] = isCarousel
    ? [{ kind: 'carousel', key: `${key} carousel`, rows }]
    : rows.map((row) => ({ kind: 'row', key: `${key} ${row.item.id}`, row }));
  return [...heading, ...body];
}

type Props = {
  sections: ListingSection[];
  isNearestFirst: boolean;
  header?: ReactElement;
  onOpen: (id: string) => void;
};

export function SectionList({ sections, isNearestFirst, header, onOpen }: Props): ReactNode {
  const { position } = useLocation();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  const cells = sections
    .map((section) =>
      isNearestFirst && position
        ? { ...section, rows: sortByDistance(section.rows, position) }
        : section,
    )
    .flatMap(toCells);

  function renderCell(cell: Cell): ReactElement {
    if (cell.kind === 'heading')
      return <SectionHeadline title={cell.title} subtitle={cell.subtitle} />;
    if (cell.kind === 'carousel') {
      return (
        <Box paddingTop="xs" paddingBottom="s">
          <ListingCarousel rows={cell.rows} onOpen={onOpen} />
        </Box>
      );
    }
    const { item, scheduleLine } = cell.row;
    return (
      <ContentRow
        item={item}
        scheduleLine={scheduleLine}
        distanceMeters={getDistanceFromUser(item, position)}
        trailing={<SaveButton target={item.id} name={item.title} />}
        onPress={() => onOpen(item.id)}
      />
    );
  }

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.kind}
      renderItem={({ item }) => renderCell(item)}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={<SourceNote />}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
