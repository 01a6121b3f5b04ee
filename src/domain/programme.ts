import { countDaysBetween, type IsoDate } from './dates';
import type { Exercise } from './exercises';
import type { Localized } from './language';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const PROGRAMME_DAY_COUNT = 365;

const SECONDS_PER_REP = 4;
const SETUP_SECONDS_PER_EXERCISE = 60;

export interface ExerciseTarget {
  exerciseId: string;
  sets: number;
  /** A count ("10") or a range ("8-10"): repetitions, or seconds for a timed exercise. */
  reps: string;
  loadHint: Localized | null;
  restSeconds: number;
}

export interface ProgrammeDay {
  level: Level;
  dayIndex: number;
  kind: 'strength' | 'conditioning' | 'recovery';
  name: Localized;
  phase: Localized;
  isDeload: boolean;
  items: ExerciseTarget[];
}

export interface Rotation {
  id: string;
  name: Localized;
  description: Localized;
  minutes: number;
  items: ExerciseTarget[];
}

/** Returns 1 to 365, or null for a date before `programmeStart`. */
export function getDayIndex(programmeStart: IsoDate, date: IsoDate): number | null {
  const elapsedDays = countDaysBetween(programmeStart, date);
  return elapsedDays < 0 ? null : (elapsedDays % PROGRAMME_DAY_COUNT) + 1;
}

export function getWeekNumber(dayIndex: number): number {
  // Day 365 closes week 52 instead of opening a week of its own.
  return Math.min(Math.ceil(dayIndex / 7), 52);
}

export function parseRepRange(reps: ExerciseTarget['reps']): { min: number; max: number } {
  const bounds = reps.split('-').map(Number);
  return { min: Math.min(...bounds), max: Math.max(...bounds) };
}

/** Sums work, rest between sets and setup time, and rounds to five minutes. */
export function estimateMinutes(
  items: readonly ExerciseTarget[],
  getExercise: (exerciseId: string) => Pick<Exercise, 'measurementType' | 'isPerSide'> | undefined,
): number {
  let totalSeconds = 0;
  for (const { exerciseId, sets, reps, restSeconds } of items) {
    const exercise = getExercise(exerciseId);
    const { min, max } = parseRepRange(reps);
    const secondsPerUnit = exercise?.measurementType === 'duration' ? 1 : SECONDS_PER_REP;
    const workSeconds = ((min + max) / 2) * secondsPerUnit * (exercise?.isPerSide ? 2 : 1);
    totalSeconds += SETUP_SECONDS_PER_EXERCISE + sets * workSeconds + (sets - 1) * restSeconds;
  }
  return Math.max(5, Math.round(totalSeconds / 300) * 5);
}
