import type { SqlConnection } from '../services/sqlite/sqlConnection';
import migrationBundle from './migrations/migrations';
import { runAtomically } from './runAtomically';

const MIGRATION_SCRIPTS: string[] = Object.values(migrationBundle.migrations);

export class UnsupportedSchemaVersionError extends Error {
  override name = 'UnsupportedSchemaVersionError';

  constructor(version: number) {
    super(`user_version must be <= ${MIGRATION_SCRIPTS.length}, got ${version}`);
  }
}

/** Drizzle's own migrator needs Node, so `user_version` counts the scripts that have run. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);
  if (version === MIGRATION_SCRIPTS.length) return;
  if (version > MIGRATION_SCRIPTS.length) throw new UnsupportedSchemaVersionError(version);

  await runAtomically(connection, async () => {
    for (const script of MIGRATION_SCRIPTS.slice(version)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${MIGRATION_SCRIPTS.length}`);
  });
}
