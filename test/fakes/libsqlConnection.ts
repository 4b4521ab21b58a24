import SqliteDatabase from 'libsql';

import type { SqlConnection, SqlValue } from '../../src/services/sqlite/sqlConnection';
import {
  createCachingExecutor,
  type PreparedStatement,
} from '../../src/services/sqlite/statementCache';

/** Opens real SQLite in Node, in memory unless `path` is given. */
export function openLibsqlConnection(path = ':memory:'): SqlConnection {
  const database = new SqliteDatabase(path);

  async function prepareStatement(source: string): Promise<PreparedStatement> {
    const statement = database.prepare(source);
    const returnsRows = statement.columns().length > 0;
    if (returnsRows) statement.raw();
    return {
      async execute(parameters) {
        if (returnsRows) return statement.all(parameters) as SqlValue[][];
        statement.run(parameters);
        return [];
      },
      // libsql finalizes a statement when it is garbage collected.
      finalize: async () => undefined,
    };
  }

  return {
    async executeScript(script) {
      database.exec(script);
    },
    executeStatement: createCachingExecutor(prepareStatement),
    async close() {
      database.close();
    },
  };
}
