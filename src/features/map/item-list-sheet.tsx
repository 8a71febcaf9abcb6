import { Fragment, useState, type ReactNode } from 'react';

import { getDistrictName, useTaxonomyLabel } from '@/features/content/content-labels';
import { getItemType } from '@/features/content/content-summary';
import { LineBadges } from '@/features/lines/line-badge';
import { updateSettings, useSettings } from '@/features/settings/settings-store';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { Button } from '@/ui/button';
import { PinRow, PinRowSeparator } from '@/ui/map/pin-row';
import { Text } from '@/ui/primitives';
import { Sheet } from '@/ui/sheet';
import { StateView } from '@/ui/state-view';

import type { MapItem } from './map-items';
import { mapStrings } from './map.i18n';

const PAGE_SIZE = 25;
const MAX_BADGE_COUNT = 4;

function useItemCaption(item: MapItem): string {
  const t = useStrings(mapStrings);
  const getLabel = useTaxonomyLabel();
  switch (item.kind) {
    case 'content':
      return joinParts([
        getLabel(getItemType(item.content)),
        getDistrictName(item.content.district),
      ]);
    case 'saved':
      return joinParts([t('saved'), item.entry.categoryLabel]);
    case 'station':
      return joinParts([t('kind_station'), ...item.lines.map((line) => line.name)]);
    case 'disruption':
      return joinParts(item.disruptions.map((disruption) => disruption.title));
    case 'match':
      return t(`kind_${item.match.kind}`);
  }
}

function ItemRow({ item, onPress }: { item: MapItem; onPress: () => void }): ReactNode {
  const caption = useItemCaption(item);
  return (
    <PinRow
      {...item.pinStyle}
      title={item.name}
      label={joinParts([item.name, caption], ', ')}
      onPress={onPress}
    >
      {item.kind === 'station' ? (
        <LineBadges lines={item.lines} maxCount={MAX_BADGE_COUNT} />
      ) : (
        <Text variant="caption">{caption}</Text>
      )}
    </PinRow>
  );
}

function EmptyState(): ReactNode {
  const t = useStrings(mapStrings);
  const hasHiddenLayers = useSettings((settings) => settings.hiddenMapLayers.length > 0);
  const showAllLayers = {
    label: t('showAllLayers'),
    onPress: () => updateSettings({ hiddenMapLayers: [] }),
  };
  return (
    <StateView
      isCompact
      icon="map-search-outline"
      title={t('listEmptyTitle')}
      message={t(hasHiddenLayers ? 'listFilteredMessage' : 'listEmptyMessage')}
      action={hasHiddenLayers ? showAllLayers : undefined}
    />
  );
}

type Props = { items: MapItem[]; onSelect: (item: MapItem) => void; onClose: () => void };

/** Everything in view as a list, including the items inside clusters. */
export function ItemListSheet({ items, onSelect, onClose }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Sheet title={t('listTitle')} onClose={onClose}>
      {items.length === 0 && <EmptyState />}
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <PinRowSeparator />}
          <ItemRow item={item} onPress={() => onSelect(item)} />
        </Fragment>
      ))}
      {items.length > rowCount && (
        <Button
          label={t('showMore', { count: items.length - rowCount })}
          variant="secondary"
          margin="l"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
