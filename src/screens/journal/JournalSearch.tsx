import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { JournalList } from './JournalList';
import { SearchField } from '../../components/SearchField';
import { useTextDraft } from '../../components/useTextDraft';
import type { MonthEntries } from '../../domain/journal';
import { sizes, spacing } from '../../theme';

interface JournalSearchProps {
  months: readonly MonthEntries[];
  isHistoryLoaded: boolean;
}

/** The search field and its results. */
export function JournalSearch(props: JournalSearchProps) {
  const { t } = useTranslation();
  const queryDraft = useTextDraft();
  const query = useDeferredValue(useStore(queryDraft));
  const clearQuery = useCallback(() => queryDraft.setState(''), [queryDraft]);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('journal.search')} draft={queryDraft} />
      </View>
      <JournalList {...props} query={query} onClearQuery={clearQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
