import { formatWeekdays } from './formatWeekdays';
import type { Weekday } from '../../domain/dates';
import type { Language } from '../../domain/language';
import { createI18n } from '../../i18n/createI18n';
import { FORMATTERS } from '../../i18n/formatters';

test.each<[Weekday[], Language, string]>([
  [[1, 2, 3, 4, 5, 6, 7], 'en', 'Every day'],
  [[1, 2, 3, 4, 5], 'en', 'Mon–Fri'],
  [[1, 2, 3, 4, 5], 'de', 'Mo–Fr'],
  [[6, 7], 'en', 'Sat, Sun'],
  [[5, 1, 3], 'en', 'Mon, Wed, Fri'],
])('weekdays %j in %s are formatted as "%s"', (weekdays, language, expectedText) => {
  expect(formatWeekdays(createI18n(language).t, FORMATTERS[language], weekdays)).toBe(expectedText);
});
