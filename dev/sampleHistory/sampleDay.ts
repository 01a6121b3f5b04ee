import { parseISO } from 'date-fns/parseISO';

import type { Random } from './random';
import type { ClockTime, IsoDate, Timestamp } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';

/** What the generators of one day's records share. */
export interface SampleDay {
  date: IsoDate;
  /** Days since the programme started. */
  elapsedDays: number;
  language: Language;
  isHeavy: boolean;
  random: Random;
}

export function toTimestamp(date: IsoDate, time: ClockTime): Timestamp {
  return parseISO(`${date}T${time}`).getTime();
}
