import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayTasks } from './DayTasks';
import { LateNightRows } from './LateNightRows';
import { ReadingCard } from './ReadingCard';
import { goBack, Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { type IsoDate, isSameYear, LATE_NIGHT_END_HOUR, shiftDate } from '../../domain/dates';
import type { Workout } from '../../domain/health';
import { useHour, useToday } from '../../hooks/useClock';
import { useLoadedDay } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';
import { HealthStrip } from '../devices/HealthStrip';
import { WorkoutSheet } from '../devices/WorkoutSheet';

interface DayScreenProps {
  date: IsoDate;
  /** For a day opened above another screen. A back arrow would sit on top of "Previous day". */
  hasCloseButton?: boolean;
  /** Shown above the reading. */
  notice?: ReactNode;
  onDateChange: (date: IsoDate) => void;
}

export function DayScreen({ date, hasCloseButton, notice, onDateChange }: DayScreenProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isLateNight = useHour() < LATE_NIGHT_END_HOUR;
  const isLoaded = useLoadedDay(date);
  const [shownWorkouts, setShownWorkouts] = useState<readonly Workout[] | null>(null);
  const isToday = date === today;

  const header = (
    <Header
      leadingAction={
        hasCloseButton ? { icon: X, label: t('common.close'), onPress: goBack } : undefined
      }
      eyebrow={joinDetails(
        isToday && t('common.today'),
        date === shiftDate(today, -1) && t('common.yesterday'),
        formatDate(date, 'weekday'),
        !isSameYear(date, today) && date.slice(0, 4),
      )}
      title={formatDate(date, 'dayMonth')}
      stepper={{
        previous: {
          label: t('today.previousDay'),
          onPress: () => onDateChange(shiftDate(date, -1)),
        },
        next: {
          label: t('today.nextDay'),
          onPress: () => onDateChange(shiftDate(date, 1)),
          isDisabled: isToday,
        },
      }}
    />
  );
  const footer = !isToday && (
    <TextButton
      icon={CornerUpRight}
      label={t('today.backToToday')}
      color={colors.primary}
      onPress={() => onDateChange(today)}
    />
  );
  const sheet = shownWorkouts && (
    <WorkoutSheet workouts={shownWorkouts} onClose={() => setShownWorkouts(null)} />
  );

  return (
    <Screen header={header} footer={footer} sheet={sheet}>
      {isLoaded ? (
        <View key={date} style={styles.day}>
          {notice}
          <ReadingCard date={date} />
          <View>
            <DayTasks date={date} />
            {isToday && isLateNight && <LateNightRows yesterday={shiftDate(today, -1)} />}
          </View>
          <HealthStrip date={date} onShowWorkouts={setShownWorkouts} />
        </View>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
});
