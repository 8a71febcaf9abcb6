import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { uniqueBy } from '@/lib/collections';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Box } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';
import { useOpenLink } from '@/ui/use-system-actions';

import type { ContentDetail } from './content-summary';
import { contentStrings } from './content.i18n';

/** "berlin.de" for "https://www.berlin.de/polizei". */
export function getHostName(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1];
}

/** The item's main source and its further sources, each opening in the browser. */
export function SourceLinks({ item }: { item: ContentDetail }): ReactNode {
  const t = useStrings(contentStrings);
  const openLink = useOpenLink();
  const sources = uniqueBy(
    [{ name: item.sourceName, url: item.sourceUrl }, ...(item.sources ?? [])],
    (source) => source.url,
  );
  return (
    <Box>
      <SectionHeader title={t(sources.length > 1 ? 'sources' : 'source')} paddingHorizontal="l" />

      {sources.map(({ name, url }) => (
        <ListRow
          key={url}
          role="link"
          title={name}
          subtitle={getHostName(url)}
          trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
          onPress={() => openLink(url)}
        />
      ))}
    </Box>
  );
}
