import type { AppContext } from './appContext';
import { type IsoDate, toIsoMonth } from '../domain/dates';
import { createDayEntry, type DayEntry } from '../domain/dayEntries';

type DayEntryChanges = Partial<
  Pick<DayEntry, 'readingDone' | 'reflection' | 'dayNote' | 'sessionId'>
>;

/** Creates the entry for `date` if it does not exist. */
export function updateDayEntry(
  app: AppContext,
  date: IsoDate,
  changes: DayEntryChanges,
): Promise<void> {
  const updatedAt = Date.now();
  return app.records.updateMonth('dayEntry', toIsoMonth(date), (entries) => {
    const entry = entries.find((stored) => stored.date === date) ?? createDayEntry(date, updatedAt);
    const otherEntries = entries.filter((stored) => stored !== entry);
    return [...otherEntries, { ...entry, ...changes, updatedAt }];
  });
}
