import { type SampleDay, toTimestamp } from './sampleDay';
import { getBundledExercise } from '../../src/content/exercises';
import { getProgrammeDay } from '../../src/content/programme';
import { MINUTE_MS } from '../../src/domain/dates';
import type { Equipment, Exercise, MovementPattern } from '../../src/domain/exercises';
import {
  type ExerciseTarget,
  type Level,
  parseRepRange,
  PROGRAMME_DAY_COUNT,
} from '../../src/domain/programme';
import type { Session, SetLog } from '../../src/domain/sessions';

export const SAMPLE_LEVEL: Level = 'intermediate';

const HEAVY_SETS_PER_WEEK = 100;
/** Loads approach 1.6 times their start and gain half of that in this many days. */
const HALF_GAIN_DAYS = 200;
const MAX_GAIN = 0.6;

const LOADS: Partial<Record<Equipment, { startKg: number; stepKg: number }>> = {
  barbell: { startKg: 50, stepKg: 2.5 },
  dumbbell: { startKg: 16, stepKg: 1 },
  kettlebell: { startKg: 16, stepKg: 4 },
  cable: { startKg: 35, stepKg: 2.5 },
  machine: { startKg: 45, stepKg: 2.5 },
};

const LOAD_FACTORS: Partial<Record<MovementPattern, number>> = {
  squat: 1.3,
  hinge: 1.5,
  vertical_push: 0.7,
  elbow_flexion: 0.55,
  elbow_extension: 0.55,
  shoulder_raise: 0.4,
};

function calculateLoad(exercise: Exercise, elapsedDays: number, isDeload: boolean): number | null {
  const load = LOADS[exercise.equipment];
  if (!load || exercise.movementPattern === 'conditioning') return null;
  const gain = 1 + (MAX_GAIN * elapsedDays) / (elapsedDays + HALF_GAIN_DAYS);
  const factor = (LOAD_FACTORS[exercise.movementPattern] ?? 1) * gain * (isDeload ? 0.85 : 1);
  return Math.round((load.startKg * factor) / load.stepKg) * load.stepKg;
}

/** Spreads the day's share of `HEAVY_SETS_PER_WEEK` over `items`. */
function spreadHeavySets(items: readonly ExerciseTarget[], elapsedDays: number): ExerciseTarget[] {
  const countSetsBefore = (dayCount: number) => Math.floor((dayCount * HEAVY_SETS_PER_WEEK) / 7);
  const setCount = countSetsBefore(elapsedDays + 1) - countSetsBefore(elapsedDays);
  return items.map((item, index) => ({
    ...item,
    sets: Math.ceil((setCount - index) / items.length),
  }));
}

function createSets(day: SampleDay, session: Session, isDeload: boolean): SetLog[] {
  const { date, elapsedDays, random } = day;
  const sets: SetLog[] = [];
  const startedAt = toTimestamp(date, '06:15');
  for (const target of session.items) {
    const exercise = getBundledExercise(target.exerciseId);
    if (!exercise) throw new Error(`No bundled exercise has id "${target.exerciseId}"`);
    const isTimed = exercise.measurementType === 'duration';
    const { min, max } = parseRepRange(target.reps);
    for (let setNo = 1; setNo <= target.sets; setNo++) {
      const amount = random.pickInteger(min, max);
      sets.push({
        id: random.createId(),
        sessionId: session.id,
        date,
        exerciseId: exercise.id,
        setNo,
        reps: isTimed ? 0 : amount,
        loadKg: calculateLoad(exercise, elapsedDays, isDeload),
        durationSeconds: isTimed ? amount : null,
        loggedAt: startedAt + sets.length * 2 * MINUTE_MS,
      });
    }
  }
  return sets;
}

export function createTraining(day: SampleDay): { session: Session[]; setLog: SetLog[] } {
  const { date, elapsedDays, isHeavy, random } = day;
  if (!isHeavy && random.pickBoolean(0.12)) return { session: [], setLog: [] };

  const dayIndex = (elapsedDays % PROGRAMME_DAY_COUNT) + 1;
  const { name, items, isDeload } = getProgrammeDay(SAMPLE_LEVEL, dayIndex);
  const isSkipped = !isHeavy && random.pickBoolean(0.08);
  const session: Session = {
    id: random.createId(),
    date,
    source: 'programme',
    level: SAMPLE_LEVEL,
    dayIndex,
    rotationId: null,
    status: isSkipped ? 'skipped' : 'completed',
    name,
    items: isHeavy ? spreadHeavySets(items, elapsedDays) : items,
  };
  return { session: [session], setLog: isSkipped ? [] : createSets(day, session, isDeload) };
}
