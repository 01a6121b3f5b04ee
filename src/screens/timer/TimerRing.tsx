import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { DISC_RATIO, Orb } from './Orb';
import { ProgressArc } from './ProgressArc';
import { colors, radii } from '../../theme';

/** The diameter of the expanded disc, relative to the track. */
const MAX_DISC_RATIO = 0.84;
const MIN_SCALE = 0.73;

interface TimerRingProps {
  size: number;
  /** From 0 (contracted) to 1 (expanded). */
  expansion: DerivedValue<number>;
  progress: DerivedValue<number>;
  markers?: readonly number[];
  children: ReactNode;
}

/** Under reduced motion `expansion` changes only the opacity. */
export function TimerRing({ size, expansion, progress, markers = [], children }: TimerRingProps) {
  const isMotionReduced = useReducedMotion();
  const discSize = size * MAX_DISC_RATIO;

  const orbStyle = useAnimatedStyle(() => {
    const value = expansion.get();
    const scale = isMotionReduced ? 0.95 : MIN_SCALE + (1 - MIN_SCALE) * value;
    const minOpacity = isMotionReduced ? 0.4 : 0.7;
    return { opacity: minOpacity + (1 - minOpacity) * value, transform: [{ scale }] };
  });
  const outlineStyle = useAnimatedStyle(() => {
    const value = expansion.get();
    const scale = isMotionReduced ? 1.04 : MIN_SCALE + (1.08 - MIN_SCALE) * value;
    return { opacity: 0.3 * value, transform: [{ scale }] };
  });

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.layer}>
        <Animated.View
          style={[styles.outline, { width: discSize, height: discSize }, outlineStyle]}
        />
        <Animated.View style={[styles.orb, orbStyle]}>
          <Orb size={discSize / DISC_RATIO} />
        </Animated.View>
        <ProgressArc size={size} progress={progress} markers={markers} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  orb: { position: 'absolute' },
  outline: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.sit,
  },
  content: { width: '68%', alignItems: 'center' },
});
