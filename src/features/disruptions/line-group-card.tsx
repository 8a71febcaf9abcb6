import type { ReactNode } from 'react';

import { LineBadge } from '@/features/lines/line-badge';
import { lineStrings } from '@/features/lines/lines.i18n';
import { useStrings } from '@/i18n/i18n';
import { Icon } from '@/ui/icon';
import { ListGroup } from '@/ui/list-row';
import { Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import type { LineGroup } from './disruption-groups';
import { DisruptionNotice } from './disruption-notice';

type Props = { group: LineGroup; onOpenLine: () => void };

export function LineGroupCard({ group: { line, disruptions }, onOpenLine }: Props): ReactNode {
  const t = useStrings(lineStrings);
  return (
    <ListGroup>
      <Touchable
        label={t('lineInfo', { line: line.name })}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingHorizontal="l"
        paddingVertical="m"
        onPress={onOpenLine}
      >
        <LineBadge line={line} />
        <Text variant="teaser" flex={1}>
          {t(line.product)}
        </Text>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Touchable>
      {disruptions.map((disruption) => (
        <DisruptionNotice key={disruption.id} disruption={disruption} />
      ))}
    </ListGroup>
  );
}
