import type { ReactNode } from 'react';

import type { Endpoint } from '@/features/journeys/endpoint';
import { plannerStrings } from '@/features/journeys/planner.i18n';
import {
  SHORTCUT_ICONS,
  SHORTCUT_KINDS,
  useSetShortcut,
  useShortcuts,
  type ShortcutKind,
} from '@/features/journeys/shortcuts';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box, Row, Text } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { useFeedback } from '@/ui/use-system-actions';

export function ShortcutsScreen({ navigation }: ScreenProps<'Shortcuts'>): ReactNode {
  const t = useStrings(plannerStrings);
  const shortcuts = useShortcuts();
  const { mutate: setShortcut } = useSetShortcut();
  const { showRemoved } = useFeedback();

  function removeShortcut(kind: ShortcutKind, endpoint: Endpoint): void {
    const onSuccess = (): void =>
      showRemoved(t('shortcutRemoved', { name: t(kind) }), () => setShortcut({ kind, endpoint }));
    setShortcut({ kind, endpoint: undefined }, { onSuccess });
  }

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('shortcuts')} />
      <Box padding="l" gap="m">
        <ListGroup>
          {SHORTCUT_KINDS.map((kind) => {
            const endpoint = shortcuts[kind];
            return (
              <Row key={kind}>
                <ListRow
                  flex={1}
                  minHeight={64}
                  icon={SHORTCUT_ICONS[kind]}
                  title={t(kind)}
                  subtitle={endpoint?.name ?? t('notSet')}
                  trailing={endpoint ? null : undefined}
                  onPress={() => navigation.push('EndpointSearch', { purpose: kind })}
                />
                {endpoint && (
                  <IconButton
                    label={t('removeShortcut', { name: t(kind) })}
                    icon="trash-can-outline"
                    color="textMuted"
                    marginRight="xs"
                    onPress={() => removeShortcut(kind, endpoint)}
                  />
                )}
              </Row>
            );
          })}
        </ListGroup>
        <Text variant="caption">{t('shortcutsHint')}</Text>
      </Box>
    </ScreenScrollView>
  );
}
