import { useEffect, useMemo, useState } from 'react';

import type { DayEntry } from '../../domain/dayEntries';
import { listJournalEntries, type MonthEntries, searchJournal } from '../../domain/journal';

/** The number of months that one render may normalize. */
const MONTHS_PER_SLICE = 4;

interface JournalSearch {
  entries: DayEntry[];
  /** False while `entries` may still lack matches from some of `months`. */
  isComplete: boolean;
}

/**
 * The entries that match `terms`, or all entries without terms. The first search of a month
 * normalizes its text, so a long history joins the search in slices, newest first.
 */
export function useJournalSearch(
  months: readonly MonthEntries[],
  terms: readonly string[],
): JournalSearch {
  const [indexedMonths, setIndexedMonths] = useState<ReadonlySet<MonthEntries>>(new Set());

  const { entries, searchedMonths } = useMemo(() => {
    if (terms.length === 0) return { entries: listJournalEntries(months), searchedMonths: null };
    const deferredMonths = new Set(
      months
        .filter((month) => month.length > 0 && !indexedMonths.has(month))
        .slice(MONTHS_PER_SLICE),
    );
    const readyMonths = months.filter((month) => !deferredMonths.has(month));
    return { entries: searchJournal(readyMonths, terms), searchedMonths: readyMonths };
  }, [months, terms, indexedMonths]);

  useEffect(() => {
    if (!searchedMonths?.some((month) => !indexedMonths.has(month))) return;
    const timeout = setTimeout(() => setIndexedMonths(new Set(searchedMonths)));
    return () => clearTimeout(timeout);
  }, [searchedMonths, indexedMonths]);

  return { entries, isComplete: !searchedMonths || searchedMonths.length === months.length };
}
