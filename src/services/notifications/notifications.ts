/** Android never reports `undetermined`: before the first request it reports `denied`. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type ScheduledNotification = { id: string; timestamp: number; title: string; body: string };

/** Local notifications that fire once. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  clearDisplayed(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes `listener`. */
  subscribeToPresses(listener: () => void): () => void;
}
