import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { IconButton } from '@/ui/button';
import { useShare } from '@/ui/use-system-actions';

import type { ContentSummary } from './content-summary';

type Props = { article: ContentSummary; variant?: 'plain' | 'floating' };

/** Shares the headline, the teaser and the source's link. */
export function ShareArticleButton({ article, variant }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const share = useShare();
  return (
    <IconButton
      label={t('share')}
      icon="share-variant-outline"
      variant={variant}
      onPress={() => share(joinParts([article.title, article.teaser, article.sourceUrl], '\n'))}
    />
  );
}
