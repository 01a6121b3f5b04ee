import type { Translation } from '../translation';

const en = {
  title: 'Practice',
  types: { breath: 'Breath', stretch: 'Stretch', sit: 'Sit' },
  suggestion: 'Suggested for today',
  duration: 'Duration',
  minuteUnit: 'min',
  halfwayChime: 'Halfway chime',
  halfwayChimeDetail: 'While the app is open',
  loggedToday: 'Practised today',
  logCount: '{{count}} practices',
  partialMinutes: '{{minutesDone}} of {{minutesPlanned}} min',
  deleteLog: 'Delete {{name}}',
  logDeleted: 'Practice deleted',
  addLog: 'Log a practice',
  nothingLogged: 'Nothing logged',
  empty: 'No practice on this day. If you practised without the timer, log it here.',
} as const;

const de: Translation<typeof en> = {
  title: 'Übung',
  types: { breath: 'Atem', stretch: 'Dehnen', sit: 'Stille' },
  suggestion: 'Vorschlag für heute',
  duration: 'Dauer',
  minuteUnit: 'Min.',
  halfwayChime: 'Gong zur Halbzeit',
  halfwayChimeDetail: 'Solange die App offen ist',
  loggedToday: 'Heute geübt',
  logCount: '{{count}} Übungen',
  partialMinutes: '{{minutesDone}} von {{minutesPlanned}} Min.',
  deleteLog: '{{name}} löschen',
  logDeleted: 'Übung gelöscht',
  addLog: 'Übung eintragen',
  nothingLogged: 'Nichts eingetragen',
  empty: 'Keine Übung an diesem Tag. Hast du ohne Timer geübt, trag es hier ein.',
};

export const practices = { en, de };
