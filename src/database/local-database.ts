type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export type SqliteConnection = {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(query: string, parameters: SqlValue[]): Promise<Row[]>;
};

export type SqlExecutor = {
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
};

export type LocalDatabase = SqlExecutor & {
  /** `task` must use the executor that it receives: a call on the database would wait for it. */
  transaction<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
};

/** Runs one operation at a time, so that no statement lands inside another caller's transaction. */
function createLocalDatabase(connection: SqliteConnection): LocalDatabase {
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  const executor: SqlExecutor = {
    run: async (statement, parameters = []) =>
      void (await connection.runAsync(statement, parameters)),
    getAll: (query, parameters = []) => connection.getAllAsync(query, parameters),
  };

  return {
    run: (statement, parameters) => enqueue(() => executor.run(statement, parameters)),
    getAll: (query, parameters) => enqueue(() => executor.getAll(query, parameters)),
    transaction: (task) =>
      enqueue(async () => {
        await connection.execAsync('BEGIN');
        try {
          const result = await task(executor);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has already rolled back.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Applies the pending migrations in one transaction: if one fails, the data stays as it was. */
export async function openLocalDatabase(
  connection: SqliteConnection,
  migrations: string[],
): Promise<LocalDatabase> {
  const database = createLocalDatabase(connection);
  await database.transaction(async (executor) => {
    const [row] = await executor.getAll<{ user_version: number }>('PRAGMA user_version');
    const pendingMigrations = migrations.slice(row?.user_version);
    if (pendingMigrations.length === 0) return;
    await connection.execAsync(pendingMigrations.join('\n'));
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
  return database;
}
