import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import {
  countDaysBetween,
  type IsoDate,
  type IsoMonth,
  shiftDate,
  toIsoDate,
  toIsoMonth,
} from './dates';

export const DAYS_PER_WEEK = 7;

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are inclusive. */
export interface Period {
  start: IsoDate;
  end: IsoDate;
}

/** The one definition of a week, Monday to Sunday, shared by the grids and the charts. */
export function getWeek(date: IsoDate): Period {
  const start = toIsoDate(startOfISOWeek(parseISO(date)));
  return { start, end: shiftDate(start, DAYS_PER_WEEK - 1) };
}

export function getMonthStart(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getPeriod(unit: PeriodUnit, date: IsoDate): Period {
  if (unit === 'week') return getWeek(date);
  return { start: getMonthStart(toIsoMonth(date)), end: toIsoDate(endOfMonth(parseISO(date))) };
}

export function isInPeriod(date: IsoDate, { start, end }: Period): boolean {
  return date >= start && date <= end;
}

export function clampDate(date: IsoDate, { start, end }: Period): IsoDate {
  if (date < start) return start;
  return date > end ? end : date;
}

export function listDates({ start, end }: Period): IsoDate[] {
  const length = countDaysBetween(start, end) + 1;
  return Array.from({ length }, (_value, index) => shiftDate(start, index));
}

/** The months that `period` overlaps, oldest first. */
export function listMonths({ start, end }: Period): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let date = start; date <= end; date = shiftDate(getPeriod('month', date).end, 1)) {
    months.push(toIsoMonth(date));
  }
  return months;
}

/** `weekCount` consecutive weeks, oldest first, of which the last contains `date`. */
export function listWeeksUntil(date: IsoDate, weekCount: number): Period[] {
  return Array.from({ length: weekCount }, (_value, index) =>
    getWeek(shiftDate(date, (index + 1 - weekCount) * DAYS_PER_WEEK)),
  );
}

/** From the earliest stored month or `programmeStart`, whichever is earlier, to `today`. */
export function getHistoryPeriod(
  storedMonths: readonly IsoMonth[],
  programmeStart: IsoDate,
  today: IsoDate,
): Period {
  const start = [programmeStart, ...storedMonths.map(getMonthStart)].reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    today,
  );
  return { start, end: today };
}
