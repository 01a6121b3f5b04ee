import type { Translation } from '../translation';

const en = {
  reminderChannel: 'Reminders',
  timerChannel: 'Practice timer',
  defaultLabel: 'Time for your practice',
} as const;

const de: Translation<typeof en> = {
  reminderChannel: 'Erinnerungen',
  timerChannel: 'Übungstimer',
  defaultLabel: 'Zeit für deine Übung',
};

export const notifications = { en, de };
