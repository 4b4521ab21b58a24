import { createTestDevice } from '../../../../test/builders/device';
import { createExportJob } from './exportJob';

test.each([
  [9, 0],
  [10, 1],
])('after %d ms of work, yieldToUi waits for %d timers', async (elapsedMs, expectedTimerCount) => {
  const { database, services } = await createTestDevice();
  jest.useFakeTimers();
  const job = await createExportJob(
    { filter: {} },
    { reader: database, services, signal: new AbortController().signal },
  );
  jest.advanceTimersByTime(elapsedMs);

  void job.yieldToUi();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
