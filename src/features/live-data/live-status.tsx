import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { Text } from '@/ui/primitives';

import { liveDataStrings } from './live-data.i18n';
import type { LiveQuery } from './use-live-query';

/** A header's subtitle, such as "Live · updated 17:42". */
export function LiveStatus({ query }: { query: LiveQuery<{ fetchedAt: string }> }): ReactNode {
  const t = useStrings(liveDataStrings);
  if (query.status === 'loading') return t('statusLoading');
  if (query.status === 'unavailable')
    return t(query.failure === 'OFFLINE' ? 'statusOffline' : 'statusFailed');
  return (
    <>
      <Text variant="caption" color="success" aria-hidden>
        {'● '}
      </Text>
      {t('statusLive', { time: formatClock(query.data.fetchedAt) })}
    </>
  );
}
