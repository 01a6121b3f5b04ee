import type { ListRenderItemInfo } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AnniversaryRow } from './AnniversaryRow';
import { JournalRow } from './JournalRow';
import { useJournalSearch } from './useJournalSearch';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { SearchResultList } from '../../components/SearchResultList';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusText } from '../../components/StatusText';
import { toIsoMonth } from '../../domain/dates';
import type { DayEntry } from '../../domain/dayEntries';
import type { MonthEntries } from '../../domain/journal';
import { splitSearchTerms } from '../../domain/search';
import { useFormatter } from '../../i18n/useFormatter';
import { colors } from '../../theme';

interface JournalListProps {
  months: readonly MonthEntries[];
  isHistoryLoaded: boolean;
  query: string;
  onClearQuery: () => void;
}

export const JournalList = memo(function JournalList({
  months,
  isHistoryLoaded,
  query,
  onClearQuery,
}: JournalListProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  const { entries, isComplete } = useJournalSearch(months, terms);
  const isLoading = !isHistoryLoaded || !isComplete;

  function renderEntry({ item, index }: ListRenderItemInfo<DayEntry>) {
    const isFirstOfMonth = !entries[index - 1]?.date.startsWith(toIsoMonth(item.date));
    return (
      <>
        {isFirstOfMonth && <SectionLabel text={formatDate(item.date, 'monthYear')} />}
        <JournalRow entry={item} terms={terms} />
      </>
    );
  }

  const resultCount = (
    <StatusText variant="label" color={colors.textSecondary} isCentered>
      {isLoading
        ? t('journal.searching')
        : t('journal.resultCount', {
            count: entries.length,
            formattedCount: formatNumber(entries.length),
          })}
    </StatusText>
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      message={t('journal.noResults')}
      action={{ label: t('journal.showAll'), onPress: onClearQuery }}
    />
  );
  const searchHeader = entries.length > 0 ? resultCount : null;

  return (
    <SearchResultList
      searchKey={query}
      data={entries}
      keyExtractor={({ date }) => date}
      renderItem={renderEntry}
      ListHeaderComponent={terms.length > 0 ? searchHeader : <AnniversaryRow months={months} />}
      ListEmptyComponent={isLoading ? null : noResults}
      ListFooterComponent={isLoading ? <LoadingState /> : null}
    />
  );
});
