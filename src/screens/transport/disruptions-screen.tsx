import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import type { Disruption } from '@/api/types';
import { groupByLine, type LineGroup } from '@/features/disruptions/disruption-groups';
import { DisruptionNotice, DisruptionsSkeleton } from '@/features/disruptions/disruption-notice';
import { disruptionStrings } from '@/features/disruptions/disruptions.i18n';
import { LineGroupCard } from '@/features/disruptions/line-group-card';
import { useDisruptions } from '@/features/disruptions/use-disruptions';
import { UnavailableState } from '@/features/live-data/live-states';
import { LiveStatus } from '@/features/live-data/live-status';
import { useMyLines } from '@/features/stations/station-queries';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Chip, ChipRow } from '@/ui/chip';
import { Box, Card } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { SourceNote } from '@/ui/source-note';
import { StateView } from '@/ui/state-view';
import { useBottomInset } from '@/ui/use-bottom-inset';

const KINDS: Disruption['kind'][] = ['acute', 'planned', 'lift'];

/** A section title, a line's notices, or a notice without a line. */
type Entry = string | LineGroup | Disruption;

function createSection(title: string, entries: Entry[]): Entry[] {
  return entries.length > 0 ? [title, ...entries] : [];
}

export function DisruptionsScreen({ navigation }: ScreenProps<'Disruptions'>): ReactNode {
  const t = useStrings(disruptionStrings);
  const bottomInset = useBottomInset();
  const query = useDisruptions();
  const { lines: myLines } = useMyLines();
  const refreshControl = usePullToRefresh(query.refresh);
  const [chosenKind, setChosenKind] = useState<Disruption['kind']>();

  const filterByKind = (kind: Disruption['kind']): Disruption[] =>
    query.data?.disruptions.filter((disruption) => disruption.kind === kind) ?? [];
  const selectedKind = chosenKind ?? KINDS.find((kind) => filterByKind(kind).length > 0) ?? 'acute';
  const { myLineGroups, otherLineGroups, withoutLine } = groupByLine(
    filterByKind(selectedKind),
    myLines,
  );
  const entries = [
    ...createSection(t('yourLines'), myLineGroups),
    ...createSection(t(myLineGroups.length > 0 ? 'otherLines' : 'allLines'), otherLineGroups),
    ...createSection(t('withoutLine'), withoutLine),
  ];
  const sourceNote = (
    <SourceNote credit={query.data && t('operatorCredit', { sourceName: query.data.sourceName })} />
  );

  function renderEntry(entry: Entry): ReactNode {
    if (typeof entry === 'string') return <SectionHeader title={entry} />;
    return (
      <Box paddingBottom="s">
        {'line' in entry ? (
          <LineGroupCard
            group={entry}
            onOpenLine={() => navigation.push('LineInfo', { line: entry.line })}
          />
        ) : (
          <Card>
            <DisruptionNotice disruption={entry} />
          </Card>
        )}
      </Box>
    );
  }

  return (
    <Box flex={1}>
      <ScreenHeader title={t('title')} subtitle={<LiveStatus query={query} />} />
      <ChipRow>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            kind="radio"
            label={query.data ? `${t(kind)} · ${filterByKind(kind).length}` : t(kind)}
            isSelected={kind === selectedKind}
            onPress={() => setChosenKind(kind)}
          />
        ))}
      </ChipRow>
      {entries.length === 0 ? (
        <ScreenScrollView refreshControl={refreshControl}>
          {query.status === 'loading' && (
            <Box padding="l">
              <DisruptionsSkeleton count={4} />
            </Box>
          )}
          {query.status === 'unavailable' && <UnavailableState query={query} />}
          {query.status === 'ready' && (
            <StateView icon="check-circle-outline" title={t('none')} message={t('emptyMessage')} />
          )}
          {sourceNote}
        </ScreenScrollView>
      ) : (
        <FlashList
          key={selectedKind}
          data={entries}
          getItemType={(entry) => typeof entry}
          renderItem={({ item }) => <Box paddingHorizontal="l">{renderEntry(item)}</Box>}
          ListFooterComponent={sourceNote}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
        />
      )}
    </Box>
  );
}
