import { useMemo } from 'react';

import { listReadings } from '../../content/readings';
import type { Reading } from '../../domain/readings';
import { includesAllTerms, normalizeForSearch, splitSearchTerms } from '../../domain/search';
import { useFormatter } from '../../i18n/useFormatter';

/** The readings whose title, text or source contains every word of `query`. */
export function useReadingSearch(query: string): Reading[] {
  const { language } = useFormatter();
  const readings = useMemo(() => listReadings(language), [language]);
  const searchTexts = useMemo(
    () =>
      readings.map(({ title, text, source }) => normalizeForSearch(`${title}\n${text}\n${source}`)),
    [readings],
  );
  const terms = splitSearchTerms(query);
  return readings.filter((_reading, index) => includesAllTerms(searchTexts[index] ?? '', terms));
}
