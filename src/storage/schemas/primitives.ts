import * as v from 'valibot';

import { isIsoDate } from '../../domain/dates';

/** The largest time value that a `Date` can hold. */
const MAX_TIMESTAMP = 8.64e15;

/** One check instead of a pipe of four, because loading a month runs it thousands of times. */
export function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER) {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
    `Expected an integer from ${min} to ${max}`,
  );
}

export function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.maxLength(maxLength));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const isoDateSchema = v.pipe(v.string(), v.check(isIsoDate));
export const clockTimeSchema = v.pipe(v.string(), v.isoTime());
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);
export const localizedSchema = v.object({ en: v.string(), de: v.string() });
