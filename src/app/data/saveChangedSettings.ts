import type { Database } from '../../database/database';
import { getSettings, updateSettings } from '../../database/settings';
import type { Settings } from '../../domain/settings';
import { isJsonEqual } from '../../lib/isJsonEqual';

/**
 * Saves the result of a background refresh. It commits nothing when no value differs, because every
 * commit makes the visible screen read again.
 */
export async function saveChangedSettings(
  database: Database,
  getChanges: (settings: Settings) => Partial<Settings>,
): Promise<void> {
  const settings = await getSettings(database);
  if (isJsonEqual({ ...settings, ...getChanges(settings) }, settings)) return;

  await database.runTransaction(async (transaction) =>
    updateSettings(transaction, getChanges(await getSettings(transaction))),
  );
}
