import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadingRow } from './ReadingRow';
import { useReadingSearch } from './useReadingSearch';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchResultList } from '../../components/SearchResultList';
import { type Author, AUTHORS, getAuthor } from '../../domain/readings';
import { useRecords } from '../../hooks/useRecords';
import { sizes, spacing } from '../../theme';

interface Filter {
  query: string;
  author: Author | null;
  isBookmarksOnly: boolean;
}

const NO_FILTER: Filter = { query: '', author: null, isBookmarksOnly: false };

export function AllReadingsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const bookmarkedIds = useRecords(({ undated }) =>
    undated.bookmark.map(({ readingId }) => readingId),
  );
  const readings = useReadingSearch(filter.query).filter(
    (reading) =>
      (!filter.author || getAuthor(reading) === filter.author) &&
      (!filter.isBookmarksOnly || bookmarkedIds.includes(reading.id)),
  );
  const hasNoBookmarks = filter.isBookmarksOnly && bookmarkedIds.length === 0;

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          hasBackButton
          eyebrow={t('readings.count', { count: readings.length })}
          title={t('readings.all')}
        />
      }
    >
      <View style={styles.filters}>
        <SearchField
          label={t('readings.search')}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
        />
        <ChipScroller>
          <Chip
            role="checkbox"
            icon={Bookmark}
            label={t('readings.bookmarks')}
            isSelected={filter.isBookmarksOnly}
            onPress={() => setFilter({ ...filter, isBookmarksOnly: !filter.isBookmarksOnly })}
          />
          {AUTHORS.map((author) => (
            <Chip
              key={author}
              role="checkbox"
              label={t(`readings.authors.${author}`)}
              isSelected={author === filter.author}
              onPress={() =>
                setFilter({ ...filter, author: author === filter.author ? null : author })
              }
            />
          ))}
        </ChipScroller>
      </View>
      <SearchResultList
        searchKey={JSON.stringify(filter)}
        data={readings}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <ReadingRow reading={item} isBookmarked={bookmarkedIds.includes(item.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={hasNoBookmarks ? Bookmark : SearchX}
            message={t(hasNoBookmarks ? 'readings.noBookmarks' : 'readings.noResults')}
            action={{ label: t('readings.showAll'), onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
