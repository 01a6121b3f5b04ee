import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { useIsForeground } from '../../hooks/useClock';
import { addOpacity, colors, createGlow, radii } from '../../theme';

const PULSE_ANIMATION = {
  animationName: {
    from: { opacity: 1, transform: [{ scale: 0.8 }] },
    to: { opacity: 0, transform: [{ scale: 1.08 }] },
  },
  animationDuration: 1800,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface GlowingRingProps {
  diameter: number;
  isLit: boolean;
  isPulsing: boolean;
  children: ReactNode;
}

export function GlowingRing({ diameter, isLit, isPulsing, children }: GlowingRingProps) {
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={[styles.frame, { width: diameter, height: diameter }]}>
      {isPulsing && (
        <Animated.View
          style={[styles.halo, styles.pulse, isForeground && !isMotionReduced && PULSE_ANIMATION]}
        />
      )}
      <View style={styles.halo} />
      <View style={[styles.ring, isLit && styles.litRing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardStroke,
  },
  pulse: { borderColor: addOpacity(colors.primary, 0.7) },
  ring: {
    width: '80%',
    height: '80%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlStroke,
  },
  litRing: {
    borderColor: colors.primary,
    boxShadow: `${createGlow(colors.primary, 36)}, inset ${createGlow(colors.primary, 40)}`,
  },
});
