import type { IsoDate, Timestamp } from './dates';
import { getReadingId } from './readings';

export const MAX_REFLECTION_LENGTH = 10_000;

export interface DayEntry {
  date: IsoDate;
  readingId: number;
  readingDone: boolean;
  reflection: string;
  dayNote: string;
  sessionId: string | null;
  updatedAt: Timestamp;
}

export type DayText = Pick<DayEntry, 'reflection' | 'dayNote'>;

export function createDayEntry(date: IsoDate, updatedAt: Timestamp): DayEntry {
  return {
    date,
    readingId: getReadingId(date),
    readingDone: false,
    reflection: '',
    dayNote: '',
    sessionId: null,
    updatedAt,
  };
}

/** Whitespace alone counts as empty. */
export function hasText(text: string): boolean {
  return /\S/.test(text);
}

export function hasDayText({ reflection, dayNote }: DayText): boolean {
  return hasText(reflection) || hasText(dayNote);
}

export function isReflectionTooLong(text: string): boolean {
  return text.length > MAX_REFLECTION_LENGTH;
}

/** The first line that is not blank. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}
