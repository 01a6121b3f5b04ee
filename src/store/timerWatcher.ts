import type { AppContext } from './appContext';
import { ignoreError } from './scheduling';
import { getSettings } from './settings';
import { endTimer, getTimer, selectTimer } from './timer';
import { getPractice } from '../content/practices';
import { getDurationMs, getEndTime, getTimerStatus, type TimerRecord } from '../domain/timer';
import { TIMER_NOTIFICATION_ID } from '../services/notifier';

/** The end notification is scheduled exactly while the timer runs. */
function reconcileNotification(app: AppContext): Promise<void> {
  const { notifier } = app.services;
  const timer = getTimer(app);
  if (!timer || getTimerStatus(timer, Date.now()) !== 'running') {
    return notifier.cancelNotification(TIMER_NOTIFICATION_ID);
  }
  const label = app.i18n.t('timer.notification');
  return notifier.scheduleNotificationAt(TIMER_NOTIFICATION_ID, new Date(getEndTime(timer)), label);
}

function hasHalfwayChime(app: AppContext, timer: TimerRecord): boolean {
  const isEnabled = getSettings(app)?.halfwayChimeEnabled ?? false;
  return isEnabled && getPractice(timer.practiceId)?.type === 'sit';
}

/**
 * Applies the stored timer to the notification, the screen lock and the chimes, and logs a run
 * that has finished. Returns the stop function.
 */
export function watchTimer(app: AppContext): () => void {
  const { feedback } = app.services;
  let halfwayTimeout: ReturnType<typeof setTimeout> | undefined;
  let endTimeout: ReturnType<typeof setTimeout> | undefined;

  function clearTimeouts() {
    clearTimeout(halfwayTimeout);
    clearTimeout(endTimeout);
  }

  /** These timeouts exist in the foreground only. In the background the notification chimes. */
  function scheduleChimes(timer: TimerRecord) {
    const remainingMs = getEndTime(timer) - Date.now();
    const halfwayDelayMs = remainingMs - getDurationMs(timer) / 2;
    if (halfwayDelayMs > 0 && hasHalfwayChime(app, timer)) {
      halfwayTimeout = setTimeout(() => feedback.playChime(), halfwayDelayMs);
    }
    endTimeout = setTimeout(() => {
      // A timeout can fire before the clock reaches the end time, and is then scheduled again.
      const now = Date.now();
      if (getTimerStatus(timer, now) === 'finished') feedback.playChime();
      synchronizeTimer(now);
    }, remainingMs);
  }

  function synchronizeTimer(now = Date.now()) {
    clearTimeouts();
    void app.runExclusive(() => reconcileNotification(app)).catch(ignoreError);
    const timer = app.clock.getState().isForeground ? getTimer(app) : undefined;
    const status = timer && getTimerStatus(timer, now);
    feedback.setKeepAwake(status === 'running');
    if (!timer) return;

    // An update can remove the practice of a stored run, which then cannot be displayed.
    if (status === 'finished' || !getPractice(timer.practiceId)) {
      endTimer(app).catch(ignoreError);
    } else if (status === 'running') {
      scheduleChimes(timer);
    }
  }

  synchronizeTimer();
  const unsubscribeFromClock = app.clock.subscribe((state, previousState) => {
    if (state.isForeground !== previousState.isForeground) synchronizeTimer();
  });
  const unsubscribeFromRecords = app.records.state.subscribe((state, previousState) => {
    if (selectTimer(state) !== selectTimer(previousState)) synchronizeTimer();
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromRecords();
    clearTimeouts();
    feedback.setKeepAwake(false);
  };
}
