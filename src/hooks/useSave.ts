import { useRef, useState } from 'react';

export interface SaveState {
  /** Runs `write`, then `onSaved`. Ignored while a write is running, so a double tap saves once. */
  run: (write: () => Promise<void>, onSaved?: () => void) => void;
  hasFailed: boolean;
  /** Repeats the failed call. A form passes its submit handler to `SaveError` instead. */
  retry: () => void;
}

export function useSave(): SaveState {
  const isRunning = useRef(false);
  const [failedCall, setFailedCall] = useState<Parameters<SaveState['run']> | null>(null);

  function run(write: () => Promise<void>, onSaved?: () => void) {
    if (isRunning.current) return;
    isRunning.current = true;
    write().then(
      () => {
        isRunning.current = false;
        setFailedCall(null);
        onSaved?.();
      },
      () => {
        isRunning.current = false;
        setFailedCall([write, onSaved]);
      },
    );
  }

  function retry() {
    if (failedCall) run(...failedCall);
  }

  return { run, hasFailed: failedCall !== null, retry };
}
