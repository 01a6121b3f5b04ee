import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayButton, type DayGridProps } from './DayButton';
import { GRID_FONT_SCALE, MIN_COLUMN_WIDTH, useContentWidth } from './layout';
import { Text } from '../../components/Text';
import { DAYS_PER_WEEK } from '../../domain/periods';
import { type Task, TASKS } from '../../domain/tasks';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, createGlow, fonts, radii, spacing } from '../../theme';

const LABEL_WIDTH = 52;
const ROW_HEIGHT = 28;
const DOT_SIZE = 16;
/** The last column extends into the screen margin, so that each column is a full touch target. */
const RIGHT_OVERHANG = 18;
const MIN_GRID_WIDTH = LABEL_WIDTH + DAYS_PER_WEEK * MIN_COLUMN_WIDTH;

function Dot({ task, isDone, isFuture }: { task: Task; isDone: boolean; isFuture: boolean }) {
  const doneStyle = { backgroundColor: colors[task], boxShadow: createGlow(colors[task], 10) };
  const notDoneStyle = isFuture ? styles.futureDot : styles.emptyDot;
  return (
    <View style={styles.row}>
      <View style={[styles.dot, isDone ? doneStyle : notDoneStyle]} />
    </View>
  );
}

export function WeekGrid({ days, selectedDate, onSelect }: DayGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const marginLeft = Math.min(0, useContentWidth() + RIGHT_OVERHANG - MIN_GRID_WIDTH);

  return (
    <View style={[styles.grid, { marginLeft }]}>
      <View aria-hidden style={styles.taskLabels}>
        {TASKS.map((task) => (
          <View key={task} style={styles.row}>
            <Text
              variant="label"
              color={colors.textSecondary}
              maxFontSizeMultiplier={1}
              style={styles.taskLabel}
            >
              {t(`common.tasks.${task}`)}
            </Text>
          </View>
        ))}
      </View>
      {days.map((day) => (
        <DayButton
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onSelect={onSelect}
          style={[styles.column, day.date === selectedDate && styles.selectedColumn]}
        >
          <Text
            variant="caption"
            color={day.date > today ? colors.textTertiary : colors.textSecondary}
            isCentered
            maxFontSizeMultiplier={GRID_FONT_SCALE}
            style={[styles.date, day.date === today && styles.today]}
          >
            {`${formatDate(day.date, 'weekdayInitial')}\n${Number(day.date.slice(8))}`}
          </Text>
          {TASKS.map((task) => (
            <Dot
              key={task}
              task={task}
              isDone={day.doneTasks.includes(task)}
              isFuture={day.date > today}
            />
          ))}
        </DayButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginRight: -RIGHT_OVERHANG,
    paddingLeft: LABEL_WIDTH,
  },
  // Positioned absolutely, so that a long label can use the padding of the first column.
  taskLabels: { position: 'absolute', left: 0, bottom: spacing.xs, pointerEvents: 'none' },
  taskLabel: { fontSize: 11, letterSpacing: 0 },
  column: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs, borderRadius: radii.field },
  selectedColumn: { backgroundColor: colors.separator },
  date: { marginBottom: spacing.xs },
  today: { color: colors.primary, fontFamily: fonts.semiBold },
  row: { height: ROW_HEIGHT, justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  emptyDot: { borderWidth: 1, borderColor: colors.textTertiary },
  futureDot: { width: 4, height: 4, backgroundColor: colors.controlStroke },
});
