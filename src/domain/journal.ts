import { compareText } from './collections';
import type { IsoDate } from './dates';
import { type DayEntry, hasDayText } from './dayEntries';
import { memoizeByIdentity } from './memoize';
import { createTermMatcher, normalizeForSearch } from './search';

/** The stored entries of one month. Derived values are cached by the identity of this array. */
export type MonthEntries = readonly DayEntry[];

const listWrittenEntries = memoizeByIdentity((month: MonthEntries) =>
  month.filter(hasDayText).sort((first, second) => compareText(second.date, first.date)),
);

/** A term never spans whitespace, so dropping repeated words loses no match. */
function removeRepeatedWords(text: string): string {
  return [...new Set(text.split(/[ \n]/))].join(' ');
}

/** `vocabulary` holds every word of the month, so that a month without a term costs one test. */
const getSearchIndex = memoizeByIdentity((month: MonthEntries) => {
  const documents = listWrittenEntries(month).map((entry) => ({
    entry,
    words: removeRepeatedWords(normalizeForSearch(`${entry.reflection} ${entry.dayNote}`)),
  }));
  const vocabulary = removeRepeatedWords(documents.map(({ words }) => words).join(' '));
  return { documents, vocabulary };
});

/** The entries with text in either field, newest first. `months` must be newest first. */
export function listJournalEntries(months: readonly MonthEntries[]): DayEntry[] {
  return months.flatMap(listWrittenEntries);
}

/** The journal entries that contain every term. A month is normalized on its first search only. */
export function searchJournal(
  months: readonly MonthEntries[],
  terms: readonly string[],
): DayEntry[] {
  const matchers = terms.map(createTermMatcher);
  const matches: DayEntry[] = [];
  for (const month of months) {
    const { documents, vocabulary } = getSearchIndex(month);
    let candidates = documents;
    for (const hasTerm of matchers) {
      candidates = hasTerm(vocabulary) ? candidates.filter(({ words }) => hasTerm(words)) : [];
    }
    for (const { entry } of candidates) matches.push(entry);
  }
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
