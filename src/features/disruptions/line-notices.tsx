import type { ReactNode } from 'react';

import type { DisruptionList } from '@/api/types';
import type { LineIdentity } from '@/features/lines/line';
import { lineStrings } from '@/features/lines/lines.i18n';
import { Remarks, UnavailableBanner } from '@/features/live-data/live-states';
import type { LiveQuery } from '@/features/live-data/use-live-query';
import { useStrings } from '@/i18n/i18n';
import { IconText } from '@/ui/icon-text';
import { ListGroup } from '@/ui/list-row';
import { Box } from '@/ui/primitives';

import { filterByLines } from './disruption-groups';
import { DisruptionNotice, DisruptionsSkeleton } from './disruption-notice';

type Props = { line: LineIdentity; query: LiveQuery<DisruptionList>; tripRemarks?: string[] };

/** A line's disruptions, and those remarks of one vehicle that do not repeat them. */
export function LineNotices({ line, query, tripRemarks = [] }: Props): ReactNode {
  const t = useStrings(lineStrings);
  if (query.status === 'loading') return <DisruptionsSkeleton count={1} />;
  if (query.status === 'unavailable') return <UnavailableBanner query={query} />;

  const disruptions = filterByLines(query.data.disruptions, [line]);
  const otherRemarks = tripRemarks.filter(
    (remark) => !disruptions.some(({ title }) => remark.includes(title)),
  );
  return (
    <ListGroup>
      {disruptions.map((disruption) => (
        <DisruptionNotice key={disruption.id} disruption={disruption} />
      ))}
      {otherRemarks.length > 0 && (
        <Box padding="l" gap="s">
          <Remarks remarks={otherRemarks} />
        </Box>
      )}
      {disruptions.length + otherRemarks.length === 0 && (
        <Box padding="l">
          <IconText icon="check-circle-outline" color="success" text={t('noRemarks')} />
        </Box>
      )}
    </ListGroup>
  );
}
