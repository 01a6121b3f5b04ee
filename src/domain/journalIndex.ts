import type { DayEntry } from './dayEntries';
import { normalizeForSearch } from './search';

/** A set of days of one month: bit 0 is the 1st, and bit 30 the 31st. */
type DayMask = number;

const WORD_SEPARATOR = ' ';

/** An inverted index of one month's entries. A term never spans whitespace, so words suffice. */
export interface JournalIndex {
  entries: readonly DayEntry[];
  /** The day of each of `entries`. */
  entryDays: readonly DayMask[];
  allDays: DayMask;
  /** Each distinct word and a `WORD_SEPARATOR`, in one string that `indexOf` scans natively. */
  vocabulary: string;
  /** The days that use a word, by the offset in `vocabulary` at which the word ends. */
  daysByWordEnd: ReadonlyMap<number, DayMask>;
}

function getDayMask({ date }: DayEntry): DayMask {
  return 1 << (Number(date.slice(8)) - 1);
}

export function buildJournalIndex(entries: readonly DayEntry[]): JournalIndex {
  const daysByWord = new Map<string, DayMask>();
  for (const entry of entries) {
    const day = getDayMask(entry);
    for (const word of normalizeForSearch(`${entry.reflection} ${entry.dayNote}`).split(/[ \n]/)) {
      daysByWord.set(word, (daysByWord.get(word) ?? 0) | day);
    }
  }

  let vocabulary = '';
  const daysByWordEnd = new Map<number, DayMask>();
  for (const [word, days] of daysByWord) {
    daysByWordEnd.set(vocabulary.length + word.length, days);
    vocabulary += word + WORD_SEPARATOR;
  }

  const entryDays = entries.map(getDayMask);
  const allDays = entryDays.reduce((days, day) => days | day, 0);
  return { entries, entryDays, allDays, vocabulary, daysByWordEnd };
}

/** Those of `candidateDays` that have a word containing one of `spellings`. */
function filterDays(
  { vocabulary, daysByWordEnd }: JournalIndex,
  candidateDays: DayMask,
  spellings: readonly string[],
): DayMask {
  let matchingDays = 0;
  for (const spelling of spellings) {
    let wordEnd = -1;
    while (matchingDays !== candidateDays) {
      const matchStart = vocabulary.indexOf(spelling, wordEnd + 1);
      if (matchStart < 0) break;
      wordEnd = vocabulary.indexOf(WORD_SEPARATOR, matchStart);
      matchingDays |= candidateDays & (daysByWordEnd.get(wordEnd) ?? 0);
    }
  }
  return matchingDays;
}

/** The entries that contain every term, given the spellings of each. */
export function findEntries(
  index: JournalIndex,
  termSpellings: readonly (readonly string[])[],
): readonly DayEntry[] {
  const { entries, entryDays, allDays } = index;
  let days = allDays;
  for (const spellings of termSpellings) days = filterDays(index, days, spellings);
  if (days === 0) return [];
  if (days === allDays) return entries;
  return entries.filter((_entry, entryIndex) => days & (entryDays[entryIndex] ?? 0));
}
