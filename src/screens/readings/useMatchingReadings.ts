import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { TextDraft } from '../../components/useTextDraft';
import { listReadings } from '../../content/readings';
import { memoizeByIdentity } from '../../domain/memoize';
import { type Author, getAuthor, type Reading } from '../../domain/readings';
import { includesAllTerms, normalizeForSearch, splitSearchTerms } from '../../domain/search';
import { useRecords } from '../../hooks/useRecords';
import { useFormatter } from '../../i18n/useFormatter';

export interface ReadingFilter {
  queryDraft: TextDraft;
  author: Author | null;
  isBookmarksOnly: boolean;
}

const getSearchText = memoizeByIdentity(({ title, text, source }: Reading) =>
  normalizeForSearch(`${title}\n${text}\n${source}`),
);

/** The readings that pass the filter and whose title, text or source has every word of the query. */
export function useMatchingReadings({ queryDraft, author, isBookmarksOnly }: ReadingFilter) {
  const { language } = useFormatter();
  const query = useStore(queryDraft);
  const bookmarkedIds = useRecords(({ undated }) =>
    undated.bookmark.map(({ readingId }) => readingId),
  );
  const readings = useMemo(() => {
    const terms = splitSearchTerms(query);
    return listReadings(language).filter(
      (reading) =>
        (!author || getAuthor(reading) === author) &&
        (!isBookmarksOnly || bookmarkedIds.includes(reading.id)) &&
        (terms.length === 0 || includesAllTerms(getSearchText(reading), terms)),
    );
  }, [language, query, author, isBookmarksOnly, bookmarkedIds]);
  return { readings, query, bookmarkedIds };
}
