import type { IsoDate, Timestamp } from './dates';

const WORKOUT_TYPES = [
  'walking',
  'running',
  'cycling',
  'swimming',
  'hiking',
  'rowing',
  'strength',
  'intervals',
  'cardio',
  'yoga',
  'pilates',
  'mobility',
  'dance',
  'climbing',
  'martialArts',
  'ballSports',
  'racketSports',
  'winterSports',
  'other',
] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export interface Workout {
  /** A `WorkoutType`, or any other text from a restored backup. */
  type: string;
  minutes: number;
}

export interface DayActivity {
  steps: number | null;
  activeKcal: number | null;
  workouts: Workout[];
}

export interface HealthDaily extends DayActivity {
  date: IsoDate;
  fetchedAt: Timestamp;
}

/** A day's latest heart rate, from Apple Health or the ring. */
export interface HeartSample {
  date: IsoDate;
  bpm: number;
  at: Timestamp;
}

export const EMPTY_ACTIVITY: DayActivity = { steps: null, activeKcal: null, workouts: [] };

const MIN_BPM = 25;
const MAX_BPM = 250;

export function isPlausibleBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

export function toWorkoutType(type: string): WorkoutType {
  return WORKOUT_TYPES.find((knownType) => knownType === type) ?? 'other';
}

export function isSameActivity(first: DayActivity, second: DayActivity): boolean {
  return (
    first.steps === second.steps &&
    first.activeKcal === second.activeKcal &&
    first.workouts.length === second.workouts.length &&
    first.workouts.every(({ type, minutes }, index) => {
      const workout = second.workouts[index];
      return workout?.type === type && workout.minutes === minutes;
    })
  );
}

/** Returns `days` itself when `day` changes nothing, which includes an empty day without a record. */
export function upsertHealthDay(
  days: readonly HealthDaily[],
  day: HealthDaily,
): readonly HealthDaily[] {
  const storedDay = days.find(({ date }) => date === day.date);
  if (isSameActivity(storedDay ?? EMPTY_ACTIVITY, day)) return days;
  return [...days.filter((otherDay) => otherDay !== storedDay), day];
}

/** Keeps one sample per date. Returns `samples` itself unless `sample` is the newest of its date. */
export function upsertHeartSample(
  samples: readonly HeartSample[],
  sample: HeartSample,
): readonly HeartSample[] {
  if (samples.some(({ date, at }) => date === sample.date && at >= sample.at)) return samples;
  return [...samples.filter(({ date }) => date !== sample.date), sample];
}

export function findNewestSample(samples: readonly (HeartSample | null)[]): HeartSample | null {
  return samples.reduce(
    (newest, sample) => (sample && (!newest || sample.at > newest.at) ? sample : newest),
    null,
  );
}
