import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { type IsoDate, shiftDate, toIsoDate } from '../domain/dates';
import {
  type DayActivity,
  EMPTY_ACTIVITY,
  type HeartSample,
  isPlausibleBpm,
  isSameActivity,
  type WorkoutType,
} from '../domain/health';
import type { HealthSource } from '../services/healthSource';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const AUTHORIZATION = {
  toRead: [STEPS, ACTIVE_ENERGY, HEART_RATE, 'HKWorkoutTypeIdentifier'],
} as const;

const PROBE_DAY_COUNT = 30;
const NO_LIMIT = 0;

const WORKOUT_TYPE_BY_ACTIVITY: Partial<Record<WorkoutActivityType, WorkoutType>> = {
  [WorkoutActivityType.walking]: 'walking',
  [WorkoutActivityType.running]: 'running',
  [WorkoutActivityType.cycling]: 'cycling',
  [WorkoutActivityType.swimming]: 'swimming',
  [WorkoutActivityType.hiking]: 'hiking',
  [WorkoutActivityType.rowing]: 'rowing',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength',
  [WorkoutActivityType.coreTraining]: 'strength',
  [WorkoutActivityType.highIntensityIntervalTraining]: 'intervals',
  [WorkoutActivityType.crossTraining]: 'cardio',
  [WorkoutActivityType.elliptical]: 'cardio',
  [WorkoutActivityType.jumpRope]: 'cardio',
  [WorkoutActivityType.mixedCardio]: 'cardio',
  [WorkoutActivityType.stairClimbing]: 'cardio',
  [WorkoutActivityType.yoga]: 'yoga',
  [WorkoutActivityType.pilates]: 'pilates',
  [WorkoutActivityType.flexibility]: 'mobility',
  [WorkoutActivityType.cooldown]: 'mobility',
  [WorkoutActivityType.cardioDance]: 'dance',
  [WorkoutActivityType.socialDance]: 'dance',
  [WorkoutActivityType.climbing]: 'climbing',
  [WorkoutActivityType.boxing]: 'martialArts',
  [WorkoutActivityType.kickboxing]: 'martialArts',
  [WorkoutActivityType.martialArts]: 'martialArts',
  [WorkoutActivityType.basketball]: 'ballSports',
  [WorkoutActivityType.handball]: 'ballSports',
  [WorkoutActivityType.soccer]: 'ballSports',
  [WorkoutActivityType.volleyball]: 'ballSports',
  [WorkoutActivityType.badminton]: 'racketSports',
  [WorkoutActivityType.squash]: 'racketSports',
  [WorkoutActivityType.tableTennis]: 'racketSports',
  [WorkoutActivityType.tennis]: 'racketSports',
  [WorkoutActivityType.crossCountrySkiing]: 'winterSports',
  [WorkoutActivityType.downhillSkiing]: 'winterSports',
  [WorkoutActivityType.snowboarding]: 'winterSports',
};

/** `strictStartDate` assigns a sample that spans midnight to one day only. */
function createDateFilter(firstDate: IsoDate, lastDate: IsoDate) {
  const endDate = parseISO(shiftDate(lastDate, 1));
  return { date: { startDate: parseISO(firstDate), endDate, strictStartDate: true } };
}

type DateFilter = ReturnType<typeof createDateFilter>;

/** Statistics queries merge the phone's and the watch's samples, which a plain sum counts twice. */
async function queryActivity(filter: DateFilter): Promise<DayActivity> {
  const [steps, energy, workouts] = await Promise.all([
    queryStatisticsForQuantity(STEPS, ['cumulativeSum'], { filter, unit: 'count' }),
    queryStatisticsForQuantity(ACTIVE_ENERGY, ['cumulativeSum'], { filter, unit: 'kcal' }),
    queryWorkoutSamples({ filter, limit: NO_LIMIT, ascending: true }),
  ]);
  return {
    steps: steps.sumQuantity ? Math.round(steps.sumQuantity.quantity) : null,
    activeKcal: energy.sumQuantity ? Math.round(energy.sumQuantity.quantity) : null,
    workouts: workouts.map(({ workoutActivityType, duration }) => ({
      type: WORKOUT_TYPE_BY_ACTIVITY[workoutActivityType] ?? 'other',
      minutes: Math.round(duration.quantity / 60),
    })),
  };
}

async function queryLatestHeartRate(filter: DateFilter): Promise<HeartSample | null> {
  const [sample] = await queryQuantitySamples(HEART_RATE, {
    filter,
    limit: 1,
    ascending: false,
    unit: 'count/min',
  });
  if (!sample || !isPlausibleBpm(sample.quantity)) return null;
  const at = sample.startDate.getTime();
  return { date: toIsoDate(at), bpm: Math.round(sample.quantity), at };
}

/** A query before the first prompt can crash, and resetting the privacy settings undoes the prompt. */
async function assertAuthorizationRequested(): Promise<void> {
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  if (status !== AuthorizationRequestStatus.unnecessary) {
    throw new Error(`HealthKit authorization has not been requested: status is ${status}`);
  }
}

const healthSource: HealthSource = {
  async requestAccess() {
    if (!isHealthDataAvailable() || !(await requestAuthorization(AUTHORIZATION))) return false;
    // HealthKit hides a refusal to read: it looks the same as having no data.
    const today = toIsoDate(new Date());
    const filter = createDateFilter(shiftDate(today, 1 - PROBE_DAY_COUNT), today);
    const [activity, heartSample] = await Promise.all([
      queryActivity(filter),
      queryLatestHeartRate(filter),
    ]);
    return heartSample !== null || !isSameActivity(activity, EMPTY_ACTIVITY);
  },

  async readDay(date) {
    await assertAuthorizationRequested();
    return queryActivity(createDateFilter(date, date));
  },

  async getLatestHeartRate(date) {
    await assertAuthorizationRequested();
    return queryLatestHeartRate(createDateFilter(date, date));
  },
};

export function createHealthSource(): HealthSource | null {
  return Platform.OS === 'ios' ? healthSource : null;
}
