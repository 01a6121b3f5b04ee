import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { JournalList } from './JournalList';
import { openReflection } from './openReflection';
import { WriteSheet } from './WriteSheet';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { hasDayText } from '../../domain/dayEntries';
import { useToday } from '../../hooks/useClock';
import { useFocusedRecords } from '../../hooks/useFocusedRecords';
import { selectIsHistoryLoaded, selectMonthlyLists } from '../../store/selectors';
import { colors, sizes, spacing } from '../../theme';

export function JournalScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const months = useFocusedRecords((state) => selectMonthlyLists(state, 'dayEntry'));
  const isHistoryLoaded = useFocusedRecords(selectIsHistoryLoaded);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const isEmpty = isHistoryLoaded && !months.some((month) => month.some(hasDayText));

  function chooseDate() {
    Keyboard.dismiss();
    setIsChoosingDate(true);
  }

  return (
    <Screen
      accent={colors.reflect}
      isScrollable={isEmpty}
      header={
        <Header
          eyebrow={t('common.tabs.journal')}
          title={t('journal.title')}
          action={{ icon: Plus, label: t('journal.writeForDate'), onPress: chooseDate }}
        />
      }
      sheet={isChoosingDate && <WriteSheet onClose={() => setIsChoosingDate(false)} />}
    >
      {isEmpty ? (
        <EmptyState
          icon={NotebookPen}
          message={t('journal.empty')}
          action={{ label: t('journal.writeToday'), onPress: () => openReflection(today) }}
        />
      ) : (
        <>
          <View style={styles.search}>
            <SearchField label={t('journal.search')} value={query} onChange={setQuery} />
          </View>
          <JournalList
            months={months}
            isHistoryLoaded={isHistoryLoaded}
            query={deferredQuery}
            onClearQuery={clearQuery}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
