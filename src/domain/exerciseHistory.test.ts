import { chooseMetric, findLastTimeSets, listExerciseDays, listTopSets } from './exerciseHistory';
import { buildLoggedSet, SQUAT_ID } from '../../test/trainingRecords';

const months = [
  [buildLoggedSet({ date: '2027-01-04', loadKg: 24 }), buildLoggedSet({ date: '2027-01-11' })],
  [
    buildLoggedSet({ date: '2026-12-28', setNo: 2, loadKg: 22 }),
    buildLoggedSet({ date: '2026-12-28', setNo: 1, loadKg: 18 }),
  ],
];

test('last time is the latest day before the session', () => {
  expect(findLastTimeSets(months, SQUAT_ID, '2027-01-11')).toMatchObject([{ date: '2027-01-04' }]);
});

test('last time of a past session ignores later days', () => {
  expect(findLastTimeSets(months, SQUAT_ID, '2027-01-04')).toMatchObject([
    { date: '2026-12-28', setNo: 1 },
    { date: '2026-12-28', setNo: 2 },
  ]);
});

test('the chart has the heaviest set of each day, oldest first', () => {
  const points = listTopSets(listExerciseDays(months, SQUAT_ID), 'loadKg');
  expect(points.map(({ value }) => value)).toEqual([22, 24, 20]);
});

test('sets without a load are charted by reps', () => {
  expect(chooseMetric([buildLoggedSet({ loadKg: null })])).toBe('reps');
});
