import type { Database } from '../../database/database';
import { createRunQueue } from '../../lib/runQueue';
import type {
  Notifications,
  ScheduledNotification,
} from '../../services/notifications/notifications';
import type { Services } from '../../services/services';
import { listReminderNotifications } from './listReminderNotifications';

const DEBOUNCE_MS = 1000;

type SchedulerServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'crashReporter' | 'notifications'
>;

/** Rebuilds the reminders now, after commits and on foreground. Returns a function that stops it. */
export function startReminderScheduler(
  database: Database,
  services: SchedulerServices,
): () => void {
  const { appLifecycle, crashReporter } = services;
  const rebuildReminders = createRebuilder(database, services);
  const queue = createRunQueue(() => rebuildReminders().catch(crashReporter.reportError));

  // Timers stop in the background, so a rebuild is delayed only while the app is active.
  const unsubscribeFromCommits = database.subscribeToCommits(() => {
    if (appLifecycle.getState() === 'active') queue.scheduleRun(DEBOUNCE_MS);
    else void queue.requestRun();
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
    if (state === 'active') void queue.requestRun();
    else queue.flushScheduledRun();
  });
  void queue.requestRun();

  return () => {
    queue.cancelRuns();
    unsubscribeFromCommits();
    unsubscribeFromLifecycle();
  };
}

function createRebuilder(
  database: Database,
  { clock, notifications }: SchedulerServices,
): () => Promise<void> {
  let appliedPlan: ScheduledNotification[] = [];

  return async () => {
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const plan = isPermitted ? await listReminderNotifications(database, clock.now()) : [];
    // A rating changes only the days up to the mistake's next review.
    const changes = plan.filter(
      (next) => !appliedPlan.some((applied) => isSameNotification(applied, next)),
    );

    // If a call below fails, the next rebuild schedules everything.
    appliedPlan = [];
    await cancelUnplanned(notifications, plan);
    for (const notification of changes) await notifications.scheduleNotification(notification);
    appliedPlan = plan;
  };
}

async function cancelUnplanned(
  notifications: Notifications,
  plan: ScheduledNotification[],
): Promise<void> {
  // A displayed reminder is obsolete once the app is open or the notebook has changed.
  await notifications.clearDisplayed();
  const plannedIds = new Set(plan.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    if (!plannedIds.has(id)) await notifications.cancelScheduled(id);
  }
}

function isSameNotification(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id && first.timestamp === second.timestamp && first.body === second.body
  );
}
