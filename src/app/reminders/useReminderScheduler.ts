import { useEffect } from 'react';

import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { startReminderScheduler } from './reminderScheduler';

/** Keeps the scheduled reminders in step with the notebook. Call it once. */
export function useReminderScheduler(): void {
  const database = useDatabase();
  const services = useServices();
  useEffect(() => startReminderScheduler(database, services), [database, services]);
}
