import type { Translation } from '../translation';

const en = {
  title: 'Meal log',
  empty: 'Meals and supplements you log for this day will appear here.',
  nothingLogged: 'Meals and supplements',
  nothingLoggedDetail: 'Nothing logged',
  lastAt: 'Last at {{time}}',
  mealCount_one: '{{count}} meal',
  mealCount_other: '{{count}} meals',
  supplementCount_one: '{{count}}\u00a0supplement',
  supplementCount_other: '{{count}}\u00a0supplements',
  mealType: 'Meal type',
  types: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' },
  recent: 'Recent',
  dose: 'Dose (optional)',
  meal: {
    add: 'Add meal',
    edit: 'Edit meal',
    deleted: 'Meal deleted',
    description: 'What you ate',
    missingDescription: 'Write what you ate.',
  },
  supplement: {
    name: 'Supplement',
    add: 'Add supplement',
    edit: 'Edit supplement',
    deleted: 'Supplement deleted',
    description: 'Name',
    missingDescription: 'Write the name of the supplement.',
  },
} as const;

const de: Translation<typeof en> = {
  title: 'Mahlzeiten',
  empty: 'Hier erscheinen die Mahlzeiten und Supplemente, die du für diesen Tag einträgst.',
  nothingLogged: 'Mahlzeiten',
  nothingLoggedDetail: 'Nichts eingetragen',
  lastAt: 'Zuletzt um {{time}}',
  mealCount_one: '{{count}} Mahlzeit',
  mealCount_other: '{{count}} Mahlzeiten',
  supplementCount_one: '{{count}}\u00a0Supplement',
  supplementCount_other: '{{count}}\u00a0Supplemente',
  mealType: 'Art der Mahlzeit',
  types: { breakfast: 'Frühstück', lunch: 'Mittag', dinner: 'Abend', snack: 'Snack' },
  recent: 'Zuletzt',
  dose: 'Dosis (optional)',
  meal: {
    add: 'Mahlzeit eintragen',
    edit: 'Mahlzeit bearbeiten',
    deleted: 'Mahlzeit gelöscht',
    description: 'Was du gegessen hast',
    missingDescription: 'Schreib, was du gegessen hast.',
  },
  supplement: {
    name: 'Supplement',
    add: 'Supplement eintragen',
    edit: 'Supplement bearbeiten',
    deleted: 'Supplement gelöscht',
    description: 'Name',
    missingDescription: 'Schreib den Namen des Supplements.',
  },
};

export const meals = { en, de };
