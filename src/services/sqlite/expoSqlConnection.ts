import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './sqlConnection';

const DATABASE_FILE_NAME = 'errata.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);

  return {
    executeScript: (script) => database.execAsync(script),
    async executeStatement(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
