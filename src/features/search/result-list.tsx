import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import type { ContentSummary } from '@/features/content/content-summary';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Chip, ChipRow } from '@/ui/chip';
import { IconText } from '@/ui/icon-text';
import { Row } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';
import { useBottomInset } from '@/ui/use-bottom-inset';
import { useKeyboardInset } from '@/ui/use-keyboard-inset';

import {
  createResultEntries,
  groupResults,
  type GroupName,
  type ResultListEntry,
} from './result-groups';
import { ItemResult, ItineraryResult } from './result-rows';
import type { SearchResults } from './search-content';
import { searchStrings } from './search.i18n';

type Props = {
  query: string;
  results: SearchResults;
  onOpenItem: (item: ContentSummary) => void;
  onOpenItinerary: (id: string) => void;
};

/** The results grouped by type, below chips that narrow them to one group. */
export function ResultList({ query, results, onOpenItem, onOpenItinerary }: Props): ReactNode {
  const t = useStrings(searchStrings);
  const tCommon = useStrings(commonStrings);
  const bottomInset = useBottomInset() + useKeyboardInset();
  const listRef = useRef<FlashListRef<ResultListEntry>>(null);
  const [selectedName, setSelectedName] = useState<GroupName>();
  const groups = groupResults(results);
  const selectedGroup = groups.find((group) => group.name === selectedName);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, selectedName]);

  function renderEntry({ item: entry }: { item: ResultListEntry }): ReactElement {
    if (entry.kind === 'item') {
      return <ItemResult item={entry.item} onPress={() => onOpenItem(entry.item)} />;
    }
    if (entry.kind === 'itinerary') {
      return (
        <ItineraryResult itinerary={entry.itinerary} onPress={() => onOpenItinerary(entry.id)} />
      );
    }
    const { name, results: groupEntries } = entry.group;
    const label = t('showAll', { count: groupEntries.length });
    const spokenLabel = `${t(name)}, ${label}`;
    const action = { label, spokenLabel, onPress: () => setSelectedName(name) };
    return (
      <SectionHeader
        title={t(name)}
        action={entry.isTruncated ? action : undefined}
        paddingHorizontal="l"
      />
    );
  }

  return (
    <>
      {groups.length > 1 && (
        <ChipRow>
          {[undefined, ...groups].map((group) => (
            <Chip
              key={group?.name ?? 'all'}
              kind="radio"
              label={group ? `${t(group.name)} · ${group.results.length}` : tCommon('all')}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedName(group?.name)}
            />
          ))}
        </ChipRow>
      )}
      {results.isCorrected && (
        <Row paddingHorizontal="l" paddingVertical="xs">
          <IconText icon="spellcheck" text={t('corrected')} />
        </Row>
      )}
      <FlashList
        ref={listRef}
        data={createResultEntries(selectedGroup ? [selectedGroup] : groups)}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => (entry.kind === 'item' ? entry.item.type : entry.kind)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
      />
    </>
  );
}
