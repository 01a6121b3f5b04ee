import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PracticeCatalog } from './PracticeCatalog';
import { PracticeLogList } from './PracticeLogList';
import { StartSheet } from './StartSheet';
import { SuggestionCard } from './SuggestionCard';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import type { Practice } from '../../domain/practices';
import { useToday } from '../../hooks/useClock';
import { useSuggestedPractice } from '../../hooks/usePractices';
import { useDayRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';

function getFirstSentence(text: string): string {
  return text.replace(/\. .*/, '.');
}

export function MindScreen() {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const today = useToday();
  const suggestion = useSuggestedPractice(today);
  const logs = useDayRecords('practiceLog', today);
  const [selectedPractice, setSelectedPractice] = useState<Practice | null>(null);

  function renderRow(practice: Practice) {
    return (
      <Row
        label={joinDetails(practice.pattern[language], practice.caution && t('common.caution'))}
        title={practice.name[language]}
        subtitle={getFirstSentence(practice.guidance[language])}
        railColor={practice.caution ? colors.warning : colors.sit}
        onPress={() => setSelectedPractice(practice)}
      />
    );
  }

  return (
    <Screen
      accent={colors.sit}
      header={
        <Header
          eyebrow={t('common.tabs.mind')}
          title={t('practices.title')}
          action={{
            icon: Plus,
            label: t('practices.addLog'),
            onPress: () => router.navigate(`/practices/${today}`),
          }}
        />
      }
      sheet={
        selectedPractice && (
          <StartSheet practice={selectedPractice} onClose={() => setSelectedPractice(null)} />
        )
      }
    >
      <View style={styles.today}>
        <SuggestionCard practice={suggestion} />
        {logs.length > 0 && <SectionLabel text={t('practices.loggedToday')} />}
        <PracticeLogList logs={logs} />
      </View>
      <PracticeCatalog initialType="breath" renderRow={renderRow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  today: { paddingBottom: spacing.md },
});
