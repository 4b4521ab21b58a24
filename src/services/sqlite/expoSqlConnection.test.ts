import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlConnection } from './expoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(async () => undefined),
};

let connection;
beforeEach(async () => {
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async () => statement,
    closeAsync: async () => undefined,
  });
  connection = await openExpoSqlConnection();
});

afterEach(() => connection.close());

test('opens the file once for all callers', async () => {
  await openExpoSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('binds the parameters and returns rows as arrays', async () => {
  statement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));

  expect(await connection.executeStatement('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

test('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(connection.executeStatement('insert', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('rejects when the file cannot be opened', async () => {
  await connection.close();
  openDatabaseAsync.mockRejectedValue(new Error('unable to open database file'));

  await expect(openExpoSqlConnection()).rejects.toThrow('unable to open database file');
});
