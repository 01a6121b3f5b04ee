import { useMemo } from 'react';

import { listReadings } from '../../content/readings';
import { memoizeByIdentity } from '../../domain/memoize';
import type { Reading } from '../../domain/readings';
import { includesAllTerms, normalizeForSearch, splitSearchTerms } from '../../domain/search';
import { useFormatter } from '../../i18n/useFormatter';

const getSearchText = memoizeByIdentity(({ title, text, source }: Reading) =>
  normalizeForSearch(`${title}\n${text}\n${source}`),
);

/** The readings whose title, text or source contains every word of `query`. */
export function useReadingSearch(query: string): Reading[] {
  const { language } = useFormatter();
  const readings = useMemo(() => listReadings(language), [language]);
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return readings;
  return readings.filter((reading) => includesAllTerms(getSearchText(reading), terms));
}
