import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';

/** More than two screens of the shortest rows. */
const FIRST_PAGE_LENGTH = 40;

interface ResultListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
}

/** FlashList lays out all of its data at once, so it gets the rest only if the user scrolls on. */
function ResultList<Item>({ data, ...listProps }: ResultListProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const firstPage = useMemo(() => data.slice(0, FIRST_PAGE_LENGTH), [data]);
  return (
    <FlashList
      data={isExpanded ? data : firstPage}
      onEndReached={() => setIsExpanded(true)}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

interface SearchResultListProps<Item> extends ResultListProps<Item> {
  /** Identifies the query and filters that produced `data`. */
  searchKey: string;
}

/**
 * Remounts for each search. The results then start at the top, and FlashList never measures a row
 * that has left its data, which throws.
 */
export function SearchResultList<Item>({ searchKey, ...listProps }: SearchResultListProps<Item>) {
  return <ResultList key={searchKey} {...listProps} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
