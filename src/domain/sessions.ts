import type { IsoDate, Timestamp } from './dates';
import type { Localized } from './language';
import type { ExerciseTarget, Level } from './programme';

export const SESSION_SOURCES = ['programme', 'rotation'] as const;
export const SESSION_STATUSES = ['planned', 'in_progress', 'completed', 'skipped'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const MAX_REPS = 999;
export const MAX_LOAD_KG = 1000;

/** At most one per date. It stores `name` and `items`, so later changes never alter history. */
export interface Session {
  id: string;
  date: IsoDate;
  source: (typeof SESSION_SOURCES)[number];
  level: Level;
  dayIndex: number | null;
  rotationId: string | null;
  status: SessionStatus;
  name: Localized;
  items: ExerciseTarget[];
}

export interface SetLog {
  id: string;
  sessionId: string;
  /** The date of the session. */
  date: IsoDate;
  exerciseId: string;
  setNo: number;
  /** 0 for a timed set. */
  reps: number;
  loadKg: number | null;
  /** Null for a set of repetitions. */
  durationSeconds: number | null;
  loggedAt: Timestamp;
}
