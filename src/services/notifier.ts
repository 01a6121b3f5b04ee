import type { ClockTime, Weekday } from '../domain/dates';

/** The id of the practice timer's end chime. Every other id belongs to a reminder. */
export const TIMER_NOTIFICATION_ID = 'timer';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ChannelNames {
  reminders: string;
  timer: string;
}

/** Local notifications. Scheduling an `id` again replaces its earlier schedule. */
export interface Notifier {
  /** Creates or renames the Android channels. Must precede `requestPermission`. */
  configureChannels(names: ChannelNames): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt where the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  scheduleReminder(
    id: string,
    time: ClockTime,
    weekdays: readonly Weekday[],
    label: string,
  ): Promise<void>;
  /** Schedules a single chime, which is suppressed while the app is in the foreground. */
  scheduleNotificationAt(id: string, date: Date, label: string): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onNotificationPress(listener: (id: string) => void): () => void;
}
