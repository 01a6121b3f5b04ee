import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { JournalSearch } from './JournalSearch';
import { openReflection } from './openReflection';
import { WriteSheet } from './WriteSheet';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { hasDayText } from '../../domain/dayEntries';
import { useToday } from '../../hooks/useClock';
import { useFocusedRecords } from '../../hooks/useFocusedRecords';
import { selectIsHistoryLoaded, selectMonthlyLists } from '../../store/selectors';
import { colors } from '../../theme';

export function JournalScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const months = useFocusedRecords((state) => selectMonthlyLists(state, 'dayEntry'));
  const isHistoryLoaded = useFocusedRecords(selectIsHistoryLoaded);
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
        <JournalSearch months={months} isHistoryLoaded={isHistoryLoaded} />
      )}
    </Screen>
  );
}
