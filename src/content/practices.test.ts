import { listPractices } from './practices';
import { PRACTICE_TYPES } from '../domain/practices';

const LONG_HOLD_SECONDS = 5;
const practices = listPractices();

const texts = practices.flatMap((practice) => [
  practice.name,
  practice.pattern,
  practice.guidance,
  ...(practice.caution ? [practice.caution] : []),
  ...(practice.type === 'breath'
    ? practice.phases.map(({ label }) => label)
    : practice.steps.flatMap(({ name, instruction }) => [name, instruction])),
]);

test.each(PRACTICE_TYPES)('there are at least six %s practices', (type) => {
  expect(practices.filter((practice) => practice.type === type).length).toBeGreaterThanOrEqual(6);
});

test('ids are unique', () => {
  expect(new Set(practices.map(({ id }) => id)).size).toBe(practices.length);
});

test('every text exists in both languages', () => {
  expect(texts.filter(({ en, de }) => !en || !de)).toEqual([]);
});

test('English text is ASCII', () => {
  expect(texts.filter(({ en }) => /[^ -~]/.test(en))).toEqual([]);
});

test('every practice with a long breath hold has a caution', () => {
  const longHoldPractices = practices.filter(
    (practice) =>
      practice.type === 'breath' &&
      practice.phases.some(({ kind, seconds }) => kind === 'hold' && seconds >= LONG_HOLD_SECONDS),
  );

  expect(longHoldPractices.filter(({ caution }) => !caution)).toEqual([]);
});
