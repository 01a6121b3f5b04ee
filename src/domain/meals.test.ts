import { listRecentMeals, suggestMealType } from './meals';
import { buildMeal } from '../../test/records';

test.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['22:00', 'snack'],
])('the meal type at %s is %s', (time, expected) => {
  expect(suggestMealType(time)).toBe(expected);
});

test('recent meals keep only the newest of those that differ in letter case', () => {
  const meals = [
    buildMeal({ date: '2027-01-08', description: 'oats' }),
    buildMeal({ date: '2027-01-10', description: 'Oats' }),
    buildMeal({ date: '2027-01-09', description: 'Soup' }),
  ];
  expect(listRecentMeals(meals, 'meal', 5).map(({ description }) => description)).toEqual([
    'Oats',
    'Soup',
  ]);
});

test('a supplement is recent once for each dose', () => {
  const supplements = ['200 mg', '400 mg'].map((dose) =>
    buildMeal({ kind: 'supplement', description: 'Magnesium', dose }),
  );
  expect(listRecentMeals(supplements, 'supplement', 5)).toHaveLength(2);
});
