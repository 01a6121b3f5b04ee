import type { AppContext } from './appContext';
import { requestNotificationPermission } from './notifications';
import { savePracticeLog } from './practices';
import type { RecordState } from './recordStore';
import { ignoreError } from './scheduling';
import { getSettings, updateSettings } from './settings';
import { showToast } from './toast';
import { removeById } from '../domain/collections';
import type { Timestamp } from '../domain/dates';
import type { PracticeMinutes } from '../domain/practices';
import {
  applyPause,
  applyResume,
  createTimer,
  getTimerStatus,
  type TimerRecord,
  toPracticeLog,
} from '../domain/timer';

export function selectTimer(state: RecordState): TimerRecord | undefined {
  return state.undated.timer[0];
}

export function getTimer(app: AppContext): TimerRecord | undefined {
  return selectTimer(app.records.state.getState());
}

async function showChimeNoticeOnce(app: AppContext): Promise<void> {
  if (getSettings(app)?.chimeNoticeShown) return;
  showToast(app, {
    message: app.i18n.t('timer.noChimeWhenLocked'),
    action: {
      label: app.i18n.t('timer.openSettings'),
      onPress: () => app.services.systemSettings.openAppSettings(),
    },
  });
  await updateSettings(app, { chimeNoticeShown: true }).catch(ignoreError);
}

/** Logs the elapsed whole minutes and removes the timer. Repeating it after a failure is safe. */
export async function endTimer(app: AppContext): Promise<void> {
  const timer = getTimer(app);
  if (!timer) return;
  const log = toPracticeLog(timer, Date.now());
  // The log is written first, so a failure between the two writes cannot lose the run.
  if (log) await savePracticeLog(app, log);
  await app.records.updateUndated('timer', (timers) =>
    timers[0]?.id === timer.id ? removeById(timers, timer.id) : timers,
  );
}

/** Leaves a running or paused timer as it is. */
export async function startTimer(
  app: AppContext,
  practiceId: string,
  minutesPlanned: PracticeMinutes,
): Promise<void> {
  const previousTimer = getTimer(app);
  if (previousTimer && getTimerStatus(previousTimer, Date.now()) !== 'finished') return;
  await endTimer(app);
  // The start time is read afterwards, so the system prompt takes no time from the practice.
  const canNotify = await requestNotificationPermission(app);
  await updateSettings(app, { practiceMinutes: minutesPlanned });

  const id = app.services.createId();
  await app.records.updateUndated('timer', (timers) =>
    timers.length > 0 ? timers : [createTimer({ id, practiceId, minutesPlanned }, Date.now())],
  );
  if (getTimer(app)?.id !== id) return;
  app.services.feedback.playChime();
  if (!canNotify) await showChimeNoticeOnce(app);
}

function updateTimer(
  app: AppContext,
  update: (timer: TimerRecord, now: Timestamp) => TimerRecord,
): Promise<void> {
  return app.records.updateUndated('timer', (timers) => {
    const updatedTimer = timers[0] && update(timers[0], Date.now());
    return updatedTimer && updatedTimer !== timers[0] ? [updatedTimer] : timers;
  });
}

export function pauseTimer(app: AppContext): Promise<void> {
  return updateTimer(app, applyPause);
}

export function resumeTimer(app: AppContext): Promise<void> {
  return updateTimer(app, applyResume);
}
