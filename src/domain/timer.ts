import { type IsoDate, MINUTE_MS, SECOND_MS, type Timestamp, toIsoDate } from './dates';
import type { PracticeLog, PracticeMinutes } from './practices';

/** The running or paused practice. Its PracticeLog takes the same `id`, so a run logs once. */
export interface TimerRecord {
  id: string;
  date: IsoDate;
  practiceId: string;
  minutesPlanned: PracticeMinutes;
  startedAt: Timestamp;
  /** Null while running. */
  pausedAt: Timestamp | null;
  /** Total duration of the pauses that have ended. */
  pausedMs: number;
}

export type TimerStatus = 'running' | 'paused' | 'finished';

export function createTimer(
  plan: Pick<TimerRecord, 'id' | 'practiceId' | 'minutesPlanned'>,
  now: Timestamp,
): TimerRecord {
  return { ...plan, date: toIsoDate(now), startedAt: now, pausedAt: null, pausedMs: 0 };
}

export function getDurationMs(timer: TimerRecord): number {
  return timer.minutesPlanned * MINUTE_MS;
}

/** From 0 to the planned duration, even if the system clock has been changed. */
export function getElapsedMs(timer: TimerRecord, now: Timestamp): number {
  const elapsedMs = (timer.pausedAt ?? now) - timer.startedAt - timer.pausedMs;
  return Math.min(getDurationMs(timer), Math.max(0, elapsedMs));
}

export function getElapsedSeconds(timer: TimerRecord, now: Timestamp): number {
  return Math.floor(getElapsedMs(timer, now) / SECOND_MS);
}

/** The end time of a timer that is not paused. */
export function getEndTime(timer: TimerRecord): Timestamp {
  return timer.startedAt + timer.pausedMs + getDurationMs(timer);
}

export function getTimerStatus(timer: TimerRecord, now: Timestamp): TimerStatus {
  if (getElapsedMs(timer, now) === getDurationMs(timer)) return 'finished';
  return timer.pausedAt === null ? 'running' : 'paused';
}

/** Returns `timer` itself unless it is running. */
export function applyPause(timer: TimerRecord, now: Timestamp): TimerRecord {
  return getTimerStatus(timer, now) === 'running' ? { ...timer, pausedAt: now } : timer;
}

/** Returns `timer` itself unless it is paused. */
export function applyResume(timer: TimerRecord, now: Timestamp): TimerRecord {
  if (timer.pausedAt === null) return timer;
  return { ...timer, pausedAt: null, pausedMs: timer.pausedMs + Math.max(0, now - timer.pausedAt) };
}

/** The log of a run that ends at `now`, or null if less than a minute has elapsed. */
export function toPracticeLog(timer: TimerRecord, now: Timestamp): PracticeLog | null {
  const { id, date, practiceId, minutesPlanned } = timer;
  const minutesDone = Math.floor(getElapsedMs(timer, now) / MINUTE_MS);
  return minutesDone >= 1 ? { id, date, practiceId, minutesPlanned, minutesDone } : null;
}
