import type { IsoDate, Timestamp } from './dates';

export interface Workout {
  type: string;
  minutes: number;
}

export interface HealthDaily {
  date: IsoDate;
  steps: number | null;
  activeKcal: number | null;
  workouts: Workout[];
  fetchedAt: Timestamp;
}

export interface HeartSample {
  date: IsoDate;
  bpm: number;
  at: Timestamp;
}
