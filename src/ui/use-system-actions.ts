import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { useServices } from '@/services/services';

import { showToast } from './toast';

/** Links come from editors and from OpenStreetMap, so no other scheme may start an app. */
const ALLOWED_LINK = /^(https?:\/\/|tel:|mailto:)/i;

export function useOpenLink(): (url: string) => void {
  const { openUrl } = useServices();
  const t = useStrings(commonStrings);
  const showFailure = (): void => showToast(t('linkFailed'));
  return (url) => (ALLOWED_LINK.test(url) ? void openUrl(url).catch(showFailure) : showFailure());
}

export function useShare(): (message: string) => void {
  const { share } = useServices();
  const t = useStrings(commonStrings);
  return (message) => void share(message).catch(() => showToast(t('shareFailed')));
}

type Feedback = {
  /** A light haptic and a toast, after saving or starring. */
  showSaved: (message: string) => void;
  showRemoved: (message: string, undo: () => void) => void;
};

export function useFeedback(): Feedback {
  const { playHaptic } = useServices();
  const t = useStrings(commonStrings);
  return {
    showSaved: (message) => {
      playHaptic();
      showToast(message);
    },
    showRemoved: (message, undo) => showToast(message, { label: t('undo'), onPress: undo }),
  };
}
