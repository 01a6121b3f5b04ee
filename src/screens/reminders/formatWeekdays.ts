import type { TFunction } from 'i18next';

import { shiftDate, type Weekday, WEEKDAYS } from '../../domain/dates';
import type { DateStyle, Formatter } from '../../i18n/formatters';

/** A Sunday, so adding an ISO weekday gives a date that falls on that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';
const MIN_RANGE_LENGTH = 3;

export function formatWeekday(formatter: Formatter, weekday: Weekday, style: DateStyle): string {
  return formatter.formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);
}

/** "Every day", a range such as "Mon–Fri", or a list such as "Mon, Wed". */
export function formatWeekdays(
  t: TFunction,
  formatter: Formatter,
  weekdays: readonly Weekday[],
): string {
  const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatWeekday(formatter, weekday, 'weekdayShort'),
  );
  if (names.length === WEEKDAYS.length) return t('reminders.everyDay');
  const isContiguous = Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
  return isContiguous && names.length >= MIN_RANGE_LENGTH
    ? [names[0], names.at(-1)].join('–')
    : names.join(', ');
}
