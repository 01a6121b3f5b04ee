import type { BreathPhase, Practice, PracticeStep } from './practices';

const MIN_HOLD_SECONDS = 20;
const TARGET_HOLD_SECONDS = 50;

export type Side = 'left' | 'right';

/** In whole seconds from the start of the practice. `endSecond` is exclusive. */
interface Interval {
  startSecond: number;
  endSecond: number;
}

/** A volume is the fill of the lungs, from 0 to 1. */
interface PhaseCue extends Interval {
  kind: 'phase';
  phase: BreathPhase;
  startVolume: number;
  endVolume: number;
}

interface NaturalBreathCue extends Interval {
  kind: 'natural_breath';
}

interface StepCue extends Interval {
  kind: 'step';
  step: PracticeStep;
  side: Side | null;
}

export type Cue = PhaseCue | NaturalBreathCue | StepCue;

type Hold = Pick<StepCue, 'step' | 'side'>;

function sumSeconds(phases: readonly BreathPhase[]): number {
  return phases.reduce((sum, { seconds }) => sum + seconds, 0);
}

/** Repeats whole cycles only. The remaining seconds are for natural breathing. */
function buildBreathCues(phases: readonly BreathPhase[], totalSeconds: number): Cue[] {
  const cycleCount = Math.floor(totalSeconds / sumSeconds(phases));
  const inhaleSeconds = sumSeconds(phases.filter(({ kind }) => kind === 'inhale'));
  const cues: Cue[] = [];
  let second = 0;
  let volume = 0;

  for (const phase of Array.from({ length: cycleCount }, () => phases).flat()) {
    const endSecond = second + phase.seconds;
    const inhaledVolume = volume + phase.seconds / inhaleSeconds;
    const endVolume = { inhale: inhaledVolume, hold: volume, exhale: 0 }[phase.kind];
    cues.push({
      kind: 'phase',
      phase,
      startSecond: second,
      endSecond,
      startVolume: volume,
      endVolume,
    });
    second = endSecond;
    volume = endVolume;
  }
  if (second < totalSeconds) {
    cues.push({ kind: 'natural_breath', startSecond: second, endSecond: totalSeconds });
  }
  return cues;
}

function listHolds(step: PracticeStep): Hold[] {
  const sides = step.isPerSide ? (['left', 'right'] as const) : [null];
  return sides.map((side) => ({ step, side }));
}

/** A short stretch omits the positions that do not fit, and a long one repeats the sequence. */
function fitHolds(steps: readonly PracticeStep[], totalSeconds: number): Hold[] {
  const holds: Hold[] = [];
  for (const stepHolds of steps.map(listHolds)) {
    const holdSeconds = totalSeconds / (holds.length + stepHolds.length);
    if (holdSeconds >= MIN_HOLD_SECONDS) holds.push(...stepHolds);
  }
  const roundCount = Math.max(1, Math.round(totalSeconds / (holds.length * TARGET_HOLD_SECONDS)));
  return Array.from({ length: roundCount }, () => holds).flat();
}

function distributeHolds(holds: readonly Hold[], totalSeconds: number): Cue[] {
  const holdSeconds = totalSeconds / holds.length;
  return holds.map((hold, index) => ({
    ...hold,
    kind: 'step',
    startSecond: Math.round(index * holdSeconds),
    endSecond: Math.round((index + 1) * holdSeconds),
  }));
}

/** Consecutive cues that cover `minutes` exactly. */
export function buildCues(practice: Practice, minutes: number): Cue[] {
  const totalSeconds = minutes * 60;
  switch (practice.type) {
    case 'breath':
      return buildBreathCues(practice.phases, totalSeconds);
    case 'stretch':
      return distributeHolds(fitHolds(practice.steps, totalSeconds), totalSeconds);
    case 'sit':
      return distributeHolds(practice.steps.flatMap(listHolds), totalSeconds);
  }
}

/** The cue at `elapsedSeconds`. The last cue also applies beyond its end. */
export function findCue(cues: readonly Cue[], elapsedSeconds: number): Cue {
  const cue = cues.findLast(({ startSecond }) => startSecond <= elapsedSeconds);
  if (!cue) throw new RangeError(`No cue starts at or before elapsedSeconds ${elapsedSeconds}`);
  return cue;
}
