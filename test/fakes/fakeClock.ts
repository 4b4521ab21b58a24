import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** A Monday, in the local time zone. */
export const TEST_START_TIME = '2026-03-09T10:00';

export function createFakeClock(startTime = TEST_START_TIME) {
  let time = new Date(startTime);

  return {
    now: () => time.getTime(),
    setTime(localTime: string) {
      time = new Date(localTime);
    },
    advanceTime(duration: Duration) {
      time = add(time, duration);
    },
  };
}
