import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlConnection } from './expoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

beforeEach(() => {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
});

test('binds the parameters and returns rows as arrays', async () => {
  statement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  const connection = await openExpoSqlConnection();

  expect(await connection.executeStatement('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await openExpoSqlConnection();

  await expect(connection.executeStatement('insert', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('rejects when the file cannot be opened', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));

  await expect(openExpoSqlConnection()).rejects.toThrow('unable to open database file');
});
