import { type ReactNode, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { TimerRing } from './TimerRing';
import { useIsForeground } from '../../hooks/useClock';

const MIN_EXPANSION = 0.75;
const PULSE_DURATION_MS = 4500;

interface IdleRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  children: ReactNode;
}

/** The slowly pulsing ring before and after a run. */
export function IdleRing({ size, progress, children }: IdleRingProps) {
  const isForeground = useIsForeground();
  const expansion = useSharedValue(MIN_EXPANSION);
  const fixedProgress = useDerivedValue(() => progress);

  useEffect(() => {
    if (!isForeground) return;
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.inOut(Easing.sin) });
    expansion.set(MIN_EXPANSION);
    expansion.set(withRepeat(pulse, -1, true));
    return () => cancelAnimation(expansion);
  }, [isForeground, expansion]);

  return (
    <TimerRing size={size} expansion={expansion} progress={fixedProgress}>
      {children}
    </TimerRing>
  );
}
