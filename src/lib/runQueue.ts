import { Mutex } from 'async-mutex';

export type RunQueue = {
  /** Resolves after a run that began after this call. Requests made during a run share one rerun. */
  requestRun(): Promise<void>;
  /** Requests a run after `delayMs`. A later call replaces this one. */
  scheduleRun(delayMs: number): void;
  /** Like `scheduleRun`, but it keeps a run that is already scheduled. */
  scheduleRetry(delayMs: number): void;
  /** Requests the scheduled run now, if there is one. */
  flushScheduledRun(): void;
  /** Aborts the run in progress, and drops the queued and the scheduled one. */
  cancelRuns(): void;
  /** Runs `task` while no run is in progress. */
  runExclusive(task: () => Promise<void>): Promise<void>;
};

/** Calls `run` one at a time. `run` handles its own errors. */
export function createRunQueue(run: (signal: AbortSignal) => Promise<void>): RunQueue {
  const mutex = new Mutex();
  let abortController = new AbortController();
  let queuedRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function requestRun(): Promise<void> {
    clearTimer();
    const { signal } = abortController;
    queuedRun ??= mutex.runExclusive(async () => {
      if (signal.aborted) return;
      queuedRun = undefined;
      await run(signal);
    });
    return queuedRun;
  }

  return {
    requestRun,
    scheduleRun(delayMs) {
      clearTimer();
      timer = setTimeout(requestRun, delayMs);
    },
    scheduleRetry(delayMs) {
      timer ??= setTimeout(requestRun, delayMs);
    },
    flushScheduledRun() {
      if (timer !== undefined) void requestRun();
    },
    cancelRuns() {
      clearTimer();
      queuedRun = undefined;
      abortController.abort();
      abortController = new AbortController();
    },
    runExclusive: (task) => mutex.runExclusive(task),
  };
}
