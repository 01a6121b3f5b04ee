import type { IsoDate } from '../domain/dates';
import type { DayActivity, HeartSample } from '../domain/health';

/** Read-only access to the phone's health data. Dates are local calendar days. */
export interface HealthSource {
  /** Shows the system prompt. Resolves to false when nothing is readable afterwards. */
  requestAccess(): Promise<boolean>;
  readDay(date: IsoDate): Promise<DayActivity>;
  getLatestHeartRate(date: IsoDate): Promise<HeartSample | null>;
}
