/** Offsets in UTF-16 code units; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A code point with the combining marks, variation selectors and skin tones that follow it. */
const CHARACTER_PATTERN = /[\s\S](?:[\u0300-\u036f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}])*/gu;
const DIAERESIS = '\u0308';

/** Removes letter case and every diacritic except the diaeresis of ä, ö and ü. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/([aou]\u0308)|[\u0300-\u036f]/g, '$1')
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ')
    .replaceAll('’', "'");
}

/** What follows the base vowel when an umlaut is typed without its key: "ü" is "ue" or "u". */
const UMLAUT_SUFFIXES = ['e', ''];

/** Both spellings are kept, because reducing "ue" to "u" would hide "ell" in "aktuell". */
export function listSpellings(foldedText: string): string[] {
  if (!foldedText.includes(DIAERESIS)) return [foldedText];
  return UMLAUT_SUFFIXES.map((suffix) => foldedText.replaceAll(DIAERESIS, suffix));
}

/** The searchable form of `text`: blind to letter case, diacritics, ß and apostrophe style. */
export function normalizeForSearch(text: string): string {
  return listSpellings(foldText(text)).join('\n');
}

export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Tests many normalized texts for one term, whose spellings are derived once. */
export function createTermMatcher(term: string): (normalizedText: string) => boolean {
  const [spelling = term, alternativeSpelling] = listSpellings(term);
  return (normalizedText) =>
    normalizedText.includes(spelling) ||
    (alternativeSpelling !== undefined && normalizedText.includes(alternativeSpelling));
}

/** `normalizedText` must come from `normalizeForSearch`, and `terms` from `splitSearchTerms`. */
export function includesAllTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => createTermMatcher(term)(normalizedText));
}

/** Maps `range` of the folded `word` back to whole characters of `word`. */
function toOriginalRange(word: string, umlautSuffix: string, range: TextRange): TextRange {
  const originalRange = { start: 0, end: 0 };
  let foldedOffset = 0;
  for (const { 0: character, index } of word.matchAll(CHARACTER_PATTERN)) {
    if (foldedOffset >= range.end) break;
    if (foldedOffset <= range.start) originalRange.start = index;
    originalRange.end = index + character.length;
    foldedOffset += foldText(character).replaceAll(DIAERESIS, umlautSuffix).length;
  }
  return originalRange;
}

function findRangeInWord(word: string, spellings: readonly string[]): TextRange | null {
  const foldedWord = foldText(word);
  for (const umlautSuffix of UMLAUT_SUFFIXES) {
    const wordSpelling = foldedWord.replaceAll(DIAERESIS, umlautSuffix);
    for (const spelling of spellings) {
      const start = wordSpelling.indexOf(spelling);
      if (start < 0) continue;
      return toOriginalRange(word, umlautSuffix, { start, end: start + spelling.length });
    }
  }
  return null;
}

/** The ranges of the original `text` that match any of `terms`, in order, at most one a word. */
export function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  const spellings = terms.flatMap(listSpellings);
  return [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
    const range = findRangeInWord(word, spellings);
    return range ? { start: index + range.start, end: index + range.end } : [];
  });
}
