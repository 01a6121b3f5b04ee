import { useDayRecords, useRecords } from './useRecords';
import { getReading } from '../content/readings';
import type { IsoDate } from '../domain/dates';
import type { DayEntry } from '../domain/dayEntries';
import { getReadingId, type Reading } from '../domain/readings';
import { useFormatter } from '../i18n/useFormatter';
import { selectDayRecords } from '../store/selectors';

export function useDayEntry(date: IsoDate): DayEntry | undefined {
  return useDayRecords('dayEntry', date)[0];
}

export function useDayReading(date: IsoDate): Reading {
  return getReading(useFormatter().language, getReadingId(date));
}

export function useIsReadingDone(date: IsoDate): boolean {
  return useRecords((state) => selectDayRecords(state, 'dayEntry', date)[0]?.readingDone ?? false);
}
