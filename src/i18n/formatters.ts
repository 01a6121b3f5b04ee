import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '../domain/dates';
import type { Language, Localized } from '../domain/language';

const DATE_PATTERNS = {
  weekday: { en: 'EEEE', de: 'EEEE' },
  weekdayShort: { en: 'EEE', de: 'EEEEEE' },
  weekdayInitial: { en: 'EEEEE', de: 'EEEEE' },
  dayMonth: { en: 'd MMMM', de: 'd. MMMM' },
  dayMonthShort: { en: 'd MMM', de: 'd. MMM' },
  dayMonthYear: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy' },
  dayMonthYearShort: { en: 'd MMM yyyy', de: 'd. MMM yyyy' },
  weekdayDayMonth: { en: 'EEEE d MMMM', de: 'EEEE, d. MMMM' },
  weekdayDayMonthShort: { en: 'EEE d MMM', de: 'EEEEEE, d. MMM' },
  full: { en: 'EEEE d MMMM yyyy', de: 'EEEE, d. MMMM yyyy' },
  month: { en: 'LLLL', de: 'LLLL' },
  monthYear: { en: 'MMMM yyyy', de: 'MMMM yyyy' },
} satisfies Record<string, Localized>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatter {
  language: Language;
  formatDate: (date: IsoDate, style: DateStyle) => string;
  /** With digit grouping and at most one decimal place. */
  formatNumber: (value: number) => string;
}

function createFormatter(language: Language, locale: typeof enGB): Formatter {
  const numberFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 1 });
  return {
    language,
    formatDate: (date, style) => format(parseISO(date), DATE_PATTERNS[style][language], { locale }),
    formatNumber: (value) => numberFormat.format(value),
  };
}

export const FORMATTERS: Localized<Formatter> = {
  en: createFormatter('en', enGB),
  de: createFormatter('de', de),
};

/** `m:ss`, for countdowns and timed sets. */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty parts of a metadata line. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of a screen-reader label. */
export function joinLabel(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
