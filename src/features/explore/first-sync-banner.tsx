import type { ReactNode } from 'react';

import { contentStrings } from '@/features/content/content.i18n';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Banner } from '@/ui/banner';

/** Explains the missing items while the first download has not succeeded. */
export function FirstSyncBanner(): ReactNode {
  const t = useStrings(contentStrings);
  const tCommon = useStrings(commonStrings);
  const { lastSync, isUnavailable, isSyncing, refresh } = useFeedSync();
  if (lastSync !== undefined || !isUnavailable) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title={t('notDownloadedTitle')}
      message={t('notDownloadedMessage')}
      action={{ label: tCommon('retry'), isBusy: isSyncing, onPress: () => void refresh() }}
    />
  );
}
