import SqliteDatabase from 'libsql';

import type { SqlConnection, SqlValue } from '../../src/services/sqlite/sqlConnection';

/** Opens real SQLite in Node, in memory unless `path` is given. */
export function openLibsqlConnection(path = ':memory:'): SqlConnection {
  const database = new SqliteDatabase(path);

  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(source, parameters) {
      const statement = database.prepare(source);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
