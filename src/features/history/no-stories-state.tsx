import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { StateView } from '@/ui/state-view';

import { historyStrings } from './history.i18n';

export function NoStoriesState({ onOpenPlaces }: { onOpenPlaces: () => void }): ReactNode {
  const t = useStrings(historyStrings);
  return (
    <StateView
      icon="book-open-variant"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('historicPlaces'), onPress: onOpenPlaces }}
    />
  );
}
