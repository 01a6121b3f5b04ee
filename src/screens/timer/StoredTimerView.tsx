import { useEffect, useEffectEvent } from 'react';

import { ResultView } from './ResultView';
import { RunningView } from './RunningView';
import { SaveError } from '../../components/InlineError';
import type { Practice } from '../../domain/practices';
import { getTimerStatus, type TimerRecord } from '../../domain/timer';
import { useApp } from '../../hooks/useApp';
import { useSave } from '../../hooks/useSave';
import { useTimerValue } from '../../hooks/useTimerValue';
import { endTimer } from '../../store/timer';

export function StoredTimerView({ timer, practice }: { timer: TimerRecord; practice: Practice }) {
  const app = useApp();
  const save = useSave();
  const isFinished = useTimerValue(timer, getTimerStatus) === 'finished';

  // The watcher also logs a finished run, but has no place to show a failure.
  const logRun = useEffectEvent(() => save.run(() => endTimer(app)));
  useEffect(() => {
    if (isFinished) logRun();
  }, [isFinished]);

  if (!isFinished) return <RunningView timer={timer} practice={practice} />;
  return (
    <ResultView
      practice={practice}
      minutesPlanned={timer.minutesPlanned}
      minutesDone={timer.minutesPlanned}
      action={save.hasFailed && <SaveError onRetry={save.retry} />}
    />
  );
}
