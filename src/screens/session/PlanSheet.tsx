import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhaseText } from './usePhaseText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { StatusText } from '../../components/StatusText';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { getRotation } from '../../content/programme';
import type { IsoDate } from '../../domain/dates';
import { isSamePlan, type SessionPlan } from '../../domain/sessions';
import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useDaySession } from '../../hooks/useDaySession';
import { useExerciseLookup } from '../../hooks/useExercises';
import { useSave } from '../../hooks/useSave';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { choosePlan } from '../../store/sessions';
import { colors, spacing } from '../../theme';

function PlanPreview({ plan, onSelect }: { plan: SessionPlan; onSelect: (id: string) => void }) {
  const { language } = useFormatter();
  const { formatPlanSize, formatTarget } = useTrainingText();
  const getExercise = useExerciseLookup();
  const phaseText = usePhaseText(plan.level, plan.dayIndex);
  const rotation = plan.rotationId === null ? undefined : getRotation(plan.rotationId);
  return (
    <View>
      <Text variant="label" color={colors.train}>
        {formatPlanSize(plan)}
      </Text>
      <Text color={colors.textSecondary} style={styles.description}>
        {rotation?.description[language] ?? phaseText}
      </Text>
      {plan.items.map((target) => (
        <Row
          key={target.exerciseId}
          title={getExercise(target.exerciseId).name[language]}
          subtitle={joinDetails(formatTarget(target), target.loadHint?.[language])}
          onPress={() => onSelect(target.exerciseId)}
        />
      ))}
    </View>
  );
}

interface PlanSheetProps {
  /** The date whose session `plan` would become. */
  date: IsoDate;
  plan: SessionPlan;
  /** Called after the sheet has closed, once `plan` is the session of `date`. */
  onChosen?: () => void;
  onClose: () => void;
}

/** Previews a programme day or a rotation, and asks before it replaces a started session. */
export function PlanSheet({ date, plan, onChosen, onClose }: PlanSheetProps) {
  const { t } = useTranslation();
  const { formatPlanTitle } = useTrainingText();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const isToday = date === useToday();
  // Captured on opening, so that the text does not change while the sheet slides out.
  const [session] = useState(useDaySession(date));
  const [isConfirming, setIsConfirming] = useState(false);

  const setCount = session.setLogs.length;
  const isCurrentPlan = session.plan !== null && isSamePlan(session.plan, plan);
  const finishChoice = () => sheet.closeThen(() => onChosen?.());
  const storeChoice = () => save.run(() => choosePlan(app, date, plan), finishChoice);

  function requestChoice() {
    if (isCurrentPlan) finishChoice();
    else if (setCount > 0 || session.status === 'completed') setIsConfirming(true);
    else storeChoice();
  }

  function getActionLabel(): string {
    if (isCurrentPlan) return t('body.openSession');
    if (!isToday) return t('body.useThatDay');
    return t(plan.source === 'rotation' ? 'body.useToday' : 'body.doToday');
  }

  const footer = (
    <>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      {isConfirming ? (
        <ButtonRow>
          <Button variant="quiet" label={t('common.cancel')} onPress={sheet.close} />
          <Button label={t('body.replace')} onPress={storeChoice} />
        </ButtonRow>
      ) : (
        <Button label={getActionLabel()} onPress={requestChoice} />
      )}
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={isConfirming ? t('body.replaceTitle') : formatPlanTitle(plan)}
      footer={footer}
    >
      {isConfirming ? (
        <StatusText color={colors.textSecondary}>
          {[
            session.status === 'completed' && t('body.replaceFinished'),
            setCount > 0 && t('body.replaceWithSets', { count: setCount }),
          ]
            .filter(Boolean)
            .join(' ')}
        </StatusText>
      ) : (
        <PlanPreview
          plan={plan}
          onSelect={(id) => sheet.closeThen(() => router.navigate(`/exercises/${id}`))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: { paddingVertical: spacing.xs },
});
