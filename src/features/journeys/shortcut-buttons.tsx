import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { Icon } from '@/ui/icon';
import { CARD_PROPS, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-is-large-text';

import type { Endpoint } from './endpoint';
import { plannerStrings } from './planner.i18n';
import { SHORTCUT_ICONS, SHORTCUT_KINDS, useShortcuts, type ShortcutKind } from './shortcuts';

type Props = { onOpen: (endpoint: Endpoint) => void; onSet: (kind: ShortcutKind) => void };

export function ShortcutButtons({ onOpen, onSet }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  const isLargeText = useIsLargeText();
  const shortcuts = useShortcuts();
  return (
    <Row gap="s" alignItems="stretch" flexWrap="wrap">
      {SHORTCUT_KINDS.map((kind) => {
        const endpoint = shortcuts[kind];
        return (
          <Touchable
            {...CARD_PROPS}
            key={kind}
            label={t(endpoint ? 'openShortcut' : 'setShortcut', { name: t(kind) })}
            flexGrow={1}
            flexBasis={isLargeText ? '100%' : 0}
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingLeft="m"
            paddingRight="s"
            borderRadius="control"
            onPress={() => (endpoint ? onOpen(endpoint) : onSet(kind))}
          >
            <Icon name={SHORTCUT_ICONS[kind]} size={20} color="accent" />
            <Text variant="controlStrong" fontSize={15} flex={1}>
              {t(kind)}
            </Text>
            <Icon name={endpoint ? 'chevron-right' : 'plus'} size={18} color="textMuted" />
          </Touchable>
        );
      })}
    </Row>
  );
}
