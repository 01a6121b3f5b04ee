import type { CardioTemplate, LevelPlan, StrengthTemplate } from '../types';

const FULL_BODY_A: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Full body A', de: 'Ganzkörper A' },
  mainLifts: [
    {
      foundation: 'dumbbell-goblet-squat',
      first: 'dumbbell-goblet-squat',
      endurance: 'dumbbell-goblet-squat',
      second: 'dumbbell-front-squat',
    },
    {
      foundation: 'dumbbell-floor-press',
      first: 'dumbbell-floor-press',
      endurance: 'incline-push-up',
      second: 'dumbbell-floor-press',
    },
    {
      foundation: 'dumbbell-one-arm-row',
      first: 'dumbbell-one-arm-row',
      endurance: 'dumbbell-bent-over-row',
      second: 'dumbbell-one-arm-row',
    },
  ],
  assistance: [['glute-bridge', 'dumbbell-glute-bridge', 'single-leg-glute-bridge']],
  accessories: [
    ['prone-w-raise', 'dumbbell-reverse-fly', 'prone-t-raise'],
    ['kneeling-plank', 'dead-bug', 'plank'],
  ],
};

const FULL_BODY_B: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Full body B', de: 'Ganzkörper B' },
  mainLifts: [
    {
      foundation: 'dumbbell-deadlift',
      first: 'dumbbell-romanian-deadlift',
      endurance: 'dumbbell-romanian-deadlift',
      second: 'dumbbell-romanian-deadlift',
    },
    {
      foundation: 'dumbbell-shoulder-press',
      first: 'dumbbell-shoulder-press',
      endurance: 'dumbbell-arnold-press',
      second: 'dumbbell-shoulder-press',
    },
    {
      foundation: 'dumbbell-floor-pullover',
      first: 'dumbbell-bent-over-row',
      endurance: 'dumbbell-floor-pullover',
      second: 'dumbbell-bent-over-row',
    },
  ],
  assistance: [['supported-split-squat', 'step-up', 'reverse-lunge', 'lateral-lunge']],
  accessories: [
    ['dumbbell-biceps-curl', 'dumbbell-lateral-raise', 'dumbbell-hammer-curl'],
    ['bird-dog', 'kneeling-side-plank', 'dumbbell-suitcase-carry', 'side-plank'],
  ],
};

const FULL_BODY_C: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Full body C', de: 'Ganzkörper C' },
  mainLifts: [
    {
      foundation: 'bodyweight-squat',
      first: 'dumbbell-split-squat',
      endurance: 'dumbbell-sumo-squat',
      second: 'dumbbell-reverse-lunge',
    },
    {
      foundation: 'incline-push-up',
      first: 'incline-push-up',
      endurance: 'dumbbell-floor-press',
      second: 'push-up',
    },
    {
      foundation: 'dumbbell-bent-over-row',
      first: 'dumbbell-one-arm-row',
      endurance: 'dumbbell-one-arm-row',
      second: 'dumbbell-one-arm-row',
    },
  ],
  assistance: [['bodyweight-good-morning', 'kickstand-hip-hinge', 'dumbbell-deadlift']],
  accessories: [
    [
      'calf-raise',
      'dumbbell-floor-skull-crusher',
      'dumbbell-calf-raise',
      'dumbbell-overhead-triceps-extension',
    ],
    ['dead-bug', 'dumbbell-farmers-carry', 'reverse-crunch'],
  ],
};

const SHORT_CARDIO: CardioTemplate = {
  type: 'cardio',
  exercise: {
    foundation: 'brisk-walk',
    first: 'brisk-walk',
    endurance: 'brisk-walk',
    second: 'brisk-walk',
  },
  baseMinutes: { foundation: 20, first: 20, endurance: 25, second: 25 },
};

const LONG_CARDIO: CardioTemplate = {
  type: 'cardio',
  exercise: {
    foundation: 'brisk-walk',
    first: 'hill-walk',
    endurance: 'run-walk',
    second: 'run-walk',
  },
  baseMinutes: { foundation: 25, first: 25, endurance: 25, second: 30 },
};

/** Three full-body days with bodyweight and dumbbells, never on consecutive days. */
export const BEGINNER_PLAN: LevelPlan = {
  main: {
    light: { sets: 3, reps: '12-15', restSeconds: 60 },
    moderate: { sets: 3, reps: '10-12', restSeconds: 75 },
    medium: { sets: 3, reps: '8-10', restSeconds: 90 },
    heavy: { sets: 3, reps: '6-8', restSeconds: 105 },
    peak: { sets: 3, reps: '5-7', restSeconds: 120 },
  },
  assistance: { sets: 2, reps: '10-12', restSeconds: 60 },
  accessory: { sets: 2, reps: '10-12', restSeconds: 45 },
  holdSeconds: '20-30',
  minRepsInReserve: 2,
  days: [
    FULL_BODY_A,
    SHORT_CARDIO,
    FULL_BODY_B,
    { type: 'recovery' },
    FULL_BODY_C,
    LONG_CARDIO,
    { type: 'recovery' },
  ],
};
