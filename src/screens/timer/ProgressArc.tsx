import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, radii } from '../../theme';

const HEAD_SIZE = 10;
/** Steps of under a point look continuous, and spare redrawing the arc in every frame. */
const PROGRESS_STEP_COUNT = 2000;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressArcProps {
  size: number;
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  /** The progress values to mark on the track. */
  markers: readonly number[];
}

export function ProgressArc({ size, progress, markers }: ProgressArcProps) {
  const center = size / 2;
  const radius = center - HEAD_SIZE / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none' };

  const roundedProgress = useDerivedValue(
    () => Math.round(progress.get() * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - roundedProgress.get()),
  }));
  const headStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${roundedProgress.get() * 360}deg` }],
  }));

  return (
    <View style={styles.arc}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.cardStroke} strokeWidth={1.5} />
        {markers.map((marker) => (
          <Circle
            key={marker}
            cx={center + radius * Math.cos(2 * Math.PI * marker)}
            cy={center + radius * Math.sin(2 * Math.PI * marker)}
            r={3}
            fill={colors.sit}
          />
        ))}
        <AnimatedCircle
          {...circle}
          animatedProps={arcProps}
          stroke={colors.sit}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
        />
      </Svg>
      <Animated.View style={[styles.headOrbit, headStyle]}>
        <View style={styles.head} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  arc: { transform: [{ rotate: '-90deg' }] },
  headOrbit: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 0 12px 3px ${colors.sit}`,
  },
});
