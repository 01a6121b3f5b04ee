import { DEFAULT_NOW, TODAY } from './records';
import type { PracticeLog } from '../src/domain/practices';
import { createTimer, type TimerRecord } from '../src/domain/timer';

/** Five minutes of box breathing, started at `DEFAULT_NOW`. */
export function buildTimer(overrides: Partial<TimerRecord> = {}): TimerRecord {
  const plan = { id: 'run-1', practiceId: 'box-breathing', minutesPlanned: 5 } as const;
  return { ...createTimer(plan, Date.parse(DEFAULT_NOW)), ...overrides };
}

export function buildPracticeLog(overrides: Partial<PracticeLog> = {}): PracticeLog {
  return {
    id: 'run-1',
    date: TODAY,
    practiceId: 'box-breathing',
    minutesPlanned: 5,
    minutesDone: 5,
    ...overrides,
  };
}
