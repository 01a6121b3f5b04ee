import { Canvas, Fill, Shader, Skia } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { backdropColors, colors } from '../theme';
import { BACKDROP_SHADER } from './backdropShader';

const LOOP_DURATION_MS = 150_000;
/** The drift is under a point per frame at this rate, so more frames would only cost battery. */
const FRAME_INTERVAL_MS = 100;

const effect = Skia.RuntimeEffect.Make(BACKDROP_SHADER);

function toUniformColor(color: string): number[] {
  return Array.from(Skia.Color(color));
}

function getTint(hour: number): string {
  if (hour >= 5 && hour < 10) return backdropColors.dawn;
  if (hour >= 10 && hour < 17) return backdropColors.day;
  if (hour >= 17 && hour < 22) return backdropColors.dusk;
  return backdropColors.night;
}

/** Derived from the clock, so the backdrops of two stacked screens match. */
function getPhase(): number {
  return ((Date.now() % LOOP_DURATION_MS) / LOOP_DURATION_MS) * 2 * Math.PI;
}

interface BackdropProps {
  hour: number;
  isAnimated: boolean;
}

export function Backdrop({ hour, isAnimated }: BackdropProps) {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(isMotionReduced ? 0 : getPhase());

  useEffect(() => {
    if (!isAnimated || isMotionReduced) return;
    const interval = setInterval(() => phase.set(getPhase()), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isAnimated, isMotionReduced, phase]);

  const staticUniforms = {
    size: [width, height],
    background: toUniformColor(colors.background),
    mist: toUniformColor(backdropColors.mist),
    tint: toUniformColor(getTint(hour)),
  };
  const uniforms = useDerivedValue(() => ({ ...staticUniforms, phase: phase.get() }));

  return (
    <View aria-hidden style={styles.backdrop}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Fill>{effect && <Shader source={effect} uniforms={uniforms} />}</Fill>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
