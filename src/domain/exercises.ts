import type { Localized } from './language';

export const MUSCLE_GROUPS = [
  'chest',
  'upper_back',
  'lower_back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'glutes',
  'quadriceps',
  'hamstrings',
  'adductors',
  'calves',
  'neck',
  'full_body',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const EQUIPMENT_TYPES = [
  'bodyweight',
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'cable',
  'machine',
  'pull_up_bar',
] as const;
export type Equipment = (typeof EQUIPMENT_TYPES)[number];

export const MOVEMENT_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'elbow_flexion',
  'elbow_extension',
  'shoulder_raise',
  'knee_extension',
  'knee_flexion',
  'hip_extension',
  'hip_abduction',
  'hip_adduction',
  'calf_raise',
  'core_flexion',
  'core_stability',
  'core_rotation',
  'carry',
  'grip',
  'conditioning',
  'mobility',
] as const;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

export const MEASUREMENT_TYPES = ['reps', 'duration'] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

export interface Exercise {
  id: string;
  name: Localized;
  instructions: Localized<string[]>;
  cues: Localized<string[]>;
  muscleGroup: MuscleGroup;
  secondaryMuscles: MuscleGroup[];
  equipment: Equipment;
  measurementType: MeasurementType;
  movementPattern: MovementPattern;
  /** Set on conditioning that is kept up for many minutes, such as a walk. */
  isSteadyCardio?: boolean;
  isPerSide: boolean;
}

/** An exercise that the user wrote. It is archived, never deleted, because sets refer to it. */
export interface CustomExercise {
  id: string;
  name: string;
  notes: string;
  muscleGroup: MuscleGroup;
  equipment: Equipment;
  measurementType: MeasurementType;
  movementPattern: MovementPattern;
  isPerSide: boolean;
  isArchived: boolean;
}

export const MAX_EXERCISE_NAME_LENGTH = 80;
export const MAX_EXERCISE_NOTES_LENGTH = 1000;

export function createCustomExercise(id: string, name: string): CustomExercise {
  return {
    id,
    name,
    notes: '',
    muscleGroup: 'full_body',
    equipment: 'bodyweight',
    measurementType: 'reps',
    movementPattern: 'conditioning',
    isPerSide: false,
    isArchived: false,
  };
}

/** Each line of `notes` becomes one step of the instructions. */
export function convertCustomExercise(customExercise: CustomExercise): Exercise {
  const { name, notes, ...attributes } = customExercise;
  const steps = notes.split('\n').filter((line) => line.trim() !== '');
  return {
    ...attributes,
    name: { en: name, de: name },
    instructions: { en: steps, de: steps },
    cues: { en: [], de: [] },
    secondaryMuscles: [],
  };
}
