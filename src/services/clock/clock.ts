export interface Clock {
  /** Returns the wall-clock time in epoch milliseconds. */
  now(): number;
  /** Returns milliseconds from an arbitrary origin. It cannot be set, and stops during sleep. */
  getUptime(): number;
}

export const systemClock: Clock = { now: () => Date.now(), getUptime: () => performance.now() };
