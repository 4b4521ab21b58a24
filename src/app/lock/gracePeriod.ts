import type { Clock } from '../../services/clock/clock';

export type ClockReading = { wallTimeMs: number; uptimeMs: number };

/** Allows for the system's own corrections of the wall clock. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export function readClock(clock: Clock): ClockReading {
  return { wallTimeMs: clock.now(), uptimeMs: clock.getUptime() };
}

/** Needs both clocks: the user can set the wall clock, and uptime stops while the device sleeps. */
export function hasGracePeriodExpired(
  start: ClockReading,
  end: ClockReading,
  graceSec: number,
): boolean {
  const elapsedWallTimeMs = end.wallTimeMs - start.wallTimeMs;
  const elapsedUptimeMs = end.uptimeMs - start.uptimeMs;
  const wasClockSetBack = elapsedWallTimeMs < elapsedUptimeMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(elapsedWallTimeMs, elapsedUptimeMs) >= graceSec * 1000;
}
