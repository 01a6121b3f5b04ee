import type { CardioTemplate, IntervalTemplate, LevelPlan, StrengthTemplate } from '../types';

const LOWER_BODY_A: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Lower body A', de: 'Unterkörper A' },
  mainLifts: [
    {
      foundation: 'barbell-romanian-deadlift',
      first: 'barbell-deadlift',
      endurance: 'barbell-romanian-deadlift',
      second: 'barbell-deadlift',
    },
    {
      foundation: 'dumbbell-goblet-squat',
      first: 'machine-leg-press',
      endurance: 'machine-leg-press',
      second: 'barbell-front-squat',
    },
  ],
  assistance: [
    ['dumbbell-reverse-lunge', 'dumbbell-step-up', 'dumbbell-walking-lunge'],
    ['machine-hip-thrust', 'dumbbell-hip-thrust', 'barbell-hip-thrust'],
  ],
  accessories: [
    ['machine-lying-leg-curl', 'machine-seated-leg-curl'],
    ['machine-standing-calf-raise', 'machine-seated-calf-raise', 'dumbbell-calf-raise'],
    ['plank', 'cable-pallof-press', 'dumbbell-suitcase-carry'],
  ],
};

const UPPER_BODY_A: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Upper body A', de: 'Oberkörper A' },
  mainLifts: [
    {
      foundation: 'barbell-bench-press',
      first: 'barbell-bench-press',
      endurance: 'dumbbell-bench-press',
      second: 'barbell-bench-press',
    },
    {
      foundation: 'dumbbell-chest-supported-row',
      first: 'machine-chest-supported-row',
      endurance: 'dumbbell-chest-supported-row',
      second: 'machine-chest-supported-row',
    },
  ],
  assistance: [
    ['dumbbell-shoulder-press', 'machine-shoulder-press', 'dumbbell-arnold-press'],
    ['cable-close-grip-pulldown', 'machine-assisted-pull-up', 'cable-one-arm-pulldown'],
  ],
  accessories: [
    ['cable-face-pull', 'machine-reverse-pec-deck', 'dumbbell-reverse-fly'],
    ['dumbbell-biceps-curl', 'cable-biceps-curl', 'barbell-biceps-curl'],
    ['cable-triceps-pushdown', 'dumbbell-floor-skull-crusher'],
  ],
};

const LOWER_BODY_B: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Lower body B', de: 'Unterkörper B' },
  mainLifts: [
    {
      foundation: 'barbell-back-squat',
      first: 'barbell-back-squat',
      endurance: 'machine-hack-squat',
      second: 'barbell-back-squat',
    },
    {
      foundation: 'barbell-hip-thrust',
      first: 'barbell-romanian-deadlift',
      endurance: 'barbell-hip-thrust',
      second: 'barbell-romanian-deadlift',
    },
  ],
  assistance: [
    ['dumbbell-split-squat', 'dumbbell-bulgarian-split-squat', 'machine-single-leg-press'],
    ['sliding-leg-curl', 'machine-lying-leg-curl', 'machine-seated-leg-curl'],
  ],
  accessories: [
    ['machine-leg-extension', 'machine-hip-adduction', 'machine-hip-abduction'],
    ['machine-seated-calf-raise', 'machine-standing-calf-raise'],
    ['reverse-crunch', 'side-plank', 'cable-kneeling-crunch'],
  ],
};

const UPPER_BODY_B: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Upper body B', de: 'Oberkörper B' },
  mainLifts: [
    {
      foundation: 'barbell-overhead-press',
      first: 'barbell-overhead-press',
      endurance: 'dumbbell-shoulder-press',
      second: 'barbell-overhead-press',
    },
    {
      foundation: 'cable-lat-pulldown',
      first: 'cable-lat-pulldown',
      endurance: 'cable-lat-pulldown',
      second: 'cable-close-grip-pulldown',
    },
  ],
  assistance: [
    ['dumbbell-incline-bench-press', 'machine-chest-press', 'barbell-incline-bench-press'],
    ['dumbbell-one-arm-row', 'inverted-row', 'cable-one-arm-row'],
  ],
  accessories: [
    ['dumbbell-lateral-raise', 'machine-lateral-raise', 'cable-lateral-raise'],
    ['dumbbell-hammer-curl', 'dumbbell-incline-curl', 'cable-rope-hammer-curl'],
    ['cable-overhead-triceps-extension', 'dumbbell-overhead-triceps-extension'],
  ],
};

const CARDIO: CardioTemplate = {
  type: 'cardio',
  exercise: {
    foundation: 'brisk-walk',
    first: 'stationary-bike',
    endurance: 'stationary-bike',
    second: 'brisk-walk',
  },
  baseMinutes: { foundation: 25, first: 25, endurance: 35, second: 30 },
};

const INTERVALS: IntervalTemplate = {
  type: 'intervals',
  exercise: {
    foundation: 'stationary-bike',
    first: 'stationary-bike',
    endurance: 'running-intervals',
    second: 'stationary-bike',
  },
  baseIntervals: { foundation: 5, first: 6, endurance: 7, second: 6 },
};

/**
 * An upper/lower split. The deadlift loads the upper back, so a cardio day follows it. The squat
 * loads the lower back, so the days on either side of it have only supported rows.
 */
export const INTERMEDIATE_PLAN: LevelPlan = {
  main: {
    light: { sets: 4, reps: '10-12', restSeconds: 90 },
    moderate: { sets: 4, reps: '8-10', restSeconds: 120 },
    medium: { sets: 4, reps: '6-8', restSeconds: 120 },
    heavy: { sets: 4, reps: '5-6', restSeconds: 150 },
    peak: { sets: 4, reps: '3-5', restSeconds: 180 },
  },
  assistance: { sets: 3, reps: '8-12', restSeconds: 90 },
  accessory: { sets: 3, reps: '12-15', restSeconds: 45 },
  holdSeconds: '30-45',
  minRepsInReserve: 1,
  days: [
    LOWER_BODY_A,
    CARDIO,
    UPPER_BODY_A,
    LOWER_BODY_B,
    UPPER_BODY_B,
    INTERVALS,
    { type: 'recovery' },
  ],
};
