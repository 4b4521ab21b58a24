import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { type LocalDate, toLocalDate } from '../domain/dates';
import { createEmitter } from '../lib/createEmitter';
import type { Clock } from '../services/clock/clock';
import type { SqlConnection, SqlValue } from '../services/sqlite/sqlConnection';
import { applyMigrations } from './applyMigrations';
import { runAtomically } from './runAtomically';

/** The first argument of every query: the database, or the transaction in progress. */
export type Reader = { orm: SqliteRemoteDatabase };

/** The first argument of every write. The time is fixed when the transaction begins. */
export type Transaction = Reader & { now: number; today: LocalDate; createId(): string };

/** Tells sync's own writes from those that it has to upload. */
export type WriteOrigin = 'local' | 'sync';

export type Database = Reader & {
  /** `write` must query through its argument; a query through the database would deadlock. */
  runTransaction<Result>(
    write: (transaction: Transaction) => Promise<Result>,
    origin?: WriteOrigin,
  ): Promise<Result>;
  /** Calls `listener` after each commit, and returns a function that unsubscribes it. */
  subscribeToCommits(listener: (origin: WriteOrigin) => void): () => void;
};

type DatabaseServices = {
  openSqlConnection(): Promise<SqlConnection>;
  clock: Clock;
  createId(): string;
};

/** Every commit is flushed. A negative `cache_size` is in KiB, and the default of 2 MB slows joins. */
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
`;

/** Opens and migrates the database. On failure the file is left as it was. */
export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const connection = await services.openSqlConnection();
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, services);
}

function createDatabase(
  connection: SqlConnection,
  { clock, createId }: DatabaseServices,
): Database {
  // All callers share one connection, so a query must not run inside another caller's transaction.
  const mutex = new Mutex();
  const transactionOrm = createOrm(connection.executeStatement);
  const commits = createEmitter<WriteOrigin>();

  function createTransaction(): Transaction {
    const now = clock.now();
    return { orm: transactionOrm, now, today: toLocalDate(now), createId };
  }

  return {
    orm: createOrm((statement, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(statement, parameters)),
    ),
    async runTransaction(write, origin = 'local') {
      const result = await mutex.runExclusive(() =>
        runAtomically(connection, () => write(createTransaction())),
      );
      commits.emit(origin);
      return result;
    },
    subscribeToCommits: commits.subscribe,
  };
}

function createOrm(executeStatement: SqlConnection['executeStatement']): SqliteRemoteDatabase {
  return drizzle(async (statement, parameters, method) => {
    const rows = await executeStatement(statement, parameters);
    // For `get`, Drizzle takes the row itself, or undefined, which its callback type omits.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}
