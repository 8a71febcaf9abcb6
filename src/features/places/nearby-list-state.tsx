import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { useIsOnline } from '@/lib/connectivity';
import { PinRowsSkeleton } from '@/ui/map/pin-row';
import { StateView, type StateAction } from '@/ui/state-view';

import { formatRadius, getNextRadius, type NearbyFilters } from './nearby-filters';
import { nearbyStrings } from './nearby.i18n';
import type { NearbyResults } from './use-nearby-places';

type Props = {
  results: NearbyResults;
  filters: NearbyFilters;
  onChangeFilters: (changes: Partial<NearbyFilters>) => void;
};

/** What the sheet shows while it has no rows. */
export function NearbyListState({ results, filters, onChangeFilters }: Props): ReactNode {
  const t = useStrings(nearbyStrings);
  const tCommon = useStrings(commonStrings);
  const isOnline = useIsOnline();

  if (results.hasFailed) {
    return (
      <StateView
        isCompact
        icon="cloud-off-outline"
        title={t('errorTitle')}
        message={t(isOnline ? 'errorMessage' : 'offlineMessage')}
        action={{
          label: tCommon('retry'),
          icon: 'refresh',
          isBusy: results.isFetching,
          onPress: results.retry,
        }}
      />
    );
  }
  if (!results.places) return <PinRowsSkeleton />;

  function getNextStep(): { message: string; action?: StateAction } {
    const radiusMeters = getNextRadius(filters.radiusMeters);
    if (radiusMeters) {
      const label = t('widen', { radius: formatRadius(radiusMeters) });
      return {
        message: t('widenMessage'),
        action: { label, onPress: () => onChangeFilters({ radiusMeters }) },
      };
    }
    if (!filters.openNow) return { message: t('moveMapMessage') };
    return {
      message: t('openFilterMessage'),
      action: {
        label: tCommon('resetFilters'),
        onPress: () => onChangeFilters({ openNow: false }),
      },
    };
  }

  const radius = formatRadius(filters.radiusMeters);
  return (
    <StateView
      isCompact
      icon="map-search-outline"
      title={t(filters.openNow ? 'emptyOpenTitle' : 'emptyTitle', { radius })}
      {...getNextStep()}
    />
  );
}
