import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';

const sqlJs = initSqlJs();

/** A real SQLite in memory, with the methods of expo-sqlite that the app uses. */
export async function createConnection() {
  const database = new (await sqlJs).Database();
  return {
    execAsync: async (script) => void database.exec(script),
    runAsync: async (statement, parameters) => void database.run(statement, parameters),
    getAllAsync: async (query, parameters) => {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(query, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
    },
  };
}

export async function createDatabase() {
  return openLocalDatabase(await createConnection(), MIGRATIONS);
}
