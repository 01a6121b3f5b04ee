import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import type { IsoDate } from '../../domain/dates';
import { isSamePlan, type SessionPlan } from '../../domain/sessions';
import { useDaySession } from '../../hooks/useDaySession';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';

interface ChosenPlanCardProps {
  date: IsoDate;
  onPreview: (plan: SessionPlan) => void;
}

/** Shown while the session of `date` differs from the programme. */
export function ChosenPlanCard({ date, onPreview }: ChosenPlanCardProps) {
  const { t } = useTranslation();
  const { formatPlanTitle, formatPlanSize } = useTrainingText();
  const { plan, scheduledPlan, status } = useDaySession(date);
  if (!plan || (scheduledPlan && isSamePlan(plan, scheduledPlan))) return null;

  return (
    <Card style={styles.card}>
      <Row
        label={t('body.chosenToday')}
        title={formatPlanTitle(plan)}
        subtitle={joinDetails(t(`session.statuses.${status}`), formatPlanSize(plan))}
        railColor={colors.train}
        onPress={() => router.navigate(`/session/${date}`)}
      />
      {scheduledPlan && (
        <TextButton
          icon={Undo2}
          label={t('body.backToProgramme')}
          onPress={() => onPreview(scheduledPlan)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingVertical: spacing.xs },
});
