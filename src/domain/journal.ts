import { compareText } from './collections';
import type { IsoDate } from './dates';
import { type DayEntry, hasDayText } from './dayEntries';
import { buildJournalIndex, findEntries } from './journalIndex';
import { memoizeByIdentity } from './memoize';
import { listSpellings } from './search';

/** The stored entries of one month. Derived values are cached by the identity of this array. */
export type MonthEntries = readonly DayEntry[];

const listWrittenEntries = memoizeByIdentity((month: MonthEntries) =>
  month.filter(hasDayText).sort((first, second) => compareText(second.date, first.date)),
);

const getSearchIndex = memoizeByIdentity((month: MonthEntries) =>
  buildJournalIndex(listWrittenEntries(month)),
);

/** The entries with text in either field, newest first. `months` must be newest first. */
export function listJournalEntries(months: readonly MonthEntries[]): DayEntry[] {
  return months.flatMap(listWrittenEntries);
}

/** The journal entries that contain every term. A month is normalized on its first search only. */
export function searchJournal(
  months: readonly MonthEntries[],
  terms: readonly string[],
): DayEntry[] {
  const termSpellings = terms.map(listSpellings);
  const matches: DayEntry[] = [];
  for (const month of months) matches.push(...findEntries(getSearchIndex(month), termSpellings));
  return matches;
}

/** The latest journal entry from the month and day of `today` in an earlier year. */
export function findAnniversaryEntry(
  months: readonly MonthEntries[],
  today: IsoDate,
): DayEntry | undefined {
  const sameMonths = months.filter(([entry]) => entry?.date.slice(5, 7) === today.slice(5, 7));
  return listJournalEntries(sameMonths).find(
    ({ date }) => date < today && date.slice(5) === today.slice(5),
  );
}
