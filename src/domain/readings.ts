import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './dates';
import type { Language } from './language';

export const READING_COUNT = 450;

export const CAUTION_TOPICS = ['fasting', 'cold', 'breath_hold', 'supplements', 'protein'] as const;

export const AUTHORS = ['marcus', 'epictetus', 'seneca', 'musonius', 'early_stoics'] as const;
export type Author = (typeof AUTHORS)[number];

const AUTHOR_BY_WORK: Partial<Record<string, Author>> = {
  meditations: 'marcus',
  enchiridion: 'epictetus',
  discourses: 'epictetus',
  letters: 'seneca',
  anger: 'seneca',
  firmness: 'seneca',
  'happy-life': 'seneca',
  providence: 'seneca',
  shortness: 'seneca',
  tranquillity: 'seneca',
  musonius: 'musonius',
  diogenes: 'early_stoics',
};

export interface Reading {
  id: number;
  lang: Language;
  title: string;
  /** Paragraphs separated by an empty line. */
  text: string;
  source: string;
  caution: string | null;
  /** `<work>:<locator>`, for example `meditations:5.1`. */
  citationKey: string;
  cautionTopic: (typeof CAUTION_TOPICS)[number] | null;
  reflectionPrompt: string;
}

export interface Bookmark {
  readingId: number;
}

export function getReadingId(date: IsoDate): number {
  return ((getDayOfYear(parseISO(date)) - 1) % READING_COUNT) + 1;
}

export function isReadingId(id: number): boolean {
  return Number.isInteger(id) && id >= 1 && id <= READING_COUNT;
}

export function getAuthor({ citationKey }: Reading): Author | undefined {
  return AUTHOR_BY_WORK[citationKey.slice(0, citationKey.indexOf(':'))];
}

export function splitParagraphs({ text }: Reading): string[] {
  return text.split('\n\n');
}

/** The first paragraph. It is shown without the caution, so it never holds cautioned advice. */
export function getExcerpt(reading: Reading): string {
  return splitParagraphs(reading)[0] ?? '';
}
