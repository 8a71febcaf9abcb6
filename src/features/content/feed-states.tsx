import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { formatDateTime } from '@/lib/format';
import { IconText } from '@/ui/icon-text';
import { Row } from '@/ui/primitives';
import { StateView } from '@/ui/state-view';

import { contentStrings } from './content.i18n';
import { useFeedSync } from './use-feed-sync';

/** Sits above every list of cached content. */
export function OfflineBar(): ReactNode {
  const t = useStrings(contentStrings);
  const language = useLanguage();
  const now = useNow();
  const { lastSync, isUnavailable } = useFeedSync();
  if (!isUnavailable || lastSync === undefined) return null;
  return (
    <Row
      role="status"
      marginHorizontal="l"
      marginVertical="xs"
      paddingHorizontal="m"
      paddingVertical="s"
      borderRadius="control"
      backgroundColor="surfaceMuted"
    >
      <IconText
        icon="cloud-off-outline"
        text={t('offlineBar', { time: formatDateTime(lastSync, now, language) })}
      />
    </Row>
  );
}

type EmptyFeedStateProps = {
  /** True while the list is being read from SQLite. */
  isReading: boolean;
  skeleton: ReactNode;
  /** The list's own empty state, for a feed that has been downloaded. */
  children: ReactNode;
};

/** What a content list shows while it has no rows. */
export function EmptyFeedState({ isReading, skeleton, children }: EmptyFeedStateProps): ReactNode {
  const t = useStrings(contentStrings);
  const tCommon = useStrings(commonStrings);
  const { lastSync, isSyncing, isUnavailable, refresh } = useFeedSync();
  if (isReading) return skeleton;
  if (lastSync !== undefined) return children;
  if (!isUnavailable) return skeleton;
  return (
    <StateView
      icon="cloud-download-outline"
      title={t('notDownloadedTitle')}
      message={t('notDownloadedMessage')}
      action={{
        label: tCommon('retry'),
        icon: 'refresh',
        isBusy: isSyncing,
        onPress: () => void refresh(),
      }}
    />
  );
}

/** What a detail screen shows for an item that has left the feed. */
export function MissingItemState({ onBack }: { onBack: () => void }): ReactNode {
  const t = useStrings(contentStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <StateView
      icon="file-hidden"
      title={t('missingTitle')}
      message={t('missingMessage')}
      action={{ label: tCommon('back'), onPress: onBack }}
    />
  );
}
