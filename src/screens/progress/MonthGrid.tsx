import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { DayButton, type DayGridProps } from './DayButton';
import { GRID_FONT_SCALE, useContentWidth } from './layout';
import { MonthLegend } from './MonthLegend';
import { Text } from '../../components/Text';
import { countDaysBetween } from '../../domain/dates';
import { DAYS_PER_WEEK, getWeek, listDates } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, fonts, monthCellColors, radii, sizes, spacing } from '../../theme';

const MAX_ROW_HEIGHT = 52;
/** The space between a cell's fill and the edge of its touch target. */
const CELL_INSET = 3;

interface CellFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface CellShapeProps {
  frame: CellFrame;
  color: string;
  inset?: number;
  /** Draws an outline instead of a fill. */
  strokeWidth?: number;
}

function CellShape({ frame, color, inset = CELL_INSET, strokeWidth }: CellShapeProps) {
  return (
    <RoundedRect
      x={frame.left + inset}
      y={frame.top + inset}
      width={frame.width - 2 * inset}
      height={frame.height - 2 * inset}
      r={radii.field + CELL_INSET - inset}
      color={color}
      style={strokeWidth ? 'stroke' : 'fill'}
      strokeWidth={strokeWidth}
    />
  );
}

export function MonthGrid({ days, selectedDate, onSelect }: DayGridProps) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const width = useContentWidth() + 2 * CELL_INSET;
  const columnWidth = width / DAYS_PER_WEEK;
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.max(sizes.touchTarget, Math.round(columnWidth)));
  const firstDate = days[0]?.date ?? today;
  const firstWeek = getWeek(firstDate);
  const leadingCellCount = countDaysBetween(firstWeek.start, firstDate);
  const height = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK) * rowHeight;

  const cells = days.map((day, index) => ({
    day,
    cellColors: monthCellColors[day.doneTasks.length] ?? monthCellColors[0],
    frame: {
      left: ((leadingCellCount + index) % DAYS_PER_WEEK) * columnWidth,
      top: Math.floor((leadingCellCount + index) / DAYS_PER_WEEK) * rowHeight,
      width: columnWidth,
      height: rowHeight,
    },
  }));
  const todayCell = cells.find(({ day }) => day.date === today);
  const selectedCell = cells.find(({ day }) => day.date === selectedDate);

  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.weekdays}>
        {listDates(firstWeek).map((date, index) => (
          <Text
            key={index}
            variant="caption"
            color={colors.textSecondary}
            isCentered
            maxFontSizeMultiplier={GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <View style={{ width, height }}>
        <View aria-hidden style={styles.drawing}>
          <Canvas colorSpace="srgb" style={styles.canvas}>
            {cells
              .filter(({ day }) => day.date <= today)
              .map(({ day, frame, cellColors }, index) =>
                day.doneTasks.length > 0 ? (
                  <CellShape key={index} frame={frame} color={cellColors.fill} />
                ) : (
                  <CellShape key={index} frame={frame} color={colors.cardStroke} strokeWidth={1} />
                ),
              )}
            {todayCell && (
              <CellShape frame={todayCell.frame} color={colors.primary} strokeWidth={1.5} />
            )}
            {selectedCell && (
              <CellShape
                frame={selectedCell.frame}
                color={colors.textPrimary}
                inset={0.75}
                strokeWidth={1.5}
              />
            )}
          </Canvas>
        </View>
        {cells.map(({ day, frame, cellColors }, index) => (
          <DayButton
            key={index}
            day={day}
            isSelected={day.date === selectedDate}
            onSelect={onSelect}
            style={[styles.cell, frame]}
          >
            <Text
              variant="control"
              color={day.date > today ? colors.textTertiary : cellColors.text}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              style={styles.dayNumber}
            >
              {index + 1}
            </Text>
          </DayButton>
        ))}
      </View>
      <MonthLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.sm, marginTop: spacing.md + spacing.xs, marginHorizontal: -CELL_INSET },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
  cell: { position: 'absolute' },
  dayNumber: { fontFamily: fonts.medium },
});
