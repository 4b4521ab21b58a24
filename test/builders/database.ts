import { type Database, openDatabase } from '../../src/database/database';
import { updateSettings } from '../../src/database/settings';
import type { Settings } from '../../src/domain/settings';
import { createFakeClock } from '../fakes/fakeClock';
import { createIdSequence } from '../fakes/idSequence';
import { openLibsqlConnection } from '../fakes/libsqlConnection';

/** Opens an empty database on real SQLite. Its `clock` and `connection` are exposed for the test. */
export async function openTestDatabase({
  clock = createFakeClock(),
  connection = openLibsqlConnection(),
  createId = createIdSequence(),
} = {}) {
  const database = await openDatabase({
    openSqlConnection: async () => connection,
    clock,
    createId,
  });
  return { ...database, clock, connection };
}

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

export function saveSettings(database: Database, changes: Partial<Settings>) {
  return database.runTransaction((transaction) => updateSettings(transaction, changes));
}
