import { useEffect } from 'react';

import { useLocalMutation, useLocalQuery } from '@/database/local-queries';

const READ_ARTICLES_KEY = ['read-articles'];

export function useIsArticleRead(id: string): boolean {
  const { data: readIds } = useLocalQuery(READ_ARTICLES_KEY, async (database) => {
    const rows = await database.getAll<{ id: string }>('SELECT id FROM read_articles');
    return new Set(rows.map((row) => row.id));
  });
  return readIds?.has(id) ?? false;
}

export function useMarkArticleRead(id: string): void {
  const { mutate } = useLocalMutation(READ_ARTICLES_KEY, (database, articleId: string) =>
    database.run('INSERT OR IGNORE INTO read_articles (id) VALUES (?)', [articleId]),
  );
  useEffect(() => mutate(id), [mutate, id]);
}
