import type { Translation } from '../translation';

const en = {
  settings: 'Settings',
  week: { name: 'Week', previous: 'Previous week', next: 'Next week' },
  month: { name: 'Month', previous: 'Previous month', next: 'Next month' },
  dayOfMonth: '{{day}}',
  numericDate: '{{day}}/{{month}}',
  chooseMonth: 'Choose a month',
  year: 'Year',
  taskDone: '{{task}} done',
  taskNotDone: '{{task}} not done',
  upcoming: 'Still to come',
  legend: {
    none: 'None',
    all: 'All four',
    description: 'The lighter a day, the more of its four tasks were done.',
  },
  openDay: 'Open day',
  thisWeek: 'This week',
  weekOf: 'Week of {{date}}',
  training: {
    title: 'Training volume',
    empty: 'No sets logged in these weeks.',
    volume: '{{volume}} kg',
    volumeUnit: 'kg',
    setUnit: 'sets',
    setCount_one: '{{count}} set',
    setCount_other: '{{count}} sets',
    withoutLoad: 'No added load',
  },
  practice: {
    title: 'Practice minutes',
    empty: 'No practice in these weeks.',
    unit: 'min',
    count_one: '{{count}} practice',
    count_other: '{{count}} practices',
  },
} as const;

const de: Translation<typeof en> = {
  settings: 'Einstellungen',
  week: { name: 'Woche', previous: 'Vorherige Woche', next: 'Nächste Woche' },
  month: { name: 'Monat', previous: 'Vorheriger Monat', next: 'Nächster Monat' },
  dayOfMonth: '{{day}}.',
  numericDate: '{{day}}.{{month}}.',
  chooseMonth: 'Monat wählen',
  year: 'Jahr',
  taskDone: '{{task}} erledigt',
  taskNotDone: '{{task}} offen',
  upcoming: 'Kommt noch',
  legend: {
    none: 'Keine',
    all: 'Alle vier',
    description: 'Je heller ein Tag, desto mehr seiner vier Aufgaben sind erledigt.',
  },
  openDay: 'Tag öffnen',
  thisWeek: 'Diese Woche',
  weekOf: 'Woche ab {{date}}',
  training: {
    title: 'Trainingsvolumen',
    empty: 'Keine Sätze in diesen Wochen.',
    volume: '{{volume}} kg',
    volumeUnit: 'kg',
    setUnit: 'Sätze',
    setCount_one: '{{count}} Satz',
    setCount_other: '{{count}} Sätze',
    withoutLoad: 'Ohne Zusatzgewicht',
  },
  practice: {
    title: 'Übungsminuten',
    empty: 'Keine Übung in diesen Wochen.',
    unit: 'Min.',
    count_one: '{{count}} Übung',
    count_other: '{{count}} Übungen',
  },
};

export const progress = { en, de };
