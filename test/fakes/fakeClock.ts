import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** A Monday, in the local time zone. */
const TEST_START_TIME = '2026-03-09T10:00';

export function createFakeClock(startTime = TEST_START_TIME) {
  let time = new Date(startTime);
  let uptimeMs = 0;

  return {
    now: () => time.getTime(),
    getUptime: () => uptimeMs,
    /** Leaves the uptime unchanged, like setting the clock or letting the device sleep. */
    setTime(localTime: string) {
      time = new Date(localTime);
    },
    advanceTime(duration: Duration) {
      const nextTime = add(time, duration);
      uptimeMs += nextTime.getTime() - time.getTime();
      time = nextTime;
    },
  };
}
