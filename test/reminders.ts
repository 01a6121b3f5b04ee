import { createReminder, MAX_REMINDER_COUNT, type Reminder } from '../src/domain/reminders';

/** An enabled daily reminder at 07:00, without a label. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return { ...createReminder('reminder-1', []), ...overrides };
}

/** As many reminders as can be stored, hourly from 10:00. */
export function buildMaxReminders(): Reminder[] {
  return Array.from({ length: MAX_REMINDER_COUNT }, (_, index) =>
    buildReminder({ id: `hourly-${index}`, time: `${10 + index}:00` }),
  );
}
