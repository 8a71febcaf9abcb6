import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { openLocalDatabase, type SqliteConnection } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';

const sqlJs = initSqlJs();

/** A real SQLite in memory, with the methods of expo-sqlite that the app uses. */
export async function createConnection(): Promise<SqliteConnection> {
  const database = new (await sqlJs).Database();
  return {
    execAsync: async (script) => void database.exec(script),
    runAsync: async (statement, parameters) => void database.run(statement, parameters),
    getAllAsync: async <Row>(query: string, parameters: (string | number | null)[]) => {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(query, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      ) as Row[];
    },
  };
}

export async function createDatabase() {
  return openLocalDatabase(await createConnection(), MIGRATIONS);
}
