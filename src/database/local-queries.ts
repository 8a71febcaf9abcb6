import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { LocalDatabase } from './local-database';

export const DatabaseContext = createContext<LocalDatabase | undefined>(undefined);

export function useDatabase(): LocalDatabase {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseContext');
  return database;
}

/** Reads SQLite, offline too. A failed read is thrown to the screen's error boundary. */
export function useLocalQuery<Data>(
  queryKey: readonly unknown[],
  read: (database: LocalDatabase) => Promise<Data>,
  { structuralSharing = true } = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
    structuralSharing,
  });
}

/** Invalidating alone would keep a query's first read, although it began before the write. */
export async function reloadQueries(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Writes SQLite, then reads the queries under `queryKey` again. A failure shows a toast. */
export function useLocalMutation<Input = void, Result = void>(
  queryKey: readonly unknown[],
  write: (database: LocalDatabase, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    networkMode: 'always',
    onSettled: () => reloadQueries(queryClient, queryKey),
  });
}
