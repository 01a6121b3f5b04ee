import { TODAY } from './records';
import { createCustomExercise, type CustomExercise } from '../src/domain/exercises';
import type { ExerciseTarget } from '../src/domain/programme';
import type { SetLog } from '../src/domain/sessions';

/** The first exercise of day 1 at beginner level: three sets of 10-12, with 75 s of rest. */
export const SQUAT_ID = 'dumbbell-goblet-squat';

export function buildTarget(overrides: Partial<ExerciseTarget> = {}): ExerciseTarget {
  return {
    exerciseId: SQUAT_ID,
    sets: 3,
    reps: '10-12',
    loadHint: null,
    restSeconds: 75,
    ...overrides,
  };
}

export function buildLoggedSet(overrides: Partial<SetLog> = {}): SetLog {
  const { date = TODAY, exerciseId = SQUAT_ID, setNo = 1 } = overrides;
  return {
    id: `${date}/${exerciseId}/${setNo}`,
    sessionId: `session-${date}`,
    date,
    exerciseId,
    setNo,
    reps: 8,
    loadKg: 20,
    durationSeconds: null,
    loggedAt: 1,
    ...overrides,
  };
}

export function buildCustomExercise(overrides: Partial<CustomExercise> = {}): CustomExercise {
  return { ...createCustomExercise('custom-1', 'Sandbag clean'), ...overrides };
}
