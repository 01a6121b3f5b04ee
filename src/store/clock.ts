import { createStore, type StoreApi } from 'zustand/vanilla';

import { type IsoDate, MINUTE_MS, toIsoDate } from '../domain/dates';
import type { AppLifecycle } from '../services/appLifecycle';

export interface ClockState {
  today: IsoDate;
  hour: number;
  isForeground: boolean;
}

function readClock(appLifecycle: AppLifecycle): ClockState {
  const now = new Date();
  return { today: toIsoDate(now), hour: now.getHours(), isForeground: appLifecycle.isForeground() };
}

export function createClockStore(appLifecycle: AppLifecycle): StoreApi<ClockState> {
  return createStore(() => readClock(appLifecycle));
}

/** Refreshes `clock` at each full minute and lifecycle change. Returns the stop function. */
export function watchClock(clock: StoreApi<ClockState>, appLifecycle: AppLifecycle): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function refreshClock() {
    clearTimeout(timeout);
    clock.setState(readClock(appLifecycle));
    timeout = setTimeout(refreshClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  refreshClock();
  const unsubscribe = appLifecycle.onChange(refreshClock);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
export function onForeground(clock: StoreApi<ClockState>, listener: () => void): () => void {
  return clock.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) listener();
  });
}
