import type { Translation } from '../translation';

const en = {
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  cancel: 'Cancel',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Retry',
  continue: 'Continue',
  loading: 'Loading',
  clearSearch: 'Clear search',
  today: 'Today',
  yesterday: 'Yesterday',
  time: 'Time',
  done: 'Done',
  notDone: 'Not done',
  minutes: '{{count}} min',
  couldNotSave: 'Could not save',
  tooLong: 'This has {{length}} characters. The limit is {{maxLength}}.',
  discardQuestion: 'Discard what you entered?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  caution: 'Not for everyone',
  tasks: { train: 'Train', eat: 'Eat', sit: 'Sit', reflect: 'Reflect' },
  tabs: { today: 'Today', journal: 'Journal', body: 'Body', mind: 'Mind', progress: 'Progress' },
  levels: {
    beginner: {
      name: 'Beginner',
      summary: '3 strength days a week · bodyweight and dumbbells',
      description: 'New to training, or back after a long break.',
    },
    intermediate: {
      name: 'Intermediate',
      summary: '4 strength days a week · barbell, dumbbells and a gym',
      description: 'About a year of regular lifting behind you.',
    },
    advanced: {
      name: 'Advanced',
      summary: '5 strength days a week · a full gym',
      description: 'Several years of lifting, and sure of the barbell lifts.',
    },
  },
  startDate: 'Start date',
  disclaimer: {
    title: 'Not medical advice',
    purpose:
      'Askesis is a tool for practising and keeping records. It is not a medical device and gives no medical advice.',
    doctor:
      'Ask a doctor before you train, fast or hold your breath if you are ill, injured, pregnant or unsure.',
    stop: 'Stop when something hurts, or when you feel dizzy or short of breath.',
    privacy: 'Everything you enter stays on this phone. There is no account and no server.',
  },
} as const;

const de: Translation<typeof en> = {
  back: 'Zurück',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  cancel: 'Abbrechen',
  save: 'Speichern',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  undo: 'Rückgängig',
  retry: 'Wiederholen',
  continue: 'Weiter',
  loading: 'Wird geladen',
  clearSearch: 'Suche leeren',
  today: 'Heute',
  yesterday: 'Gestern',
  time: 'Uhrzeit',
  done: 'Erledigt',
  notDone: 'Offen',
  minutes: '{{count}} Min.',
  couldNotSave: 'Nicht gespeichert',
  tooLong: 'Das sind {{length}} Zeichen. Möglich sind {{maxLength}}.',
  discardQuestion: 'Deine Eingabe verwerfen?',
  discard: 'Verwerfen',
  keepEditing: 'Behalten',
  caution: 'Nicht für alle geeignet',
  tasks: { train: 'Training', eat: 'Essen', sit: 'Stille', reflect: 'Rückblick' },
  tabs: { today: 'Heute', journal: 'Journal', body: 'Körper', mind: 'Geist', progress: 'Verlauf' },
  levels: {
    beginner: {
      name: 'Einstieg',
      summary: '3 Krafttage pro Woche · Körpergewicht und Kurzhanteln',
      description: 'Du fängst neu an oder nach langer Pause wieder.',
    },
    intermediate: {
      name: 'Mittelstufe',
      summary: '4 Krafttage pro Woche · Langhantel, Kurzhanteln und Studio',
      description: 'Du trainierst seit etwa einem Jahr regelmäßig.',
    },
    advanced: {
      name: 'Fortgeschritten',
      summary: '5 Krafttage pro Woche · voll ausgestattetes Studio',
      description: 'Du trainierst seit Jahren und bist an der Langhantel sicher.',
    },
  },
  startDate: 'Startdatum',
  disclaimer: {
    title: 'Kein ärztlicher Rat',
    purpose:
      'Askesis hilft dir zu üben und Buch zu führen. Die App ist kein Medizinprodukt und gibt keinen ärztlichen Rat.',
    doctor:
      'Wenn du krank, verletzt, schwanger oder unsicher bist, hol dir ärztlichen Rat, bevor du trainierst, fastest oder den Atem anhältst.',
    stop: 'Hör auf, wenn etwas schmerzt, dir schwindlig wird oder die Luft wegbleibt.',
    privacy:
      'Alles, was du einträgst, bleibt auf diesem Telefon. Es gibt kein Konto und keinen Server.',
  },
};

export const common = { en, de };
