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
import { Text } from '../../components/Text';
import { type IsoDate, toClockTime } from '../../domain/dates';
import { EMPTY_ACTIVITY, toWorkoutType, type Workout } from '../../domain/health';
import { useApp } from '../../hooks/useApp';
import { useIsForeground } from '../../hooks/useClock';
import { useDayRecords, useSettings } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { refreshHealthDay } from '../../store/health';
import { colors, spacing } from '../../theme';

/** Shows the cached figures of `date` while it reads them again. Hidden without a linked source. */
export function HealthStrip({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const app = useApp();
  const isForeground = useIsForeground();
  const { healthLinked, ringDeviceId } = useSettings();
  const [cachedDay] = useDayRecords('healthDaily', date);
  const heartSample = useDayHeartSample(date);
  // A backup from an iPhone can be restored on Android with the link on.
  const isLinked = healthLinked && app.services.healthSource !== null;

  useEffect(() => {
    if (isLinked && isForeground) void refreshHealthDay(app, date);
  }, [app, date, isLinked, isForeground]);

  if (!isLinked && !ringDeviceId) return null;
  const { steps, activeKcal, workouts } = isLinked && cachedDay ? cachedDay : EMPTY_ACTIVITY;

  function describeWorkout({ type, minutes }: Workout): string {
    const name = t(`devices.workouts.${toWorkoutType(type)}`);
    // Non-breaking spaces keep each workout on one line.
    return `${name} ${t('common.minutes', { count: minutes })}`.replaceAll(' ', '\u00a0');
  }

  return (
    <View style={styles.strip}>
      <View style={styles.figures}>
        <View style={styles.pair}>
          <HealthFigure icon={Footprints} value={steps} label={t('devices.strip.steps')} />
          <HealthFigure icon={Flame} value={activeKcal} label={t('devices.strip.activeKcal')} />
        </View>
        <View style={styles.pair}>
          <HealthFigure
            icon={Activity}
            value={workouts.length > 0 ? workouts.length : null}
            label={t('devices.strip.workouts')}
          />
          <HealthFigure
            icon={HeartPulse}
            value={heartSample?.bpm ?? null}
            label={joinDetails(t('devices.strip.bpm'), heartSample && toClockTime(heartSample.at))}
            onPress={ringDeviceId ? () => router.navigate('/ring') : undefined}
          />
        </View>
      </View>
      {workouts.length > 0 && (
        <Text variant="label" color={colors.textSecondary} isCentered>
          {joinDetails(...workouts.map(describeWorkout))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  // Large text wraps the four figures into two pairs.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
