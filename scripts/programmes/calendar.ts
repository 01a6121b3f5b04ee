import type { Phase, Week, WeekStep } from './types';

/** Thirteen blocks of four weeks, shared by all levels so that a level change keeps the phase. */
const PHASES: readonly Phase[] = [
  {
    name: { en: 'Foundation', de: 'Grundlage' },
    cycle: 'foundation',
    blockIntensities: ['moderate', 'moderate'],
    extraAssistanceSets: 0,
    minRepsInReserve: 2,
  },
  {
    name: { en: 'Muscle I', de: 'Aufbau I' },
    cycle: 'first',
    blockIntensities: ['moderate', 'medium'],
    extraAssistanceSets: 1,
    minRepsInReserve: 1,
  },
  {
    name: { en: 'Strength', de: 'Kraft' },
    cycle: 'first',
    blockIntensities: ['heavy', 'heavy'],
    extraAssistanceSets: 0,
    minRepsInReserve: 1,
  },
  {
    name: { en: 'Endurance', de: 'Kraftausdauer' },
    cycle: 'endurance',
    blockIntensities: ['light', 'light'],
    extraAssistanceSets: 1,
    minRepsInReserve: 2,
  },
  {
    name: { en: 'Muscle II', de: 'Aufbau II' },
    cycle: 'second',
    blockIntensities: ['moderate', 'medium'],
    extraAssistanceSets: 1,
    minRepsInReserve: 1,
  },
  {
    name: { en: 'Peak', de: 'Höchstform' },
    cycle: 'second',
    blockIntensities: ['heavy', 'peak'],
    extraAssistanceSets: 0,
    minRepsInReserve: 1,
  },
  {
    name: { en: 'Transition', de: 'Übergang' },
    cycle: 'second',
    blockIntensities: ['medium'],
    extraAssistanceSets: 0,
    minRepsInReserve: 2,
  },
];

/** The weeks of one block: baseline, more effort, more sets, deload. */
const WEEK_STEPS: readonly WeekStep[] = [
  { isDeload: false, repsInReserve: 3, extraMainSets: 0, extraIntervals: 0, extraCardioMinutes: 0 },
  { isDeload: false, repsInReserve: 2, extraMainSets: 0, extraIntervals: 1, extraCardioMinutes: 5 },
  {
    isDeload: false,
    repsInReserve: 1,
    extraMainSets: 1,
    extraIntervals: 2,
    extraCardioMinutes: 10,
  },
  {
    isDeload: true,
    repsInReserve: 3,
    extraMainSets: 0,
    extraIntervals: -2,
    extraCardioMinutes: -5,
  },
];

export function listWeeks(): Week[] {
  const blocks = PHASES.flatMap((phase) =>
    phase.blockIntensities.map((intensity) => ({ phase, intensity })),
  );
  return blocks.flatMap((block, blockIndex) =>
    WEEK_STEPS.map((step) => ({ ...block, ...step, blockIndex })),
  );
}

export function selectBlockOption(options: readonly string[], { blockIndex }: Week): string {
  const exerciseId = options[blockIndex % options.length];
  if (exerciseId === undefined) throw new Error('options must not be empty.');
  return exerciseId;
}
