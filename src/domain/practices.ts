import type { IsoDate } from './dates';

export const PRACTICE_MINUTES = [2, 5, 10, 15, 20] as const;
export type PracticeMinutes = (typeof PRACTICE_MINUTES)[number];

export interface PracticeLog {
  id: string;
  date: IsoDate;
  practiceId: string;
  minutesPlanned: number;
  minutesDone: number;
}
