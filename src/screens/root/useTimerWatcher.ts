import { router } from 'expo-router';
import { useEffect } from 'react';

import { getTimerStatus } from '../../domain/timer';
import { useApp } from '../../hooks/useApp';
import { getTimer } from '../../store/timer';
import { watchTimer } from '../../store/timerWatcher';

/** Watches the timer on every screen, and reopens a run that a kill interrupted. */
export function useTimerWatcher(): void {
  const app = useApp();
  useEffect(() => {
    const timer = getTimer(app);
    if (timer && getTimerStatus(timer, Date.now()) !== 'finished') router.navigate('/timer');
    return watchTimer(app);
  }, [app]);
}
