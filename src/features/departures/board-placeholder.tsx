import type { ReactNode } from 'react';

import type { Board } from '@/api/types';
import { UnavailableState } from '@/features/live-data/live-states';
import type { LiveQuery } from '@/features/live-data/use-live-query';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { StateView } from '@/ui/state-view';

import { DepartureRowsSkeleton } from './departure-row';
import { departureStrings } from './departures.i18n';

type Props = {
  board: LiveQuery<Board>;
  hiddenCount: number;
  onResetFilter: () => void;
  onPlanJourney: () => void;
};

/** What a board shows while it has no rows. */
export function BoardPlaceholder({
  board,
  hiddenCount,
  onResetFilter,
  onPlanJourney,
}: Props): ReactNode {
  const t = useStrings(departureStrings);
  const tCommon = useStrings(commonStrings);
  const isUnknownStop = board.failure === 'STOP_NOT_FOUND';

  if (board.status === 'loading') return <DepartureRowsSkeleton />;
  if (board.status === 'unavailable' && !isUnknownStop) return <UnavailableState query={board} />;
  if (hiddenCount > 0) {
    return (
      <StateView
        icon="filter-off-outline"
        title={t('noMatchTitle')}
        message={t('hidden', { count: hiddenCount })}
        action={{ label: tCommon('resetFilters'), onPress: onResetFilter }}
      />
    );
  }
  return (
    <StateView
      icon={isUnknownStop ? 'map-marker-off-outline' : 'clock-outline'}
      title={t(isUnknownStop ? 'unknownStopTitle' : 'emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('planFromHere'), onPress: onPlanJourney }}
    />
  );
}
