import { createCachingExecutor } from './statementCache';

const execute = jest.fn(async () => []);
const finalize = jest.fn(async (_source) => undefined);
const prepareStatement = jest.fn(async (source) => ({ execute, finalize: () => finalize(source) }));

test('prepares a repeated source once', async () => {
  const executeStatement = createCachingExecutor(prepareStatement);

  await executeStatement('select ?', [1]);
  await executeStatement('select ?', [2]);

  expect(prepareStatement).toHaveBeenCalledTimes(1);
});

test('prepares a source again after it has failed', async () => {
  const executeStatement = createCachingExecutor(prepareStatement);
  execute.mockRejectedValueOnce(new Error('database or disk is full'));

  await executeStatement('insert', []).catch(() => undefined);
  await executeStatement('insert', []);

  expect(prepareStatement).toHaveBeenCalledTimes(2);
});

test('does not share a statement between concurrent callers', async () => {
  const executeStatement = createCachingExecutor(prepareStatement);
  await executeStatement('select ?', [1]);

  await Promise.all([executeStatement('select ?', [2]), executeStatement('select ?', [3])]);

  expect(prepareStatement).toHaveBeenCalledTimes(2);
});

test('finalizes the least recently used of more than 100 statements', async () => {
  const executeStatement = createCachingExecutor(prepareStatement);

  for (let index = 0; index <= 100; index++) {
    await executeStatement(`select ${index}`, []);
    await executeStatement('select 0', []);
  }

  expect(finalize.mock.calls).toEqual([['select 1']]);
});
