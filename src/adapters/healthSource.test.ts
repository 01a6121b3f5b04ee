import {
  AuthorizationRequestStatus,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit/types';
import { Platform } from 'react-native';

import { createHealthSource } from './healthSource';
import type { HealthSource } from '../services/healthSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual<object>('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = jest.requireMock<{
  getRequestStatusForAuthorization: jest.Mock;
  isHealthDataAvailable: jest.Mock;
  queryQuantitySamples: jest.Mock;
  queryStatisticsForQuantity: jest.Mock;
  queryWorkoutSamples: jest.Mock;
  requestAuthorization: jest.Mock;
}>('@kingstinct/react-native-healthkit');

const DATE = '2027-03-28';
const heartRateSample = { quantity: 57.6, startDate: new Date(`${DATE}T07:02:00`) };
const workoutSample = {
  workoutActivityType: WorkoutActivityType.running,
  duration: { quantity: 1930 },
};

function createIosSource(): HealthSource {
  const healthSource = createHealthSource();
  if (!healthSource) throw new Error('createHealthSource returned null on iOS');
  return healthSource;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${DATE}T12:00:00`) });
  jest.restoreAllMocks();
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.requestAuthorization.mockResolvedValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.unnecessary,
  );
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
  healthKit.queryWorkoutSamples.mockResolvedValue([]);
  healthKit.queryQuantitySamples.mockResolvedValue([]);
});

test('there is no health source on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createHealthSource()).toBeNull();
});

test('access is requested for reading four types and for writing none', async () => {
  await createIosSource().requestAccess();

  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierStepCount',
      'HKQuantityTypeIdentifierActiveEnergyBurned',
      'HKQuantityTypeIdentifierHeartRate',
      'HKWorkoutTypeIdentifier',
    ],
  });
});

test('access counts as refused when nothing is readable', async () => {
  expect(await createIosSource().requestAccess()).toBe(false);
});

test('the probe covers the last 30 days', async () => {
  await createIosSource().requestAccess();

  expect(healthKit.queryWorkoutSamples.mock.lastCall).toMatchObject([
    {
      filter: {
        date: {
          startDate: new Date('2027-02-27T00:00:00'),
          endDate: new Date('2027-03-29T00:00:00'),
        },
      },
    },
  ]);
});

test.each([
  ['queryStatisticsForQuantity', { sumQuantity: { quantity: 12 } }],
  ['queryWorkoutSamples', [workoutSample]],
  ['queryQuantitySamples', [heartRateSample]],
] as const)('access counts as granted when only %s has data', async (query, result) => {
  healthKit[query].mockResolvedValue(result);
  expect(await createIosSource().requestAccess()).toBe(true);
});

test('nothing is queried before authorization has been requested', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.shouldRequest,
  );

  await expect(createIosSource().readDay(DATE)).rejects.toThrow();
  await expect(createIosSource().getLatestHeartRate(DATE)).rejects.toThrow();
  expect(healthKit.queryStatisticsForQuantity).not.toHaveBeenCalled();
  expect(healthKit.queryQuantitySamples).not.toHaveBeenCalled();
});

test('sums run from local midnight to local midnight on a 23-hour day', async () => {
  await createIosSource().readDay(DATE);

  const startDate = new Date('2027-03-28T00:00:00+01:00');
  const endDate = new Date('2027-03-29T00:00:00+02:00');
  const filter = { date: { startDate, endDate, strictStartDate: true } };
  expect(healthKit.queryStatisticsForQuantity.mock.calls).toEqual([
    ['HKQuantityTypeIdentifierStepCount', ['cumulativeSum'], { filter, unit: 'count' }],
    ['HKQuantityTypeIdentifierActiveEnergyBurned', ['cumulativeSum'], { filter, unit: 'kcal' }],
  ]);
});

test('a missing sum is null, not 0', async () => {
  expect(await createIosSource().readDay(DATE)).toMatchObject({ steps: null, activeKcal: null });
});

test('a fractional sum is rounded', async () => {
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity: { quantity: 85.6 } });
  expect(await createIosSource().readDay(DATE)).toMatchObject({ steps: 86, activeKcal: 86 });
});

test('workouts have a type and minutes', async () => {
  healthKit.queryWorkoutSamples.mockResolvedValue([
    workoutSample,
    { workoutActivityType: WorkoutActivityType.curling, duration: { quantity: 600 } },
  ]);

  expect((await createIosSource().readDay(DATE)).workouts).toEqual([
    { type: 'running', minutes: 32 },
    { type: 'other', minutes: 10 },
  ]);
});

test('the latest heart rate has whole beats and its time', async () => {
  healthKit.queryQuantitySamples.mockResolvedValue([heartRateSample]);

  expect(await createIosSource().getLatestHeartRate(DATE)).toEqual({
    date: DATE,
    bpm: 58,
    at: heartRateSample.startDate.getTime(),
  });
});
