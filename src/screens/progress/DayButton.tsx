import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_COLUMN_WIDTH } from './layout';
import { Touchable } from '../../components/Touchable';
import type { IsoDate } from '../../domain/dates';
import type { DayProgress } from '../../domain/progress';
import { TASKS } from '../../domain/tasks';
import { useToday } from '../../hooks/useClock';
import { joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';

/** The props of the week grid and the month grid. */
export interface DayGridProps {
  days: readonly DayProgress[];
  selectedDate: IsoDate | null;
  onSelect: (date: IsoDate) => void;
}

interface DayButtonProps {
  day: DayProgress;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A day of either grid, named by its date and the state of each task. A future day is inert. */
export function DayButton({ day, isSelected, onSelect, style, children }: DayButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { date, doneTasks } = day;
  const dateLabel = joinLabel(date === today && t('common.today'), formatDate(date, 'full'));

  if (date > today) {
    const label = joinLabel(dateLabel, t('progress.upcoming'));
    return (
      <View accessible role="img" aria-label={label} style={[styles.day, style]}>
        {children}
      </View>
    );
  }

  const taskLabels = TASKS.map((task) =>
    t(doneTasks.includes(task) ? 'progress.taskDone' : 'progress.taskNotDone', {
      task: t(`common.tasks.${task}`),
    }),
  );
  return (
    <Touchable
      aria-label={joinLabel(dateLabel, ...taskLabels)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.day, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: MIN_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
