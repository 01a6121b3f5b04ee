import { useCallback, useSyncExternalStore } from 'react';

import { useIsForeground } from './useClock';
import { SECOND_MS, type Timestamp } from '../domain/dates';
import { getElapsedMs, type TimerRecord } from '../domain/timer';

/** Evaluates `getValue` at each elapsed second, and re-renders only when its result changes. */
export function useTimerValue<Value extends string | number>(
  timer: TimerRecord,
  getValue: (timer: TimerRecord, now: Timestamp) => Value,
): Value {
  const isTicking = useIsForeground() && timer.pausedAt === null;

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick() {
        const delayMs = SECOND_MS - (getElapsedMs(timer, Date.now()) % SECOND_MS);
        timeout = setTimeout(() => {
          scheduleTick();
          onTick();
        }, delayMs);
      }
      if (isTicking) scheduleTick();
      return () => clearTimeout(timeout);
    },
    [timer, isTicking],
  );

  return useSyncExternalStore(subscribe, () => getValue(timer, Date.now()));
}
