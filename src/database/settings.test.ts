import { openTestDatabase } from '../../test/builders/database';
import { getSettings, updateSettings } from './settings';

test('a setting that was never written has its default', async () => {
  const database = await openTestDatabase();

  expect((await getSettings(database)).lockGraceSec).toBe(60);
});

test.each(['07:05', null])('stores reminderTime %j over an earlier value', async (reminderTime) => {
  const database = await openTestDatabase();
  await database.runTransaction((transaction) =>
    updateSettings(transaction, { reminderTime: '18:30' }),
  );

  await database.runTransaction((transaction) => updateSettings(transaction, { reminderTime }));

  expect((await getSettings(database)).reminderTime).toBe(reminderTime);
});
