import { createReminder, toggleWeekday, validateReminder } from './reminders';
import { buildMaxReminders, buildReminder } from '../../test/reminders';

test('an eleventh reminder is invalid', () => {
  expect(validateReminder(buildReminder(), buildMaxReminders())).toBe('too_many');
});

test('one of ten reminders can be edited and keep its time', () => {
  const editedReminder = buildReminder({ id: 'hourly-0', time: '10:00', label: 'Walk' });

  expect(validateReminder(editedReminder, buildMaxReminders())).toBeNull();
});

test('a duplicate time is invalid even on other weekdays', () => {
  const storedReminder = buildReminder({ id: 'stored', weekdays: [1] });

  expect(validateReminder(buildReminder({ weekdays: [2] }), [storedReminder])).toBe(
    'duplicate_time',
  );
});

test('a reminder without a weekday is invalid', () => {
  expect(validateReminder(buildReminder({ weekdays: [] }), [])).toBe('no_weekday');
});

test.each([
  [60, null],
  [61, 'label_too_long'],
])('a label of %d characters gives the error %s', (length, expectedError) => {
  expect(validateReminder(buildReminder({ label: 'a'.repeat(length) }), [])).toBe(expectedError);
});

test('a new reminder takes the first unused hour', () => {
  const storedReminders = ['07:00', '08:00', '10:00'].map((time) => buildReminder({ time }));

  expect(createReminder('new', storedReminders).time).toBe('09:00');
});

test('toggling an absent weekday inserts it in order', () => {
  expect(toggleWeekday([1, 5], 3)).toEqual([1, 3, 5]);
});

test('toggling a present weekday removes it', () => {
  expect(toggleWeekday([1, 5], 5)).toEqual([1]);
});
