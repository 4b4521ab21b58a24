import { QueryObserver } from '@tanstack/react-query';

import { createTestDevice } from '../../../test/builders/device';
import { createQueryClient, DATABASE_QUERY_KEY } from './queryClient';

let database, queryFn;
beforeEach(async () => {
  jest.useFakeTimers();
  const device = await createTestDevice();
  database = device.database;
  queryFn = jest.fn(async () => null);
  const queryClient = createQueryClient(database, device.services.crashReporter);
  new QueryObserver(queryClient, { queryKey: [DATABASE_QUERY_KEY], queryFn }).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  queryFn.mockClear();
});

const commitTransaction = (origin) => database.runTransaction(async () => undefined, origin);

test('a local commit refetches a query at once', async () => {
  await commitTransaction('local');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('ten sync commits in one second refetch a query twice', async () => {
  for (let index = 0; index < 10; index += 1) {
    await commitTransaction('sync');
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(queryFn).toHaveBeenCalledTimes(2);
});
