import { useLocalMutation, useLocalQuery } from '@/database/local-queries';

import { getEndpointKey, type PlannerEndpoint } from './endpoint';

const RECENT_SEARCHES_KEY = ['recent-searches'];
const MAX_RECENT_SEARCHES = 8;

/** "Current location" is stored as such, never as coordinates. */
export type SearchedRoute = { from: PlannerEndpoint; to: PlannerEndpoint };

export function getRouteKey({ from, to }: SearchedRoute): string {
  return `${getEndpointKey(from)} ${getEndpointKey(to)}`;
}

/** Newest first. */
export function useRecentSearches(): SearchedRoute[] {
  const { data = [] } = useLocalQuery(
    RECENT_SEARCHES_KEY,
    async (database): Promise<SearchedRoute[]> => {
      const rows = await database.getAll<{ route_json: string }>(
        'SELECT route_json FROM recent_searches ORDER BY rowid DESC',
      );
      return rows.map((row) => JSON.parse(row.route_json));
    },
  );
  return data;
}

export function useRecordSearch(): (route: SearchedRoute) => void {
  return useLocalMutation(RECENT_SEARCHES_KEY, (database, route: SearchedRoute) =>
    database.transaction(async (executor) => {
      await executor.run(
        'INSERT OR REPLACE INTO recent_searches (route_key, route_json) VALUES (?, ?)',
        [getRouteKey(route), JSON.stringify(route)],
      );
      await executor.run(
        'DELETE FROM recent_searches WHERE rowid NOT IN (SELECT rowid FROM recent_searches ORDER BY rowid DESC LIMIT ?)',
        [MAX_RECENT_SEARCHES],
      );
    }),
  ).mutate;
}
