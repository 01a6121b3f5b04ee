import type { ClockTime, Weekday } from './dates';

export const MAX_REMINDER_COUNT = 10;
export const MAX_LABEL_LENGTH = 60;

export interface Reminder {
  id: string;
  time: ClockTime;
  weekdays: Weekday[];
  label: string;
  enabled: boolean;
  /** Whether the reminder was disabled because the system refused to schedule it. */
  schedulingFailed: boolean;
}

export type ReminderError = 'too_many' | 'duplicate_time' | 'no_weekday' | 'label_too_long';

/** Checks a new or edited `reminder` against `storedReminders`, which may include it. */
export function validateReminder(
  reminder: Reminder,
  storedReminders: readonly Reminder[],
): ReminderError | null {
  const otherReminders = storedReminders.filter(({ id }) => id !== reminder.id);
  if (otherReminders.length >= MAX_REMINDER_COUNT) return 'too_many';
  if (otherReminders.some(({ time }) => time === reminder.time)) return 'duplicate_time';
  if (reminder.weekdays.length === 0) return 'no_weekday';
  return reminder.label.length > MAX_LABEL_LENGTH ? 'label_too_long' : null;
}
