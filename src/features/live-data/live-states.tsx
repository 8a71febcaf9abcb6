import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Banner } from '@/ui/banner';
import { IconText } from '@/ui/icon-text';
import type { BoxProps } from '@/ui/primitives';
import { SourceNote } from '@/ui/source-note';
import { StateView } from '@/ui/state-view';

import { liveDataStrings } from './live-data.i18n';
import type { LiveFailure, LiveQuery } from './use-live-query';

export type FailedQuery = Pick<LiveQuery<unknown>, 'failure' | 'isFetching' | 'refresh'>;

const MESSAGE_KEYS: Partial<Record<LiveFailure, 'offline' | 'busy'>> = {
  OFFLINE: 'offline',
  RATE_LIMITED: 'busy',
  QUOTA_EXHAUSTED: 'busy',
};

function useUnavailableContent({ failure, isFetching, refresh }: FailedQuery) {
  const t = useStrings(liveDataStrings);
  const tCommon = useStrings(commonStrings);
  return {
    icon: 'access-point-off',
    title: t('unavailable'),
    message: t((failure && MESSAGE_KEYS[failure]) ?? 'failed'),
    action: {
      label: tCommon('retry'),
      icon: 'refresh',
      isBusy: isFetching,
      onPress: () => void refresh(),
    },
  } as const;
}

export function UnavailableState({
  query,
  isCompact,
}: {
  query: FailedQuery;
  isCompact?: boolean;
}): ReactNode {
  return <StateView {...useUnavailableContent(query)} isCompact={isCompact} />;
}

/** For a screen that keeps other content while live data is unavailable. */
export function UnavailableBanner({
  query,
  message,
}: {
  query: FailedQuery;
  message?: string;
}): ReactNode {
  const content = useUnavailableContent(query);
  return <Banner {...content} message={message ?? content.message} />;
}

export function TransportSourceNote({
  sourceName,
  ...props
}: BoxProps & { sourceName: string | undefined }): ReactNode {
  const t = useStrings(liveDataStrings);
  return <SourceNote credit={sourceName && t('credit', { sourceName })} {...props} />;
}

type RemarksProps = { remarks: string[]; numberOfLines?: number };

export function Remarks({ remarks, numberOfLines }: RemarksProps): ReactNode {
  return [...new Set(remarks)].map((remark) => (
    <IconText
      key={remark}
      icon="alert-outline"
      color="warning"
      text={remark}
      numberOfLines={numberOfLines}
    />
  ));
}
