import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Banner } from '@/ui/banner';
import type { BoxProps } from '@/ui/primitives';

import { locationStrings } from './location.i18n';
import {
  useEnableLocation,
  useLocation,
  useLocationPermission,
  useRetryLocation,
} from './use-location';

type Props = BoxProps & { title?: string };

/** Explains why the user's position is not used. Renders nothing if it is. */
export function LocationBanner({ title, ...props }: Props): ReactNode {
  const t = useStrings(locationStrings);
  const tCommon = useStrings(commonStrings);
  const { status } = useLocation();
  const permission = useLocationPermission();
  const enableLocation = useEnableLocation();
  const retryLocation = useRetryLocation();
  if (status === 'located' || status === 'locating') return null;

  const actions = {
    noPermission: {
      label: t(permission === 'blocked' ? 'openSettings' : 'enable'),
      onPress: () => void enableLocation(),
    },
    noSignal: { label: tCommon('retry'), onPress: retryLocation },
    approximate: { label: t('openSettings'), onPress: () => void enableLocation() },
    outsideCity: undefined,
  };
  return (
    <Banner
      tone="accent"
      icon="map-marker-off-outline"
      title={title ?? t('cityCentre')}
      message={t(status)}
      action={actions[status]}
      {...props}
    />
  );
}
