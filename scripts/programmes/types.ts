import type { Localized } from '../../src/domain/language';
import type { ExerciseTarget } from '../../src/domain/programme';

/** A span of phases that share their main lifts. */
export type Cycle = 'foundation' | 'first' | 'endurance' | 'second';

/** The relative load of the main lifts. Each level maps it to sets, reps and rest. */
export type Intensity = 'light' | 'moderate' | 'medium' | 'heavy' | 'peak';

export type RepsInReserve = 1 | 2 | 3;

export type Prescription = Pick<ExerciseTarget, 'sets' | 'reps' | 'restSeconds'>;

/** Exercise ids that alternate by block, starting with the first. */
export type BlockOptions = readonly [string, string, ...string[]];

export interface Phase {
  name: Localized;
  cycle: Cycle;
  /** One entry per four-week block. */
  blockIntensities: readonly Intensity[];
  /** Added to the sets of every assistance lift. */
  extraAssistanceSets: number;
  /** The lower bound on reps in reserve during this phase. */
  minRepsInReserve: RepsInReserve;
}

export interface WeekStep {
  isDeload: boolean;
  repsInReserve: RepsInReserve;
  extraMainSets: number;
  extraIntervals: number;
  extraCardioMinutes: number;
}

export interface Week extends WeekStep {
  phase: Phase;
  intensity: Intensity;
  /** Zero-based, counted over the whole year. */
  blockIndex: number;
}

export interface StrengthTemplate {
  type: 'strength';
  name: Localized;
  mainLifts: readonly Record<Cycle, string>[];
  /** Multi-joint lifts that follow the main lifts. */
  assistance: readonly BlockOptions[];
  /** Single-joint, core and grip exercises that end the session. */
  accessories: readonly BlockOptions[];
}

export interface CardioTemplate {
  type: 'cardio';
  exercise: Record<Cycle, string>;
  baseMinutes: Record<Cycle, number>;
}

export interface IntervalTemplate {
  type: 'intervals';
  exercise: Record<Cycle, string>;
  baseIntervals: Record<Cycle, number>;
}

export type DayTemplate =
  StrengthTemplate | CardioTemplate | IntervalTemplate | { type: 'recovery' };

export interface LevelPlan {
  main: Record<Intensity, Prescription>;
  assistance: Prescription;
  accessory: Prescription;
  /** Replaces `accessory.reps` for a timed exercise. */
  holdSeconds: string;
  /** The lower bound on reps in reserve at this level. */
  minRepsInReserve: RepsInReserve;
  /** Seven templates, in the order of the week's days. */
  days: readonly DayTemplate[];
}
