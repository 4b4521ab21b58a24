import { useEffect } from 'react';

import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { startReminderScheduler } from './reminderScheduler';

/** Keeps the scheduled reminders consistent with the review schedules. */
export default function ReminderMonitor(): null {
  const database = useDatabase();
  const services = useServices();
  useEffect(() => startReminderScheduler(database, services), [database, services]);
  return null;
}
