import { getWeek } from './periods';
import { getAxisMaximum, getWeekTotals, listDayProgress } from './progress';
import { EMPTY_RECORDS, groupRecords, type RecordSet } from './records';
import { buildPracticeOn, buildSetOn } from '../../test/progressRecords';

function groupByMonth(records: Partial<RecordSet>) {
  return groupRecords({ ...EMPTY_RECORDS, ...records }).months;
}

test('volume is the sum of reps times load, and a set without load adds only to the count', () => {
  const setLog = [buildSetOn('2027-01-11', 10, 62.5), buildSetOn('2027-01-12', 12, null)];

  expect(getWeekTotals(groupByMonth({ setLog }), getWeek('2027-01-11'))).toMatchObject({
    volumeKg: 625,
    setCount: 2,
  });
});

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['ISO week 53', '2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'],
    ['the leap week', '2028-02-27', '2028-02-28', '2028-03-05', '2028-03-06'],
    ['the European clock change', '2027-03-21', '2027-03-22', '2027-03-28', '2027-03-29'],
    ['the American clock change', '2027-10-31', '2027-11-01', '2027-11-07', '2027-11-08'],
  ])('grid and chart count the same days of %s', (_name, dayBefore, monday, sunday, dayAfter) => {
    const dates = [dayBefore, monday, sunday, dayAfter];
    const months = groupByMonth({ practiceLog: dates.map((date) => buildPracticeOn(date, 5)) });
    const week = getWeek(sunday);
    const doneDays = listDayProgress(months, week).filter(({ doneTasks }) => doneTasks.length > 0);

    expect(doneDays.map(({ date }) => date)).toEqual([monday, sunday]);
    expect(getWeekTotals(months, week).practiceMinutes).toBe(10);
  });
});

test.each([
  [0, 2],
  [5, 6],
  [45, 50],
  [100, 100],
  [12_480, 13_000],
  [21_000, 30_000],
])('the axis for a maximum of %i ends at %i', (maxValue, expectedMaximum) => {
  expect(getAxisMaximum(maxValue)).toBe(expectedMaximum);
});
