import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { IconButton } from '@/ui/button';
import { showToast } from '@/ui/toast';

import { locationStrings } from './location.i18n';
import { useEnableLocation, useLocation, useRetryLocation } from './use-location';

/** Centres a map on the user. If their position is unknown, it also asks for it or says why. */
export function LocateButton({ onPress }: { onPress: () => void }): ReactNode {
  const t = useStrings(locationStrings);
  const { status } = useLocation();
  const enableLocation = useEnableLocation();
  const retryLocation = useRetryLocation();

  function locateUser(): void {
    if (status === 'noPermission') void enableLocation();
    if (status === 'noSignal') retryLocation();
    if (status === 'noSignal' || status === 'outsideCity') showToast(t(status));
    if (status === 'approximate') {
      showToast(t(status), { label: t('openSettings'), onPress: () => void enableLocation() });
    }
    onPress();
  }

  return (
    <IconButton
      label={t('centreOnMe')}
      icon={status === 'located' ? 'crosshairs-gps' : 'crosshairs'}
      color="accent"
      variant="floating"
      onPress={locateUser}
    />
  );
}
