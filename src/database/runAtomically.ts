import type { SqlConnection } from '../services/sqlite/sqlConnection';

/** Commits the statements that `write` runs on `connection`, or none of them if it throws. */
export async function runAtomically<Result>(
  connection: SqlConnection,
  write: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await write();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
