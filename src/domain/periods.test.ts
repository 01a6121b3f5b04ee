import {
  getHistoryPeriod,
  getPeriod,
  getWeek,
  listDates,
  listMonths,
  listWeeksUntil,
} from './periods';

// Santiago changes its clocks at midnight, so 2027-09-05 has no 00:00 there.
const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Honolulu'];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['a Monday', '2027-01-11', '2027-01-11', '2027-01-17'],
    ['a day of ISO week 53', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['the leap day', '2028-02-29', '2028-02-28', '2028-03-05'],
    ['the spring clock change', '2027-03-28', '2027-03-22', '2027-03-28'],
    ['the autumn clock change', '2027-10-31', '2027-10-25', '2027-10-31'],
    ['a clock change at midnight', '2027-09-05', '2027-08-30', '2027-09-05'],
  ])('the week of %s runs from Monday to Sunday', (_name, date, start, end) => {
    expect(getWeek(date)).toEqual({ start, end });
  });

  test.each([
    ['2027-02-10', 28],
    ['2028-02-10', 29],
    ['2027-03-28', 31],
    ['2027-09-05', 30],
    ['2027-10-31', 31],
  ])('the month of %s has %i distinct dates', (date, dayCount) => {
    expect(new Set(listDates(getPeriod('month', date))).size).toBe(dayCount);
  });

  test('consecutive weeks cover a year of dates without a gap or an overlap', () => {
    expect(listWeeksUntil('2027-12-31', 53).flatMap(listDates)).toEqual(
      listDates({ start: '2026-12-28', end: '2028-01-02' }),
    );
  });
});

test('a period lists every month that it overlaps', () => {
  expect(listMonths({ start: '2026-12-31', end: '2027-02-01' })).toEqual([
    '2026-12',
    '2027-01',
    '2027-02',
  ]);
});

test.each([
  ['the earliest stored month', ['2026-12', '2025-03'], '2026-06-10', '2025-03-01'],
  ['an earlier programme start', ['2026-12'], '2026-06-10', '2026-06-10'],
  ['today when the programme has not begun', [], '2027-02-01', '2027-01-11'],
])('the history starts with %s', (_name, storedMonths, programmeStart, expectedStart) => {
  expect(getHistoryPeriod(storedMonths, programmeStart, '2027-01-11').start).toBe(expectedStart);
});
