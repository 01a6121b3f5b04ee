import { useState } from 'react';

import type { ProgressListener } from '../../domain/progressListener';
import { useSave } from '../../hooks/useSave';

export interface ProgressTask {
  /** Runs `work`, then `onDone`. Ignored while earlier work is running. */
  run: (work: (onProgress: ProgressListener) => Promise<void>, onDone?: () => void) => void;
  /** From 0 to 100 while work is running, and null otherwise. */
  percent: number | null;
  hasFailed: boolean;
}

export function useProgressTask(): ProgressTask {
  const save = useSave();
  // Whole percents limit rendering to 100 times, however many slices the work has.
  const [percent, setPercent] = useState<number | null>(null);
  return {
    run: (work, onDone) =>
      save.run(() => {
        setPercent(0);
        return work((fraction) => setPercent(Math.round(fraction * 100))).finally(() =>
          setPercent(null),
        );
      }, onDone),
    percent,
    hasFailed: save.hasFailed && percent === null,
  };
}
