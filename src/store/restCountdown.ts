import type { AppContext, RestCountdown } from './appContext';
import { getSettings, updateSettings } from './settings';
import { type IsoDate, LATE_NIGHT_END_HOUR, SECOND_MS, shiftDate } from '../domain/dates';

export const REST_EXTENSION_SECONDS = 30;

export function dismissRest(app: AppContext): void {
  app.restCountdown.setState(null, true);
}

/** Polls the clock, because one long timeout would be delayed by the time spent locked. */
function pollRest(app: AppContext, countdown: RestCountdown): void {
  if (app.restCountdown.getState() !== countdown) return;
  const remainingMs = countdown.endsAt - Date.now();
  if (remainingMs > 0) {
    setTimeout(() => pollRest(app, countdown), Math.min(remainingMs, SECOND_MS));
    return;
  }
  dismissRest(app);
  app.services.feedback.playAlertHaptic();
}

function runCountdown(app: AppContext, countdown: RestCountdown): void {
  app.restCountdown.setState(countdown, true);
  pollRest(app, countdown);
}

/** Replaces a running countdown. A set of a past date starts none, except late at night. */
export function startRest(app: AppContext, sessionDate: IsoDate, restSeconds: number): void {
  const { today, hour } = app.clock.getState();
  const hasCrossedMidnight = sessionDate === shiftDate(today, -1) && hour < LATE_NIGHT_END_HOUR;
  if (sessionDate !== today && !hasCrossedMidnight) return;
  if (restSeconds === 0 || !getSettings(app)?.restTimerEnabled) {
    dismissRest(app);
    return;
  }
  const startedAt = Date.now();
  runCountdown(app, { sessionDate, startedAt, endsAt: startedAt + restSeconds * SECOND_MS });
}

export function extendRest(app: AppContext): void {
  const countdown = app.restCountdown.getState();
  if (!countdown) return;
  const endsAt = countdown.endsAt + REST_EXTENSION_SECONDS * SECOND_MS;
  runCountdown(app, { ...countdown, endsAt });
}

export async function setRestTimerEnabled(app: AppContext, isEnabled: boolean): Promise<void> {
  await updateSettings(app, { restTimerEnabled: isEnabled });
  if (!isEnabled) dismissRest(app);
}
