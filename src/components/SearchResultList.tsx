import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** Identifies the query and filters that produced `data`. */
  searchKey: string;
}

/**
 * Remounts for each search. The results then start at the top, and FlashList never measures a row
 * that has left its data, which throws.
 */
export function SearchResultList<Item>({ searchKey, ...listProps }: SearchResultListProps<Item>) {
  return (
    <FlashList
      key={searchKey}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
