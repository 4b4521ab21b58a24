import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './sqlConnection';
import { createCachingExecutor, type PreparedStatement } from './statementCache';

const DATABASE_FILE_NAME = 'errata.db';

/** On Android, all objects of one file share a connection, which closes when any is garbage collected. */
let sharedConnection: SqlConnection | null = null;

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  sharedConnection ??= createConnection(await openDatabaseAsync(DATABASE_FILE_NAME));
  return sharedConnection;
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => database.execAsync(script),
    executeStatement: createCachingExecutor((source) => prepareStatement(database, source)),
    close() {
      sharedConnection = null;
      // This also finalizes the cached statements.
      return database.closeAsync();
    },
  };
}

async function prepareStatement(
  database: SQLiteDatabase,
  source: string,
): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(source);
  return {
    async execute(parameters) {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}
