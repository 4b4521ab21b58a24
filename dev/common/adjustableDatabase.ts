import { createEmitter } from '../../src/lib/createEmitter';
import type { Services } from '../../src/services/services';
import { openExpoSqlConnection } from '../../src/services/sqlite/expoSqlConnection';
import type { SqlConnection } from '../../src/services/sqlite/sqlConnection';
import type { DevSection, DevStorage } from '../devEnvironment';
import { createDevChoice } from '../panel/devChoice';

const BEHAVIOR_LABELS = {
  working: 'Queries succeed',
  blocked: 'Queries wait',
  failing: 'Queries fail',
};

/** Wraps the real connection, to show each screen's loading and error states. */
export function createAdjustableDatabase(
  storage: DevStorage,
): Pick<Services, 'openSqlConnection'> & { section: DevSection } {
  const changes = createEmitter();
  const behavior = createDevChoice(storage, 'Database', BEHAVIOR_LABELS, 'working', changes.emit);

  async function applyBehavior(): Promise<void> {
    while (behavior.getValue() === 'blocked') {
      await new Promise<void>((resolve) => changes.subscribe(resolve));
    }
    if (behavior.getValue() === 'failing') throw new Error('The database is set to failing');
  }

  async function openSqlConnection(): Promise<SqlConnection> {
    const connection = await openExpoSqlConnection();
    return {
      ...connection,
      async executeStatement(statement, parameters) {
        await applyBehavior();
        return connection.executeStatement(statement, parameters);
      },
    };
  }

  return { openSqlConnection, section: behavior.section };
}
