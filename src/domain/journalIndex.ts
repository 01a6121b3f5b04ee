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
  /** The distinct words, in one string that `indexOf` scans natively. */
  vocabulary: string;
  /** The days that use a word, at the offset in `vocabulary` of each of its characters. */
  daysByOffset: Int32Array;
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

  const vocabulary = [...daysByWord.keys()].join(WORD_SEPARATOR);
  const daysByOffset = new Int32Array(vocabulary.length);
  let wordStart = 0;
  for (const [word, days] of daysByWord) {
    daysByOffset.fill(days, wordStart, wordStart + word.length);
    wordStart += word.length + WORD_SEPARATOR.length;
  }

  const entryDays = entries.map(getDayMask);
  const allDays = entryDays.reduce((days, day) => days | day, 0);
  return { entries, entryDays, allDays, vocabulary, daysByOffset };
}

/** Those of `candidateDays` that have a word containing one of `spellings`. */
function filterDays(
  { vocabulary, daysByOffset }: JournalIndex,
  candidateDays: DayMask,
  spellings: readonly string[],
): DayMask {
  let matchingDays = 0;
  for (const spelling of spellings) {
    let offset = -1;
    while (matchingDays !== candidateDays) {
      offset = vocabulary.indexOf(spelling, offset + 1);
      if (offset < 0) break;
      matchingDays |= candidateDays & (daysByOffset[offset] ?? 0);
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
