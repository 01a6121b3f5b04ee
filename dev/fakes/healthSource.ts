import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, type IsoDate, MINUTE_MS, toIsoDate } from '../../src/domain/dates';
import { type DayActivity, EMPTY_ACTIVITY, type HeartSample } from '../../src/domain/health';
import type { HealthSource } from '../../src/services/healthSource';

export const HEALTH_BEHAVIORS = ['working', 'refusing', 'failing', 'stalling'] as const;
export type HealthBehavior = (typeof HEALTH_BEHAVIORS)[number];

export interface FakeHealthSource extends HealthSource {
  behavior: HealthBehavior;
}

const WORKOUT_CYCLE = [
  [{ type: 'running', minutes: 32 }],
  [],
  [
    { type: 'strength', minutes: 48 },
    { type: 'walking', minutes: 25 },
  ],
  [],
];

/** A stable number from 0 to `range - 1` that differs between neighbouring dates. */
function hashDate(date: IsoDate, range: number): number {
  return (Math.abs(countDaysBetween('2027-01-11', date)) * 2749) % range;
}

function createActivity(date: IsoDate): DayActivity {
  return {
    steps: 6204 + hashDate(date, 6000),
    activeKcal: 386 + hashDate(date, 300),
    workouts: WORKOUT_CYCLE[hashDate(date, WORKOUT_CYCLE.length)] ?? [],
  };
}

function createHeartSample(date: IsoDate): HeartSample | null {
  const at = parseISO(`${date}T${date === toIsoDate(new Date()) ? '07:02' : '21:40'}`).getTime();
  return at <= Date.now() ? { date, bpm: 58 + hashDate(date, 14), at } : null;
}

export function createFakeHealthSource(): FakeHealthSource {
  /** As in HealthKit, a refused read succeeds with `refusedResult`. */
  async function createResponse<Result>(result: Result, refusedResult: Result): Promise<Result> {
    const { behavior } = healthSource;
    if (behavior === 'failing') throw new Error('The health query failed');
    if (behavior === 'stalling') await new Promise((resolve) => setTimeout(resolve, MINUTE_MS));
    return behavior === 'refusing' ? refusedResult : result;
  }

  const healthSource: FakeHealthSource = {
    behavior: 'working',
    requestAccess: () => createResponse(true, false),
    readDay: (date) => createResponse(createActivity(date), EMPTY_ACTIVITY),
    getLatestHeartRate: (date) => createResponse(createHeartSample(date), null),
  };
  return healthSource;
}
