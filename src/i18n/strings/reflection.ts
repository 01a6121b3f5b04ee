import type { Translation } from '../translation';

const en = {
  title: 'Reflection',
  eveningReflection: 'Evening reflection',
  dayNote: 'How the day went',
  fromReading: 'From the morning reading',
  reflectionPlaceholder: 'A few honest lines are enough.',
  dayNotePlaceholder: 'What happened, in your own words.',
  saved: 'Saved',
  notSaved: 'Too long to save',
  counter: '{{length}} of {{maxLength}} characters',
  tooLong:
    'This has {{length}} characters, and the limit is {{maxLength}}. Shorten it so that it can be saved.',
  deleteEntry: 'Delete entry',
  deleteTitle: 'Delete this entry?',
  deleteMessage: 'The reflection and the note for this day will be cleared.',
  leaveTitle: 'Leave without saving?',
  leaveTooLong: 'The text is too long to save. Your latest changes to it will be lost.',
  leaveFailed: 'Your latest changes could not be saved and will be lost.',
  leave: 'Leave',
  unreadable: 'The entries of this month could not be read, so this one cannot be edited yet.',
} as const;

const de: Translation<typeof en> = {
  title: 'Rückblick',
  eveningReflection: 'Abendrückblick',
  dayNote: 'Wie der Tag war',
  fromReading: 'Aus der Morgenlektüre',
  reflectionPlaceholder: 'Ein paar ehrliche Zeilen genügen.',
  dayNotePlaceholder: 'Was geschehen ist, in deinen Worten.',
  saved: 'Gespeichert',
  notSaved: 'Zu lang zum Speichern',
  counter: '{{length}} von {{maxLength}} Zeichen',
  tooLong:
    'Das sind {{length}} Zeichen, möglich sind {{maxLength}}. Kürze den Text, damit er gespeichert werden kann.',
  deleteEntry: 'Eintrag löschen',
  deleteTitle: 'Diesen Eintrag löschen?',
  deleteMessage: 'Der Rückblick und die Notiz dieses Tages werden geleert.',
  leaveTitle: 'Ohne Speichern verlassen?',
  leaveTooLong:
    'Der Text ist zu lang zum Speichern. Deine letzten Änderungen daran gehen verloren.',
  leaveFailed: 'Deine letzten Änderungen ließen sich nicht speichern und gehen verloren.',
  leave: 'Verlassen',
  unreadable:
    'Die Einträge dieses Monats ließen sich nicht lesen, deshalb kannst du diesen noch nicht bearbeiten.',
};

export const reflection = { en, de };
