import { shiftDate } from './dates';
import { suggestPractice } from './practices';
import { listPractices } from '../content/practices';

const practices = listPractices();
const dates = Array.from({ length: 60 }, (_, index) => shiftDate('2026-12-01', index));

test('a recovery day suggests a stretch', () => {
  const types = dates.map((date) => suggestPractice(practices, date, true).type);

  expect(new Set(types)).toEqual(new Set(['stretch']));
});

test('other days alternate between breath and sit, also across a new year', () => {
  const types = dates.map((date) => suggestPractice(practices, date, false).type);

  expect(types.join(' ')).toMatch(/^(breath sit ?)+$|^(sit breath ?)+$/);
});

test('exactly the practices without a caution are suggested', () => {
  const suggestions = dates.flatMap((date) => [
    suggestPractice(practices, date, false),
    suggestPractice(practices, date, true),
  ]);

  expect(new Set(suggestions)).toEqual(new Set(practices.filter(({ caution }) => !caution)));
});
