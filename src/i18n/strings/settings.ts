import type { Translation } from '../translation';

const en = {
  title: 'Settings',
  general: 'General',
  language: 'Language',
  training: 'Training',
  level: 'Level',
  firstDay: 'Day 1',
  startDateNote: 'The programme counts its days from this date. Past sessions stay as they are.',
  programmeDay: 'Today is day {{dayIndex}}',
  startsIn_one: 'Starts tomorrow',
  startsIn_other: 'Starts in {{count}} days',
  restTimer: 'Rest timer',
  restTimerNote: 'Counts down after each set you log',
} as const;

const de: Translation<typeof en> = {
  title: 'Einstellungen',
  general: 'Allgemein',
  language: 'Sprache',
  training: 'Training',
  level: 'Stufe',
  firstDay: 'Tag 1',
  startDateNote:
    'Ab diesem Datum zählt das Programm seine Tage. Frühere Einheiten bleiben, wie sie sind.',
  programmeDay: 'Heute ist Tag {{dayIndex}}',
  startsIn_one: 'Beginnt morgen',
  startsIn_other: 'Beginnt in {{count}} Tagen',
  restTimer: 'Pausentimer',
  restTimerNote: 'Läuft nach jedem Satz, den du einträgst',
};

export const settings = { en, de };
