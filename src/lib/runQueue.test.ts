import { createRunQueue } from './runQueue';

const RUN_DURATION_MS = 100;

function createQueue() {
  jest.useFakeTimers();
  const run = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS)));
  return { run, queue: createRunQueue(run) };
}

async function createRunningQueue() {
  const { run, queue } = createQueue();
  void queue.requestRun();
  await jest.advanceTimersByTimeAsync(0);
  return { run, queue };
}

test('starts no run while one is in progress', async () => {
  const { run, queue } = await createRunningQueue();

  void queue.requestRun();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS - 1);

  expect(run).toHaveBeenCalledTimes(1);
});

test('reruns once for all requests made during a run', async () => {
  const { run, queue } = await createRunningQueue();

  void queue.requestRun();
  void queue.requestRun();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(2);
});

test('scheduleRun replaces the earlier schedule', async () => {
  const { run, queue } = createQueue();

  queue.scheduleRun(1000);
  queue.scheduleRun(2000);
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(1);
});

test('scheduleRetry does not postpone a scheduled run', async () => {
  const { run, queue } = createQueue();
  queue.scheduleRun(1000);

  queue.scheduleRetry(60_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(run).toHaveBeenCalledTimes(1);
});

test('flushScheduledRun starts nothing when no run is scheduled', async () => {
  const { run, queue } = createQueue();

  queue.flushScheduledRun();
  await jest.runAllTimersAsync();

  expect(run).not.toHaveBeenCalled();
});

test('cancelRuns aborts the signal of the run in progress', async () => {
  const { run, queue } = await createRunningQueue();

  queue.cancelRuns();

  expect(run.mock.lastCall[0].aborted).toBe(true);
});

test('cancelRuns drops the queued and the scheduled run', async () => {
  const { run, queue } = await createRunningQueue();
  void queue.requestRun();
  queue.scheduleRun(1000);

  queue.cancelRuns();
  await jest.runAllTimersAsync();

  expect(run).toHaveBeenCalledTimes(1);
});

test('a run requested after cancelRuns has a new signal', async () => {
  const { run, queue } = await createRunningQueue();
  queue.cancelRuns();

  void queue.requestRun();
  await jest.runAllTimersAsync();

  expect(run.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
});

test('runExclusive waits for the run in progress', async () => {
  const { queue } = await createRunningQueue();
  const task = jest.fn();

  void queue.runExclusive(task);
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS - 1);
  expect(task).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(1);
});
