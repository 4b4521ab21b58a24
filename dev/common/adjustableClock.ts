import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { format } from 'date-fns/format';

import { createEmitter } from '../../src/lib/createEmitter';
import type { LifecycleState } from '../../src/services/appLifecycle/appLifecycle';
import { reactNativeAppLifecycle } from '../../src/services/appLifecycle/reactNativeAppLifecycle';
import { systemClock } from '../../src/services/clock/clock';
import type { Services } from '../../src/services/services';
import type { DevAction, DevSection, DevStorage } from '../devEnvironment';

const OFFSET_KEY = 'clockOffsetMs';

/** To the app, advancing this clock looks like spending that time in the background. */
export function createAdjustableClock(
  storage: DevStorage,
): Pick<Services, 'clock' | 'appLifecycle'> & { section: DevSection; resumeApp(): void } {
  let offsetMs = Number(storage.getItem(OFFSET_KEY));
  const clock = { ...systemClock, now: () => Date.now() + offsetMs };
  const lifecycle = createEmitter<LifecycleState>();
  reactNativeAppLifecycle.subscribe(lifecycle.emit);

  function setTime(time: number): void {
    lifecycle.emit('background');
    offsetMs = time - Date.now();
    storage.setItem(OFFSET_KEY, String(offsetMs));
    lifecycle.emit('active');
  }

  function createAdvanceAction(label: string, duration: Duration): DevAction {
    return { label, run: () => setTime(add(clock.now(), duration).getTime()) };
  }

  return {
    clock,
    appLifecycle: { getState: reactNativeAppLifecycle.getState, subscribe: lifecycle.subscribe },
    resumeApp: () => setTime(clock.now()),
    section: {
      title: 'Clock',
      getStatus: () => format(clock.now(), 'EEE, MMM d, yyyy'),
      actions: [
        createAdvanceAction('+2 minutes', { minutes: 2 }),
        createAdvanceAction('+1 day', { days: 1 }),
        createAdvanceAction('+1 week', { weeks: 1 }),
        { label: 'Reset clock', run: () => setTime(Date.now()) },
      ],
    },
  };
}
