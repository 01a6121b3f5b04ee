import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Cue } from '../../domain/cues';
import { SECOND_MS } from '../../domain/dates';
import { getDurationMs, getElapsedMs, type TimerRecord } from '../../domain/timer';
import { useIsForeground } from '../../hooks/useClock';

const STEP_EXPANSION = 0.85;
const STEP_PULSE_AMPLITUDE = 0.12;
const STEP_PULSE_PERIOD_MS = 10_000;

/** Follows the elapsed time on the UI thread, and reads the clock again after each interruption. */
function useAnimatedElapsedMs(timer: TimerRecord) {
  const isForeground = useIsForeground();
  const [initialElapsedMs] = useState(() => getElapsedMs(timer, Date.now()));
  const elapsedMs = useSharedValue(initialElapsedMs);

  useEffect(() => {
    const currentMs = getElapsedMs(timer, Date.now());
    elapsedMs.set(currentMs);
    if (!isForeground || timer.pausedAt !== null) return;
    elapsedMs.set(
      withTiming(getDurationMs(timer), {
        duration: getDurationMs(timer) - currentMs,
        easing: Easing.linear,
        // This value is a clock. `TimerRing` decides how it appears under reduced motion.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(elapsedMs);
  }, [timer, isForeground, elapsedMs]);

  return elapsedMs;
}

function getExpansion(cue: Cue, elapsedMs: number): number {
  'worklet';
  if (cue.kind === 'step') {
    const angle = (2 * Math.PI * elapsedMs) / STEP_PULSE_PERIOD_MS;
    return STEP_EXPANSION + STEP_PULSE_AMPLITUDE * Math.sin(angle);
  }
  const start = cue.kind === 'phase' ? cue.startVolume : 0;
  const end = cue.kind === 'phase' ? cue.endVolume : STEP_EXPANSION;
  const fraction = (elapsedMs / SECOND_MS - cue.startSecond) / (cue.endSecond - cue.startSecond);
  const easedFraction = (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, fraction)))) / 2;
  return start + (end - start) * easedFraction;
}

/** The animated props of `TimerRing` during `cue`. */
export function useRingMotion(timer: TimerRecord, cue: Cue) {
  const elapsedMs = useAnimatedElapsedMs(timer);
  const durationMs = getDurationMs(timer);
  return {
    expansion: useDerivedValue(() => getExpansion(cue, elapsedMs.get())),
    progress: useDerivedValue(() => elapsedMs.get() / durationMs),
  };
}
