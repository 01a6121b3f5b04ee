import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import {
  chooseMetric,
  type ExerciseDay,
  listTopSets,
  type TopSetPoint,
} from '../../domain/exerciseHistory';
import { useTrainingText } from '../../hooks/useTrainingText';
import { useFormatter } from '../../i18n/useFormatter';
import { colors, spacing } from '../../theme';

const PLOT_HEIGHT = 128;
/** Half a line of label text, which puts the outer grid lines level with their labels. */
const PLOT_INSET = 8;
const MAX_MARKER_COUNT = 24;
const LABEL_PROPS = {
  variant: 'label',
  color: colors.textTertiary,
  maxFontSizeMultiplier: 1.2,
} as const;

/** Maps `value` from `min` to `max` onto `length` pixels. An empty range maps to the middle. */
function scaleValue(value: number, min: number, max: number, length: number): number {
  const fraction = max === min ? 0.5 : (value - min) / (max - min);
  return PLOT_INSET + fraction * (length - 2 * PLOT_INSET);
}

/** Renders nothing without `days`, which are ordered newest first. */
export function TopSetChart({ days }: { days: readonly ExerciseDay[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatMetric } = useTrainingText();
  const [width, setWidth] = useState(0);
  const metric = chooseMetric(days.flatMap(({ setLogs }) => setLogs));
  const points = listTopSets(days, metric);
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;

  const values = points.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const axisValues = min === max ? [max] : [max, min];
  const [startTime, endTime] = [Date.parse(firstPoint.date), Date.parse(lastPoint.date)];
  const getY = (value: number) => PLOT_HEIGHT - scaleValue(value, min, max, PLOT_HEIGHT);
  const getX = ({ date }: TopSetPoint) => scaleValue(Date.parse(date), startTime, endTime, width);
  const markedPoints = points.length > MAX_MARKER_COUNT ? [lastPoint] : points;

  const title = t(`exercises.metrics.${metric}`);
  const label = t('exercises.chartLabel', {
    metric: title,
    firstValue: formatMetric(firstPoint.value, metric),
    firstDate: formatDate(firstPoint.date, 'dayMonthYear'),
    lastValue: formatMetric(lastPoint.value, metric),
    lastDate: formatDate(lastPoint.date, 'dayMonthYear'),
  });

  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <View style={styles.spread}>
        <Text variant="caption" color={colors.textSecondary}>
          {title}
        </Text>
        <Text variant="figure">{formatMetric(lastPoint.value, metric)}</Text>
      </View>
      <View style={styles.chart}>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={PLOT_HEIGHT}>
            {axisValues.map(getY).map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.cardStroke} />
            ))}
            <Polyline
              points={points.map((point) => `${getX(point)},${getY(point.value)}`).join(' ')}
              fill="none"
              stroke={colors.train}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {markedPoints.map((point) => (
              <Circle
                key={point.date}
                cx={getX(point)}
                cy={getY(point.value)}
                r={3.5}
                fill={colors.train}
              />
            ))}
          </Svg>
          <View style={[styles.spread, points.length === 1 && styles.centered]}>
            <Text {...LABEL_PROPS}>{formatDate(firstPoint.date, 'dayMonthYearShort')}</Text>
            {points.length > 1 && (
              <Text {...LABEL_PROPS}>{formatDate(lastPoint.date, 'dayMonthYearShort')}</Text>
            )}
          </View>
        </View>
        <View style={[styles.axis, min === max && styles.centered]}>
          {axisValues.map((value) => (
            <Text key={value} {...LABEL_PROPS}>
              {formatMetric(value, metric)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginVertical: spacing.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1, gap: spacing.xs },
  axis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
