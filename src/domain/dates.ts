import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `yyyy-MM-dd`. String order is chronological order. */
export type IsoDate = string;
/** A calendar month, `yyyy-MM`. */
export type IsoMonth = string;
/** A local time of day, `HH:mm`. */
export type ClockTime = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Before this hour the user's evening may still be going on, although its date has ended. */
export const LATE_NIGHT_END_HOUR = 4;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isIsoDate(text: string): boolean {
  return (
    ISO_DATE_PATTERN.test(text) &&
    isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, Number(text.slice(8)))
  );
}

export function toIsoDate(instant: Date | Timestamp): IsoDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function toClockTime(instant: Date | Timestamp): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

export function splitClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
