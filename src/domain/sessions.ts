import type { IsoDate, Timestamp } from './dates';
import type { Localized } from './language';
import type { ExerciseTarget, Level, ProgrammeDay, Rotation } from './programme';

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

/** What a session prescribes. A date without a stored session shows its scheduled plan. */
export type SessionPlan = Omit<Session, 'id' | 'date' | 'status'>;

export function createProgrammePlan({ level, dayIndex, name, items }: ProgrammeDay): SessionPlan {
  return { source: 'programme', level, dayIndex, rotationId: null, name, items };
}

export function createRotationPlan({ id, name, items }: Rotation, level: Level): SessionPlan {
  return { source: 'rotation', level, dayIndex: null, rotationId: id, name, items };
}

/** Compares origins only, so a session with swapped exercises still matches its plan. */
export function isSamePlan(first: SessionPlan, second: SessionPlan): boolean {
  return first.source === 'rotation'
    ? first.rotationId === second.rotationId
    : first.dayIndex === second.dayIndex && first.level === second.level;
}

export function isClosed(status: SessionStatus): status is 'completed' | 'skipped' {
  return status === 'completed' || status === 'skipped';
}

/**
 * An open session's status follows from `setCount`. Sets and sessions are separate writes, so
 * `storedStatus` can be stale after a kill.
 */
export function resolveStatus(storedStatus: SessionStatus, setCount: number): SessionStatus {
  if (isClosed(storedStatus)) return storedStatus;
  return setCount > 0 ? 'in_progress' : 'planned';
}

export function sumVolumeKg(setLogs: readonly SetLog[]): number {
  return setLogs.reduce((total, { reps, loadKg }) => total + reps * (loadKg ?? 0), 0);
}
