import { countDaysBetween, type IsoDate } from './dates';
import type { Localized } from './language';

export const PRACTICE_TYPES = ['breath', 'stretch', 'sit'] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];

export const PRACTICE_MINUTES = [2, 5, 10, 15, 20] as const;
export type PracticeMinutes = (typeof PRACTICE_MINUTES)[number];

/** The date from which suggestions are counted. */
const SUGGESTION_EPOCH: IsoDate = '2000-01-01';

export interface BreathPhase {
  kind: 'inhale' | 'hold' | 'exhale';
  label: Localized;
  seconds: number;
}

/** A position of a stretch, or a stage of a sit. */
export interface PracticeStep {
  name: Localized;
  instruction: Localized;
  isPerSide: boolean;
}

export type Practice = {
  id: string;
  name: Localized;
  pattern: Localized;
  guidance: Localized;
  caution: Localized | null;
} & (
  { type: 'breath'; phases: BreathPhase[] } | { type: 'stretch' | 'sit'; steps: PracticeStep[] }
);

export interface PracticeLog {
  id: string;
  date: IsoDate;
  practiceId: string;
  minutesPlanned: number;
  minutesDone: number;
}

/** A stretch on a recovery day, otherwise breath and sit in turn. Never one with a caution. */
export function suggestPractice(
  practices: readonly Practice[],
  date: IsoDate,
  isRecoveryDay: boolean,
): Practice {
  const dayNumber = Math.abs(countDaysBetween(SUGGESTION_EPOCH, date));
  const alternatingType = dayNumber % 2 === 0 ? 'breath' : 'sit';
  const type = isRecoveryDay ? 'stretch' : alternatingType;
  const candidates = practices.filter((practice) => practice.type === type && !practice.caution);
  // Breath and sit occur every second day, so `dayNumber` alone would skip half of the candidates.
  const rotationIndex = isRecoveryDay ? dayNumber : Math.floor(dayNumber / 2);
  const suggestion = candidates[rotationIndex % candidates.length];
  if (!suggestion) throw new Error(`practices has no "${type}" practice without a caution`);
  return suggestion;
}
