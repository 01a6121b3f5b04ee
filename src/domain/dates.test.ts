import { countDaysBetween, isIsoDate, shiftDate, toIsoDate } from './dates';

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '2027-01-10T00:00', ''])(
  '"%s" is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('a leap day is an ISO date', () => {
  expect(isIsoDate('2028-02-29')).toBe(true);
});

test('local midnight belongs to the new date east of UTC', () => {
  expect(toIsoDate(new Date('2027-01-11T00:00:00+01:00'))).toBe('2027-01-11');
});

test('a 23-hour day counts as one day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test('shifting crosses a day that has no midnight', () => {
  setTimeZone('America/Santiago');
  expect([1, 2].map((dayCount) => shiftDate('2027-09-04', dayCount))).toEqual([
    '2027-09-05',
    '2027-09-06',
  ]);
});
