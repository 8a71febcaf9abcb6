import { type ReactElement, type ReactNode } from 'react';
import ReorderableList, { useIsActive } from 'react-native-reorderable-list';

import type { ContentSummary } from '@/features/content/content-summary';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDateTime } from '@/lib/format';
import { DragHandle } from '@/ui/drag-handle';
import { Box } from '@/ui/primitives';
import { useBottomInset } from '@/ui/use-bottom-inset';
import { useVerticalPan } from '@/ui/use-vertical-pan';

import { itineraryStrings } from './itineraries.i18n';
import { MAX_STOP_COUNT, type UserStop } from './itinerary';
import { LegRow } from './leg-row';
import { StopCard } from './stop-card';
import { getVisitWarning, type Visit } from './timeline';
import { useFindStopItem } from './use-find-stop-item';

type VisitHandlers = {
  onPressStop: (stop: UserStop) => void;
  onPressLeg: (from: UserStop, to: UserStop, departure: number) => void;
  onMove: (stop: UserStop, toIndex: number) => void;
};

type VisitRowProps = VisitHandlers & {
  visit: Visit;
  item: ContentSummary | undefined;
  index: number;
  visitCount: number;
};

function VisitRow(props: VisitRowProps): ReactNode {
  const { visit, item, index, visitCount, onPressStop, onPressLeg, onMove } = props;
  const { stop, arrival, departure, next } = visit;
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const isDragged = useIsActive();
  const warning = item && getVisitWarning(item, visit);
  const time =
    warning && 'instant' in warning ? formatDateTime(warning.instant, arrival, language) : '';

  return (
    <Box paddingHorizontal="l">
      <StopCard
        stop={stop}
        item={item}
        index={index}
        arrival={arrival}
        warning={warning && t(warning.kind, { time })}
        trailing={
          <DragHandle
            name={stop.name}
            index={index}
            itemCount={visitCount}
            onMove={(_fromIndex, toIndex) => onMove(stop, toIndex)}
          />
        }
        onPress={() => onPressStop(stop)}
      />
      {next && (
        <Box opacity={isDragged ? 0 : 1}>
          <LegRow
            leg={next.leg}
            destinationName={next.stop.name}
            onPress={() => onPressLeg(stop, next.stop, departure)}
          />
        </Box>
      )}
    </Box>
  );
}

type Props = VisitHandlers & { visits: Visit[]; header: ReactElement; footer: ReactElement };

export function VisitList({ visits, header, footer, ...handlers }: Props): ReactNode {
  const bottomInset = useBottomInset();
  const findStopItem = useFindStopItem();
  const panGesture = useVerticalPan();
  return (
    <ReorderableList
      data={visits}
      keyExtractor={(visit) => visit.stop.id}
      renderItem={({ item: visit, index }) => (
        <VisitRow
          visit={visit}
          item={findStopItem(visit.stop)}
          index={index}
          visitCount={visits.length}
          {...handlers}
        />
      )}
      initialNumToRender={MAX_STOP_COUNT}
      panGesture={panGesture}
      shouldUpdateActiveItem
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onReorder={({ from, to }) => visits[from] && handlers.onMove(visits[from].stop, to)}
    />
  );
}
