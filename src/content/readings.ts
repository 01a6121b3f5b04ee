import type { Language, Localized } from '../domain/language';
import type { Reading } from '../domain/readings';

const READINGS_PER_FILE = 30;

const FILE_LOADERS: Localized<(() => unknown)[]> = {
  en: [
    (): unknown => require('../../assets/content/readings/en/001-030.json'),
    (): unknown => require('../../assets/content/readings/en/031-060.json'),
    (): unknown => require('../../assets/content/readings/en/061-090.json'),
    (): unknown => require('../../assets/content/readings/en/091-120.json'),
    (): unknown => require('../../assets/content/readings/en/121-150.json'),
    (): unknown => require('../../assets/content/readings/en/151-180.json'),
    (): unknown => require('../../assets/content/readings/en/181-210.json'),
    (): unknown => require('../../assets/content/readings/en/211-240.json'),
    (): unknown => require('../../assets/content/readings/en/241-270.json'),
    (): unknown => require('../../assets/content/readings/en/271-300.json'),
    (): unknown => require('../../assets/content/readings/en/301-330.json'),
    (): unknown => require('../../assets/content/readings/en/331-360.json'),
    (): unknown => require('../../assets/content/readings/en/361-390.json'),
    (): unknown => require('../../assets/content/readings/en/391-420.json'),
    (): unknown => require('../../assets/content/readings/en/421-450.json'),
  ],
  de: [
    (): unknown => require('../../assets/content/readings/de/001-030.json'),
    (): unknown => require('../../assets/content/readings/de/031-060.json'),
    (): unknown => require('../../assets/content/readings/de/061-090.json'),
    (): unknown => require('../../assets/content/readings/de/091-120.json'),
    (): unknown => require('../../assets/content/readings/de/121-150.json'),
    (): unknown => require('../../assets/content/readings/de/151-180.json'),
    (): unknown => require('../../assets/content/readings/de/181-210.json'),
    (): unknown => require('../../assets/content/readings/de/211-240.json'),
    (): unknown => require('../../assets/content/readings/de/241-270.json'),
    (): unknown => require('../../assets/content/readings/de/271-300.json'),
    (): unknown => require('../../assets/content/readings/de/301-330.json'),
    (): unknown => require('../../assets/content/readings/de/331-360.json'),
    (): unknown => require('../../assets/content/readings/de/361-390.json'),
    (): unknown => require('../../assets/content/readings/de/391-420.json'),
    (): unknown => require('../../assets/content/readings/de/421-450.json'),
  ],
};

/** The files use straight apostrophes, because Hermes stores ASCII text at half the size. */
function typesetApostrophes(text: string): string {
  return text.replaceAll("'", '’');
}

function typesetReading(reading: Reading): Reading {
  return {
    ...reading,
    title: typesetApostrophes(reading.title),
    text: typesetApostrophes(reading.text),
    caution: reading.caution && typesetApostrophes(reading.caution),
    reflectionPrompt: typesetApostrophes(reading.reflectionPrompt),
  };
}

/** Loads only the file that holds `id`. */
export function getReading(language: Language, id: number): Reading {
  const loadFile = FILE_LOADERS[language][Math.floor((id - 1) / READINGS_PER_FILE)];
  const reading = (loadFile?.() as Reading[] | undefined)?.find((candidate) => candidate.id === id);
  if (!reading) throw new RangeError(`No reading has id ${id} in language "${language}"`);
  return typesetReading(reading);
}

const readingsByLanguage: Partial<Localized<Reading[]>> = {};

/** Every call returns the same objects, so values derived from them can be cached by identity. */
export function listReadings(language: Language): Reading[] {
  return (readingsByLanguage[language] ??= FILE_LOADERS[language]
    .flatMap((loadFile) => loadFile() as Reading[])
    .map(typesetReading));
}
