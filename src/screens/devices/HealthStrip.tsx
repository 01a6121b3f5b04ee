import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HealthFigure } from './HealthFigure';
import { useDayHeartSample } from './useRing';
import { type IsoDate, toClockTime } from '../../domain/dates';
import { EMPTY_ACTIVITY, toWorkoutType, type Workout } from '../../domain/health';
import { useApp } from '../../hooks/useApp';
import { useIsForeground } from '../../hooks/useClock';
import { useDayRecords, useSettings } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { refreshHealthDay } from '../../store/health';
import { spacing } from '../../theme';

interface HealthStripProps {
  date: IsoDate;
  onShowWorkouts: (workouts: readonly Workout[]) => void;
}

/** Shows the cached figures of `date` while it reads them again. Hidden without a linked source. */
export function HealthStrip({ date, onShowWorkouts }: HealthStripProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const app = useApp();
  const isForeground = useIsForeground();
  const { healthLinked, ringDeviceId } = useSettings();
  const [cachedDay] = useDayRecords('healthDaily', date);
  const heartSample = useDayHeartSample(date);

  useEffect(() => {
    if (healthLinked && isForeground) void refreshHealthDay(app, date);
  }, [app, date, healthLinked, isForeground]);

  if (!healthLinked && !ringDeviceId) return null;
  const { steps, activeKcal, workouts } = healthLinked && cachedDay ? cachedDay : EMPTY_ACTIVITY;
  const workoutMinutes = workouts.reduce((sum, { minutes }) => sum + minutes, 0);
  const hasWorkouts = workouts.length > 0;

  function getWorkoutLabel(): string {
    const [firstWorkout] = workouts;
    if (!firstWorkout) return t('devices.strip.workouts');
    if (workouts.length > 1) return t('devices.strip.workoutCount', { count: workouts.length });
    return t(`devices.workouts.${toWorkoutType(firstWorkout.type)}`);
  }

  return (
    <View style={[styles.row, styles.strip]}>
      <View style={[styles.row, styles.pair]}>
        <HealthFigure
          icon={Footprints}
          value={steps === null ? null : formatNumber(steps)}
          label={t('devices.strip.steps')}
        />
        <HealthFigure
          icon={Flame}
          value={activeKcal === null ? null : formatNumber(activeKcal)}
          label={t('devices.strip.activeKcal')}
        />
      </View>
      <View style={[styles.row, styles.pair]}>
        <HealthFigure
          icon={Activity}
          value={hasWorkouts ? t('common.minutes', { count: workoutMinutes }) : null}
          label={getWorkoutLabel()}
          onPress={hasWorkouts ? () => onShowWorkouts(workouts) : undefined}
        />
        <HealthFigure
          icon={HeartPulse}
          value={heartSample && formatNumber(heartSample.bpm)}
          label={joinDetails(t('devices.strip.bpm'), heartSample && toClockTime(heartSample.at))}
          onPress={ringDeviceId ? () => router.navigate('/ring') : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the four figures into two pairs.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, maxWidth: '100%' },
  // Extends into the screen's padding, so that the whole day fits without scrolling.
  strip: { marginHorizontal: -spacing.sm, marginBottom: -spacing.md, paddingTop: spacing.xs },
});
