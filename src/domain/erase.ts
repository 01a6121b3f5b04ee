import type { Localized } from './language';

export const ERASE_WORDS: Localized = { en: 'ERASE', de: 'LÖSCHEN' };

/** Accepts the word of either language. Keyboards may add spaces or decompose the umlaut. */
export function isEraseWord(text: string): boolean {
  return Object.values(ERASE_WORDS).includes(text.trim().normalize('NFC').toUpperCase());
}
