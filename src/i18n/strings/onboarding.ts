import type { Translation } from '../translation';

const en = {
  appName: 'Askesis',
  tagline: 'Train. Eat. Sit. Reflect.',
  chooseLanguage: 'Choose your language · Wähle\u00a0deine\u00a0Sprache',
  step: 'Step {{step}} of {{stepCount}}',
  disclaimerEyebrow: 'Before you begin',
  understand: 'I understand',
  levelEyebrow: 'Training',
  levelTitle: 'Your level',
  levelSubtitle: 'You can change it at any time.',
  remindersEyebrow: 'Optional',
  remindersTitle: 'Reminders',
  remindersSubtitle: 'Askesis only speaks up at the times you set.',
  morning: 'Morning reading',
  evening: 'Evening reflection',
  everyDay: 'Every day',
  sameTime: 'Both reminders have the same time. Change one of them.',
  setReminders: 'Set reminders',
  skip: 'Skip',
  remindersDenied:
    'Notifications are not allowed, so your reminders are off. You can turn them on in Settings.',
} as const;

const de: Translation<typeof en> = {
  appName: 'Askesis',
  tagline: 'Training. Essen. Stille. Rückblick.',
  chooseLanguage: 'Choose your language · Wähle\u00a0deine\u00a0Sprache',
  step: 'Schritt {{step}} von {{stepCount}}',
  disclaimerEyebrow: 'Bevor du beginnst',
  understand: 'Verstanden',
  levelEyebrow: 'Training',
  levelTitle: 'Deine Stufe',
  levelSubtitle: 'Du kannst sie jederzeit ändern.',
  remindersEyebrow: 'Wenn du magst',
  remindersTitle: 'Erinnerungen',
  remindersSubtitle: 'Askesis meldet sich nur zu den Zeiten, die du festlegst.',
  morning: 'Morgenlektüre',
  evening: 'Abendrückblick',
  everyDay: 'Jeden Tag',
  sameTime: 'Beide Erinnerungen haben dieselbe Uhrzeit. Ändere eine davon.',
  setReminders: 'Erinnere mich',
  skip: 'Überspringen',
  remindersDenied:
    'Mitteilungen sind nicht erlaubt, deshalb sind deine Erinnerungen aus. Du kannst sie in den Einstellungen einschalten.',
};

export const onboarding = { en, de };
