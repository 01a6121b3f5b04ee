import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { IsoDate } from '../../domain/dates';
import { isSamePlan, type SessionPlan } from '../../domain/sessions';
import { useToday } from '../../hooks/useClock';
import { useDaySession } from '../../hooks/useDaySession';
import { useLoadedDay } from '../../hooks/useRecords';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails, joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, createGlow, radii, spacing } from '../../theme';

interface ProgrammeNodeProps {
  date: IsoDate;
  isFirst: boolean;
  isLast: boolean;
  onPreview: (plan: SessionPlan) => void;
}

/** The programme day of `date`. A day that was trained opens its session instead of a preview. */
export function ProgrammeNode({ date, isFirst, isLast, onPreview }: ProgrammeNodeProps) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatter();
  const { formatPlanSize, formatPlanTitle } = useTrainingText();
  const isToday = date === useToday();
  useLoadedDay(date);
  const { plan, scheduledPlan, status } = useDaySession(date);
  if (!plan || !scheduledPlan) return null;

  // The level is left out, because a day trained at an earlier level was not missed.
  const isScheduledDay = isSamePlan({ ...plan, level: scheduledPlan.level }, scheduledPlan);
  const isTrained = isScheduledDay && (status === 'completed' || status === 'in_progress');
  const isDone = status === 'completed';
  const shownPlan = isTrained ? plan : scheduledPlan;
  const details = joinDetails(
    isToday ? t('common.today') : formatDate(date, 'weekdayDayMonthShort'),
    isScheduledDay && status !== 'planned'
      ? t(`session.statuses.${status}`)
      : formatPlanSize(scheduledPlan),
  );
  const substituteText =
    isDone && !isScheduledDay && t('body.finishedInstead', { title: formatPlanTitle(plan) });

  return (
    <Touchable
      aria-label={joinLabel(formatPlanTitle(shownPlan), details, substituteText)}
      onPress={() => (isTrained ? router.navigate(`/session/${date}`) : onPreview(scheduledPlan))}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        <View style={[styles.node, isToday && styles.todayNode, isDone && styles.doneNode]}>
          {isDone ? (
            <Icon icon={Check} size={20} color={colors.textOnAccent} />
          ) : (
            <Text
              variant="control"
              color={isToday ? colors.train : colors.textSecondary}
              maxFontSizeMultiplier={1.2}
            >
              {scheduledPlan.dayIndex}
            </Text>
          )}
        </View>
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <View style={styles.text}>
        <Text variant="subheading" maxFontSizeMultiplier={1.6}>
          {shownPlan.name[language]}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {details}
        </Text>
        {substituteText && (
          <Text variant="caption" color={colors.train}>
            {substituteText}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, flexDirection: 'row', alignItems: 'center', gap: 14 },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 1, backgroundColor: colors.controlStroke },
  hiddenLine: { opacity: 0 },
  node: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textTertiary,
    backgroundColor: colors.sheetBackground,
  },
  todayNode: { borderColor: colors.train, boxShadow: createGlow(colors.train) },
  doneNode: { borderColor: colors.train, backgroundColor: colors.train },
  text: { flex: 1, gap: 1, paddingVertical: spacing.sm },
});
