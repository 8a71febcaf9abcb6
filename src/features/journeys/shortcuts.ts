import type { UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation, useLocalQuery } from '@/database/local-queries';

import { toEndpoint, type Endpoint } from './endpoint';

export const SHORTCUT_KINDS = ['home', 'work'] as const;

export type ShortcutKind = (typeof SHORTCUT_KINDS)[number];
export type Shortcuts = Partial<Record<ShortcutKind, Endpoint>>;

export const SHORTCUT_ICONS = { home: 'home-outline', work: 'briefcase-outline' } as const;

const SHORTCUTS_KEY = ['shortcuts'];

export function useShortcuts(): Shortcuts {
  const { data = {} } = useLocalQuery(SHORTCUTS_KEY, async (database): Promise<Shortcuts> => {
    const rows = await database.getAll<{ kind: ShortcutKind; endpoint_json: string }>(
      'SELECT kind, endpoint_json FROM shortcuts',
    );
    return Object.fromEntries(rows.map((row) => [row.kind, JSON.parse(row.endpoint_json)]));
  });
  return data;
}

type ShortcutChange = { kind: ShortcutKind; endpoint: Endpoint | undefined };

/** An undefined endpoint removes the shortcut. */
export function useSetShortcut(): UseMutationResult<void, Error, ShortcutChange> {
  return useLocalMutation(SHORTCUTS_KEY, (database, { kind, endpoint }: ShortcutChange) =>
    endpoint
      ? database.run('INSERT OR REPLACE INTO shortcuts (kind, endpoint_json) VALUES (?, ?)', [
          kind,
          JSON.stringify(toEndpoint(endpoint)),
        ])
      : database.run('DELETE FROM shortcuts WHERE kind = ?', [kind]),
  );
}
