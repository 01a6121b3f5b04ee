import type { AppLifecycle } from '../../src/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;
  return {
    isForeground: () => isInForeground,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      isInForeground = isForeground;
      for (const listener of listeners) listener(isForeground);
    },
  };
}
