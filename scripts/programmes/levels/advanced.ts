import type { CardioTemplate, LevelPlan, StrengthTemplate } from '../types';

const LOWER_BODY: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Lower body', de: 'Unterkörper' },
  mainLifts: [
    {
      foundation: 'barbell-pause-squat',
      first: 'barbell-back-squat',
      endurance: 'machine-hack-squat',
      second: 'barbell-back-squat',
    },
    {
      foundation: 'barbell-romanian-deadlift',
      first: 'barbell-romanian-deadlift',
      endurance: 'barbell-hip-thrust',
      second: 'barbell-romanian-deadlift',
    },
  ],
  assistance: [
    ['machine-leg-press', 'dumbbell-bulgarian-split-squat', 'machine-single-leg-press'],
    ['machine-seated-leg-curl', 'machine-lying-leg-curl'],
  ],
  accessories: [
    ['machine-leg-extension', 'machine-hip-adduction', 'dumbbell-heel-elevated-squat'],
    ['machine-standing-calf-raise', 'barbell-calf-raise'],
    ['cable-kneeling-crunch', 'hanging-knee-raise', 'hollow-hold'],
  ],
};

const UPPER_BODY: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Upper body', de: 'Oberkörper' },
  mainLifts: [
    {
      foundation: 'barbell-overhead-press',
      first: 'barbell-overhead-press',
      endurance: 'dumbbell-shoulder-press',
      second: 'barbell-overhead-press',
    },
    {
      foundation: 'dumbbell-chest-supported-row',
      first: 'machine-chest-supported-row',
      endurance: 'dumbbell-chest-supported-row',
      second: 'machine-chest-supported-row',
    },
  ],
  assistance: [
    ['dumbbell-bench-press', 'barbell-close-grip-bench-press', 'machine-chest-press'],
    ['cable-lat-pulldown', 'cable-one-arm-pulldown', 'cable-close-grip-pulldown'],
  ],
  accessories: [
    ['cable-face-pull', 'machine-reverse-pec-deck', 'cable-reverse-fly'],
    ['cable-straight-arm-pulldown', 'dumbbell-floor-pullover'],
    ['cable-overhead-triceps-extension', 'cable-triceps-pushdown'],
  ],
};

const LEGS: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Legs', de: 'Beine' },
  mainLifts: [
    {
      foundation: 'barbell-trap-bar-deadlift',
      first: 'barbell-deadlift',
      endurance: 'barbell-romanian-deadlift',
      second: 'barbell-deadlift',
    },
    {
      foundation: 'machine-hack-squat',
      first: 'barbell-front-squat',
      endurance: 'machine-leg-press',
      second: 'barbell-pause-squat',
    },
  ],
  assistance: [
    ['dumbbell-walking-lunge', 'barbell-reverse-lunge', 'dumbbell-step-up'],
    ['barbell-hip-thrust', 'machine-hip-thrust'],
  ],
  accessories: [
    ['machine-lying-leg-curl', 'machine-seated-leg-curl'],
    ['machine-seated-calf-raise', 'dumbbell-calf-raise'],
    ['cable-pallof-press', 'side-plank', 'hanging-leg-raise'],
  ],
};

const PUSH: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Push', de: 'Drücken' },
  mainLifts: [
    {
      foundation: 'barbell-bench-press',
      first: 'barbell-bench-press',
      endurance: 'dumbbell-incline-bench-press',
      second: 'barbell-bench-press',
    },
    {
      foundation: 'dumbbell-incline-bench-press',
      first: 'barbell-incline-bench-press',
      endurance: 'parallel-bar-dip',
      second: 'barbell-incline-bench-press',
    },
  ],
  assistance: [['dumbbell-shoulder-press', 'machine-shoulder-press', 'barbell-landmine-press']],
  accessories: [
    ['cable-chest-fly', 'machine-pec-deck', 'cable-low-to-high-fly'],
    ['dumbbell-lateral-raise', 'cable-lateral-raise', 'machine-lateral-raise'],
    ['barbell-skull-crusher', 'dumbbell-overhead-triceps-extension'],
    ['cable-external-rotation', 'dumbbell-external-rotation'],
  ],
};

const PULL: StrengthTemplate = {
  type: 'strength',
  name: { en: 'Pull', de: 'Ziehen' },
  mainLifts: [
    { foundation: 'chin-up', first: 'pull-up', endurance: 'cable-lat-pulldown', second: 'pull-up' },
    {
      foundation: 'barbell-t-bar-row',
      first: 'barbell-pendlay-row',
      endurance: 'barbell-t-bar-row',
      second: 'barbell-pendlay-row',
    },
  ],
  assistance: [['cable-one-arm-row', 'cable-close-grip-pulldown', 'cable-one-arm-pulldown']],
  accessories: [
    ['dumbbell-shrug', 'barbell-shrug'],
    ['barbell-biceps-curl', 'barbell-preacher-curl', 'dumbbell-biceps-curl'],
    ['dumbbell-hammer-curl', 'cable-rope-hammer-curl', 'barbell-reverse-curl'],
    ['dumbbell-farmers-carry', 'dead-hang'],
  ],
};

const CARDIO: CardioTemplate = {
  type: 'cardio',
  exercise: {
    foundation: 'stationary-bike',
    first: 'brisk-walk',
    endurance: 'easy-run',
    second: 'stationary-bike',
  },
  baseMinutes: { foundation: 30, first: 35, endurance: 35, second: 35 },
};

/**
 * Lower, upper, legs, push, pull. The push day separates the deadlift from the pull day, so it has
 * no lift that loads the upper back, and the pull day has none that loads the shoulders.
 */
export const ADVANCED_PLAN: LevelPlan = {
  main: {
    light: { sets: 4, reps: '10-12', restSeconds: 120 },
    moderate: { sets: 4, reps: '8-10', restSeconds: 150 },
    medium: { sets: 4, reps: '6-8', restSeconds: 180 },
    heavy: { sets: 4, reps: '4-5', restSeconds: 210 },
    peak: { sets: 5, reps: '2-3', restSeconds: 210 },
  },
  assistance: { sets: 3, reps: '8-12', restSeconds: 120 },
  accessory: { sets: 3, reps: '12-15', restSeconds: 75 },
  holdSeconds: '30-45',
  minRepsInReserve: 1,
  days: [LOWER_BODY, UPPER_BODY, CARDIO, LEGS, PUSH, PULL, { type: 'recovery' }],
};
