import { Canvas, Group, LinearGradient, Rect, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { PLOT_HEIGHT, TICK_FRACTIONS, useChartLayout } from './chartLayout';
import { addOpacity, colors } from '../../theme';

const BAR_GAP = 12;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 3;
const OUTLINE_BAR_HEIGHT = 12;

interface BarCanvasProps {
  /** A bar with records and a `value` of 0 is drawn as a short outline. */
  bars: readonly { value: number; hasRecords: boolean }[];
  axisMaximum: number;
  selectedIndex: number;
  color: string;
}

export function BarCanvas({ bars, axisMaximum, selectedIndex, color }: BarCanvasProps) {
  const { plotWidth } = useChartLayout();
  const columnWidth = plotWidth / bars.length;

  function renderBar({ value, hasRecords }: BarCanvasProps['bars'][number], index: number) {
    if (!hasRecords) return null;
    const scaledHeight = Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * PLOT_HEIGHT);
    const height = value > 0 ? scaledHeight : OUTLINE_BAR_HEIGHT;
    const top = PLOT_HEIGHT - height;
    return (
      <Group key={index} opacity={index === selectedIndex ? 1 : 0.55}>
        <RoundedRect
          x={index * columnWidth + BAR_GAP / 2}
          y={top}
          width={columnWidth - BAR_GAP}
          // The lower corners fall outside the canvas, which leaves the bar a square base.
          height={height + 2 * BAR_RADIUS}
          r={BAR_RADIUS}
          style={value > 0 ? 'fill' : 'stroke'}
          strokeWidth={1.5}
        >
          <LinearGradient
            start={{ x: 0, y: top }}
            end={{ x: 0, y: PLOT_HEIGHT }}
            colors={[color, addOpacity(color, 0.4)]}
          />
        </RoundedRect>
      </Group>
    );
  }

  return (
    <View aria-hidden style={styles.plot}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        {TICK_FRACTIONS.map((fraction) => (
          <Rect
            key={fraction}
            x={0}
            y={Math.round((1 - fraction) * (PLOT_HEIGHT - 1))}
            width={plotWidth}
            height={1}
            color={fraction === 0 ? colors.controlStroke : colors.separator}
          />
        ))}
        {bars.map(renderBar)}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', left: 0, right: 0, height: PLOT_HEIGHT, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
