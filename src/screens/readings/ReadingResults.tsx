import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ReadingRow } from './ReadingRow';
import { type ReadingFilter, useMatchingReadings } from './useMatchingReadings';
import { EmptyState } from '../../components/EmptyState';
import { SearchResultList } from '../../components/SearchResultList';

interface ReadingResultsProps {
  filter: ReadingFilter;
  onClearFilter: () => void;
}

export function ReadingResults({ filter, onClearFilter }: ReadingResultsProps) {
  const { t } = useTranslation();
  const { readings, query, bookmarkedIds } = useMatchingReadings(filter);
  const hasNoBookmarks = filter.isBookmarksOnly && bookmarkedIds.length === 0;
  return (
    <SearchResultList
      searchKey={JSON.stringify([query, filter.author, filter.isBookmarksOnly])}
      data={readings}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <ReadingRow reading={item} isBookmarked={bookmarkedIds.includes(item.id)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={hasNoBookmarks ? Bookmark : SearchX}
          message={t(hasNoBookmarks ? 'readings.noBookmarks' : 'readings.noResults')}
          action={{ label: t('readings.showAll'), onPress: onClearFilter }}
        />
      }
    />
  );
}
