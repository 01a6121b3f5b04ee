import type { Translation } from '../translation';

const en = {
  day: 'Day {{dayIndex}}',
  week: 'Week {{week}}',
  deload: 'Lighter week',
  segments: {
    programme: 'Programme',
    rotations: 'Rotations',
    library: 'Library',
  },
  earlierDays: 'Earlier days',
  laterDays: 'Later days',
  finishedInstead: 'Finished instead: {{title}}',
  changeLevel: 'Change level',
  levelNote: 'You stay on the same day. Sessions you have started keep their level.',
  rotationsSubtitle: 'For travel and days with little time',
  noEquipment: 'No equipment',
  withEquipment: 'With equipment',
  chosenToday: 'Chosen for today',
  backToProgramme: 'Back to the programme',
  doToday: 'Do this today',
  useToday: 'Use today',
  useThatDay: 'Use for this day',
  openSession: 'Open session',
  replaceTitle: 'Replace the session?',
  replaceWithSets_one: 'The set you have logged is kept. The rest of the session is replaced.',
  replaceWithSets_other:
    'The {{count}} sets you have logged are kept. The rest of the session is replaced.',
  replaceFinished: 'This session is finished. Replacing it opens it again.',
  replace: 'Replace',
} as const;

const de: Translation<typeof en> = {
  day: 'Tag {{dayIndex}}',
  week: 'Woche {{week}}',
  deload: 'Leichte Woche',
  segments: {
    programme: 'Programm',
    rotations: 'Kurzpläne',
    library: 'Übungen',
  },
  earlierDays: 'Frühere Tage',
  laterDays: 'Spätere Tage',
  finishedInstead: 'Stattdessen beendet: {{title}}',
  changeLevel: 'Stufe ändern',
  levelNote: 'Du bleibst beim selben Tag. Begonnene Einheiten behalten ihre Stufe.',
  rotationsSubtitle: 'Für Reisen und Tage mit wenig Zeit',
  noEquipment: 'Ohne Geräte',
  withEquipment: 'Mit Geräten',
  chosenToday: 'Für heute gewählt',
  backToProgramme: 'Zurück zum Programm',
  doToday: 'Heute trainieren',
  useToday: 'Heute nutzen',
  useThatDay: 'Für diesen Tag',
  openSession: 'Einheit öffnen',
  replaceTitle: 'Einheit ersetzen?',
  replaceWithSets_one:
    'Dein eingetragener Satz bleibt erhalten. Der Rest der Einheit wird ersetzt.',
  replaceWithSets_other:
    'Deine {{count}} eingetragenen Sätze bleiben erhalten. Der Rest der Einheit wird ersetzt.',
  replaceFinished: 'Diese Einheit ist beendet. Wenn du sie ersetzt, ist sie wieder offen.',
  replace: 'Ersetzen',
};

export const body = { en, de };
