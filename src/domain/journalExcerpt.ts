import { type DayText, getFirstLine } from './dayEntries';
import { findMatchRanges } from './search';

/** Little enough that the match stays on the two lines of a narrow row. */
const MAX_LEADING_LENGTH = 16;
/** More than a row can show. */
const MAX_TRAILING_LENGTH = 160;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Spares text layout and screen readers a line of up to 10,000 characters. */
function truncateText(text: string): string {
  if (text.length <= MAX_TRAILING_LENGTH) return text;
  // The cut can fall inside a surrogate pair, whose first half is then dropped too.
  return `${text.slice(0, MAX_TRAILING_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The first word boundary in the context before `matchStart`, or else `matchStart` itself. */
function findExcerptStart(line: string, matchStart: number): number {
  if (matchStart <= MAX_LEADING_LENGTH) return 0;
  const contextStart = matchStart - MAX_LEADING_LENGTH;
  const spaceIndex = line.slice(contextStart, matchStart).search(/\s/);
  return spaceIndex < 0 ? matchStart : contextStart + spaceIndex + 1;
}

/** Empty when no term occurs in `line`. */
function splitAtMatches(line: string, terms: readonly string[]): ExcerptSegment[] {
  const ranges = findMatchRanges(line, terms);
  const [firstRange] = ranges;
  if (!firstRange) return [];

  let offset = findExcerptStart(line, firstRange.start);
  const segments: ExcerptSegment[] = offset > 0 ? [{ text: '…', isMatch: false }] : [];
  for (const { start, end } of ranges) {
    if (start > firstRange.end + MAX_TRAILING_LENGTH) break;
    segments.push(
      { text: line.slice(offset, start), isMatch: false },
      { text: line.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  return [...segments, { text: truncateText(line.slice(offset)), isMatch: false }];
}

/** The first line that contains one of `terms`, or else the first line of the entry. */
export function getJournalExcerpt(
  { reflection, dayNote }: DayText,
  terms: readonly string[],
): ExcerptSegment[] {
  const text = `${reflection}\n${dayNote}`;
  for (const line of terms.length > 0 ? text.split('\n') : []) {
    const segments = splitAtMatches(line.trim(), terms);
    if (segments.length > 0) return segments;
  }
  return [{ text: truncateText(getFirstLine(text)), isMatch: false }];
}
