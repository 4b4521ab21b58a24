import { openTestDatabase } from '../../test/builders/database';
import { buildMistakeInput, insertMistake, listTitles } from '../../test/builders/mistakes';
import { openLibsqlConnection } from '../../test/fakes/libsqlConnection';
import { UnsupportedSchemaVersionError } from './applyMigrations';
import { listLabels } from './labels/labelQueries';
import { createMistake } from './mistakes/mistakeWrites';

async function writeThenThrow(transaction) {
  await createMistake(transaction, buildMistakeInput());
  throw new Error('write failed');
}

test('a transaction that throws writes nothing', async () => {
  const database = await openTestDatabase();

  await expect(database.runTransaction(writeThenThrow)).rejects.toThrow('write failed');

  expect(await listTitles(database)).toEqual([]);
});

test('a full disk leaves no partial record', async () => {
  const database = await openTestDatabase();
  await database.connection.executeScript('PRAGMA max_page_count = 1');

  await expect(insertMistake(database, { notes: 'word '.repeat(1000) })).rejects.toThrow();

  expect(await listLabels(database, 'subject')).toEqual([]);
});

test('a query never sees the rows of an uncommitted transaction', async () => {
  const database = await openTestDatabase();
  let concurrentQuery;

  await database
    .runTransaction(async (transaction) => {
      await createMistake(transaction, buildMistakeInput());
      concurrentQuery = listTitles(database);
      await writeThenThrow(transaction);
    })
    .catch(() => undefined);

  expect(await concurrentQuery).toEqual([]);
});

test('a failed transaction does not roll back a concurrent one', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(writeThenThrow),
    insertMistake(database, { problemText: 'Kept' }),
  ]);

  expect(await listTitles(database)).toEqual(['Kept']);
});

test('a commit listener receives the origin of the write', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction(async () => undefined, 'sync');

  expect(listener.mock.calls).toEqual([['sync']]);
});

test('reopening a database keeps its rows', async () => {
  const database = await openTestDatabase();
  await insertMistake(database, { problemText: 'Kept' });

  const reopenedDatabase = await openTestDatabase({ connection: database.connection });

  expect(await listTitles(reopenedDatabase)).toEqual(['Kept']);
});

test('refuses a database written by a later version', async () => {
  const connection = openLibsqlConnection();
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openTestDatabase({ connection })).rejects.toThrow(UnsupportedSchemaVersionError);
});
