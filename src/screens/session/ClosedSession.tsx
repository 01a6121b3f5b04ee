import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionHeader } from './SessionHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/Header';
import { SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { IsoDate } from '../../domain/dates';
import { type SessionPlan, sumVolumeKg } from '../../domain/sessions';
import { useApp } from '../../hooks/useApp';
import { useDaySession } from '../../hooks/useDaySession';
import { useExerciseLookup } from '../../hooks/useExercises';
import { useSave } from '../../hooks/useSave';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails, joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { reopenSession } from '../../store/sessions';
import { colors, spacing } from '../../theme';

function Total({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={joinLabel(label, value)} style={styles.total}>
      <Text variant="heading">{value}</Text>
      <Text variant="label" color={colors.textTertiary}>
        {label}
      </Text>
    </View>
  );
}

interface ClosedSessionProps {
  date: IsoDate;
  plan: SessionPlan;
  status: 'completed' | 'skipped';
}

export function ClosedSession({ date, plan, status }: ClosedSessionProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { formatSet, formatMetric } = useTrainingText();
  const app = useApp();
  const save = useSave();
  const getExercise = useExerciseLookup();
  const { items, setLogs } = useDaySession(date);
  const loggedItems = items.filter((item) => item.setLogs.length > 0);
  const volumeKg = sumVolumeKg(setLogs);

  return (
    <Screen
      accent={colors.train}
      header={<SessionHeader date={date} plan={plan} status={status} />}
      footer={<Button label={t('common.close')} onPress={goBack} />}
    >
      {setLogs.length === 0 ? (
        <EmptyState icon={Dumbbell} message={t(`session.summary.${status}`)} />
      ) : (
        <Card style={styles.totals}>
          <Total
            label={t('session.summary.exercises', { count: loggedItems.length })}
            value={String(loggedItems.length)}
          />
          <Total
            label={t('session.summary.sets', { count: setLogs.length })}
            value={String(setLogs.length)}
          />
          {volumeKg > 0 && (
            <Total label={t('session.summary.volume')} value={formatMetric(volumeKg, 'loadKg')} />
          )}
        </Card>
      )}
      {loggedItems.map((item) => (
        <Row
          key={item.target.exerciseId}
          railColor={colors.train}
          title={getExercise(item.target.exerciseId).name[language]}
          subtitle={joinDetails(...item.setLogs.map(formatSet))}
          onPress={() => router.navigate(`/exercises/${item.target.exerciseId}`)}
        />
      ))}
      {/* Outside the footer, where a double tap on Skip would press it. */}
      <View style={styles.reopen}>
        {save.hasFailed && <SaveError onRetry={save.retry} />}
        <TextButton
          icon={Undo2}
          label={t('session.reopen')}
          onPress={() => save.run(() => reopenSession(app, date))}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.sm },
  total: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  reopen: { paddingTop: spacing.sm },
});
