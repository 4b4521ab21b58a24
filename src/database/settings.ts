import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Reader, Transaction } from './database';
import { settings } from './schema/settings';

export async function getSettings({ orm }: Reader): Promise<Settings> {
  const rows = await orm.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

export async function updateSettings(
  { orm }: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await orm
      .insert(settings)
      .values({ key, value })
      .onConflictDoUpdate({ target: settings.key, set: { value } });
  }
}
