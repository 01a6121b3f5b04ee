import { formatDuration, FORMATTERS } from './formatters';

test.each([
  ['en', '12,480.5'],
  ['de', '12.480,5'],
] as const)('numbers in "%s" use the separators of that language', (language, expected) => {
  expect(FORMATTERS[language].formatNumber(12480.5)).toBe(expected);
});

test.each([
  ['en', 'Sunday 28 March 2027'],
  ['de', 'Sonntag, 28. März 2027'],
] as const)('dates in "%s" use the names and order of that language', (language, expected) => {
  expect(FORMATTERS[language].formatDate('2027-03-28', 'full')).toBe(expected);
});

test('a date keeps its day west of UTC', () => {
  setTimeZone('America/New_York');
  expect(FORMATTERS.en.formatDate('2027-01-10', 'dayMonth')).toBe('10 January');
});

test('a duration pads its seconds', () => {
  expect(formatDuration(605)).toBe('10:05');
});
