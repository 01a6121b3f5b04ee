import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarCanvas } from './BarCanvas';
import { AXIS_WIDTH, PLOT_HEIGHT, TICK_FRACTIONS } from './chartLayout';
import { GRID_FONT_SCALE, MIN_COLUMN_WIDTH } from './layout';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isSameYear } from '../../domain/dates';
import { isInPeriod, type Period } from '../../domain/periods';
import { getAxisMaximum } from '../../domain/progress';
import { useToday } from '../../hooks/useClock';
import { joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';

const AXIS_LINE_HEIGHT = 14;

export interface Bar {
  week: Period;
  value: number;
  hasRecords: boolean;
  valueText: string;
  detailText: string;
}

interface BarChartProps {
  title: string;
  unit: string;
  emptyMessage: string;
  color: string;
  bars: readonly Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function AxisLabel({ text, color = colors.textTertiary }: { text: string; color?: string }) {
  return (
    <Text
      variant="label"
      color={color}
      isCentered
      maxFontSizeMultiplier={GRID_FONT_SCALE}
      style={styles.axisLabel}
    >
      {text}
    </Text>
  );
}

/** One bar a week. The card's heading reads out the selected one. */
export function BarChart({
  title,
  unit,
  emptyMessage,
  color,
  bars,
  selectedIndex,
  onSelect,
}: BarChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const today = useToday();
  const isEmpty = !bars.some(({ hasRecords }) => hasRecords);
  const axisMaximum = getAxisMaximum(Math.max(...bars.map(({ value }) => value)));
  const selectedBar = bars[selectedIndex];

  function formatWeek(week: Period): string {
    if (isInPeriod(today, week)) return t('progress.thisWeek');
    const style = isSameYear(week.start, today) ? 'dayMonthShort' : 'dayMonthYearShort';
    return t('progress.weekOf', { date: formatDate(week.start, style) });
  }

  return (
    <Card>
      <View style={styles.headingLine}>
        <Text role="heading" variant="control" maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        {!isEmpty && <Text variant="figure">{selectedBar?.valueText}</Text>}
      </View>
      <View style={styles.headingLine}>
        <Text variant="caption" color={colors.textSecondary}>
          {isEmpty ? emptyMessage : selectedBar && formatWeek(selectedBar.week)}
        </Text>
        {!isEmpty && (
          <Text variant="caption" color={colors.textSecondary}>
            {selectedBar?.detailText}
          </Text>
        )}
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.valueAxis}>
          <View style={styles.ticks}>
            {TICK_FRACTIONS.map((fraction) => (
              <AxisLabel
                key={fraction}
                text={isEmpty && fraction > 0 ? '' : formatNumber(fraction * axisMaximum)}
              />
            ))}
          </View>
          <AxisLabel text={unit} />
        </View>
        <View style={styles.columns}>
          <BarCanvas
            bars={bars}
            axisMaximum={axisMaximum}
            selectedIndex={selectedIndex}
            color={color}
          />
          {bars.map(({ week, valueText, detailText }, index) => (
            <Touchable
              key={index}
              aria-label={joinLabel(title, formatWeek(week), valueText, detailText)}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <AxisLabel
                text={formatDate(week.start, 'dayMonthShort').replace(' ', '\n')}
                color={index === selectedIndex ? colors.textPrimary : undefined}
              />
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { flexDirection: 'row', marginTop: spacing.md, marginBottom: -spacing.xs },
  valueAxis: { width: AXIS_WIDTH, alignItems: 'flex-end', paddingRight: spacing.xs + 2 },
  ticks: {
    // Wider than the axis, so that a long number extends into the padding of the card.
    width: AXIS_WIDTH + spacing.sm,
    height: PLOT_HEIGHT + AXIS_LINE_HEIGHT,
    marginTop: -AXIS_LINE_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  axisLabel: { fontSize: 11, lineHeight: AXIS_LINE_HEIGHT, letterSpacing: 0 },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, minWidth: MIN_COLUMN_WIDTH, paddingTop: PLOT_HEIGHT + spacing.xs + 2 },
});
