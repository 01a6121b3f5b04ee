import type { IsoDate, Timestamp } from './dates';
import type { PracticeMinutes } from './practices';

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
