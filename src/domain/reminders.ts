import { compareText } from './collections';
import { type ClockTime, type Weekday, WEEKDAYS } from './dates';

export const MAX_REMINDER_COUNT = 10;
export const MAX_LABEL_LENGTH = 60;

const FIRST_SUGGESTED_HOUR = 7;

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

/** A daily reminder at the first full hour from 07:00 that `storedReminders` do not use. */
export function createReminder(id: string, storedReminders: readonly Reminder[]): Reminder {
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
  const usedTimes = storedReminders.map(({ time }) => time);
  let hour = FIRST_SUGGESTED_HOUR;
  while (usedTimes.includes(formatHour(hour))) hour += 1;
  return {
    id,
    time: formatHour(hour),
    weekdays: [...WEEKDAYS],
    label: '',
    enabled: true,
    schedulingFailed: false,
  };
}

export function sortRemindersByTime(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort((first, second) => compareText(first.time, second.time));
}

/** Adds or removes `weekday`. The result is in weekday order. */
export function toggleWeekday(weekdays: readonly Weekday[], weekday: Weekday): Weekday[] {
  return WEEKDAYS.filter((day) =>
    day === weekday ? !weekdays.includes(day) : weekdays.includes(day),
  );
}
