import type { SqlConnection, SqlValue } from './sqlConnection';

export type PreparedStatement = {
  /** Reads every row, so that the statement holds no lock afterwards. */
  execute(parameters: SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
};

const MAX_STATEMENT_COUNT = 100;

/** Returns an `executeStatement` that compiles a source once and keeps the most recently used. */
export function createCachingExecutor(
  prepareStatement: (source: string) => Promise<PreparedStatement>,
): SqlConnection['executeStatement'] {
  const idleStatements = new Map<string, PreparedStatement>();

  async function evictOldestStatement(): Promise<void> {
    // A Map iterates in insertion order.
    const [oldestEntry] = idleStatements;
    if (!oldestEntry) return;
    const [source, statement] = oldestEntry;
    idleStatements.delete(source);
    await statement.finalize();
  }

  return async (source, parameters) => {
    if (idleStatements.size > MAX_STATEMENT_COUNT) await evictOldestStatement();
    const statement = idleStatements.get(source) ?? (await prepareStatement(source));
    idleStatements.delete(source);
    try {
      const rows = await statement.execute(parameters);
      idleStatements.set(source, statement);
      return rows;
    } catch (error) {
      // Finalizing a statement that has failed reports the same error again.
      await statement.finalize().catch(() => undefined);
      throw error;
    }
  };
}
