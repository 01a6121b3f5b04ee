/**
 * Folds text for search: letter case, diacritics, ß and typographic apostrophes are ignored, and
 * "ü", "ue" and "u" are equal (likewise "ä" and "ö").
 */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/’/g, "'")
    .replace(/([aou])e+/g, '$1');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeForSearch(query).split(/\s+/).filter(Boolean);
}

/** `normalizedText` must come from `normalizeForSearch`, and `terms` from `splitSearchTerms`. */
export function includesAllTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
