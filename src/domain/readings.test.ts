import { getReadingId } from './readings';

test.each([
  ['2027-01-01', 1],
  ['2027-12-31', 365],
  ['2028-12-31', 366],
])('the reading of %s is %i', (date, expected) => {
  expect(getReadingId(date)).toBe(expected);
});
