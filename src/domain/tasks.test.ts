import { EMPTY_DATED_RECORDS } from './records';
import { listDoneTasks } from './tasks';
import { buildPracticeOn, buildSessionOn } from '../../test/progressRecords';
import { buildDayEntry, buildMeal, TODAY } from '../../test/records';

test.each([
  ['a completed session', { session: [buildSessionOn(TODAY, 'completed')] }, 'train'],
  ['a supplement', { mealLog: [buildMeal({ kind: 'supplement', mealType: null })] }, 'eat'],
  ['one minute of practice', { practiceLog: [buildPracticeOn(TODAY, 1)] }, 'sit'],
  ['a reflection', { dayEntry: [buildDayEntry(TODAY, { reflection: 'Calm' })] }, 'reflect'],
])('%s completes its task', (_name, records, task) => {
  expect(listDoneTasks({ ...EMPTY_DATED_RECORDS, ...records }, TODAY)).toEqual([task]);
});

test.each([
  ['a session in progress', { session: [buildSessionOn(TODAY, 'in_progress')] }],
  ['a skipped session', { session: [buildSessionOn(TODAY, 'skipped')] }],
  ['a meal of another day', { mealLog: [buildMeal({ date: '2027-01-10' })] }],
  ['a blank reflection', { dayEntry: [buildDayEntry(TODAY, { reflection: ' \n' })] }],
  ['a note alone', { dayEntry: [buildDayEntry(TODAY, { dayNote: 'Rain' })] }],
])('%s completes no task', (_name, records) => {
  expect(listDoneTasks({ ...EMPTY_DATED_RECORDS, ...records }, TODAY)).toEqual([]);
});
