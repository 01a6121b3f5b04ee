import { screen } from '@testing-library/react-native';

import { buildPracticeOn, buildSessionOn, buildSetOn } from '../../../test/progressRecords';
import { buildMeal, TODAY } from '../../../test/records';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/dates';

const url = '/progress';
const settings = { programmeStart: '2017-03-15' };

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test('a day names the state of each of its dots', async () => {
  const records = { session: [buildSessionOn(TODAY, 'completed')], mealLog: [buildMeal()] };
  await renderApp({ url, records });

  expect(
    screen.getByRole('button', {
      name: 'Today, Monday 11 January 2027, Train done, Eat done, Sit not done, Reflect not done',
    }),
  ).toBeOnTheScreen();
});

test('a future day is named but cannot be selected', async () => {
  await renderApp({ url });

  expect(screen.getByLabelText('Tuesday 12 January 2027, Still to come')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /12 January/ })).toBeNull();
});

test('paging stops at the present', async () => {
  await renderApp({ url, settings });

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('paging stops at the earliest recorded month', async () => {
  await renderApp({ url, records: { mealLog: [buildMeal({ date: '2026-12-30' })] } });
  await pressControl('Month', 'tab');
  await pressControl('Previous month');

  expect(getHeading('December 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('the month sheet jumps back ten years', async () => {
  await renderApp({ url, settings });
  await pressControl('Month', 'tab');
  await pressControl('Choose a month');
  await pressControl('2017', 'radio');
  await pressControl('May 2017', 'radio');

  expect(getHeading('May 2017')).toBeOnTheScreen();
});

test('"Back to today" returns to the current week', async () => {
  await renderApp({ url, settings });
  await pressControl('Previous week');
  await pressControl('Back to today');

  expect(getHeading('11 – 17 January')).toBeOnTheScreen();
});

test('the current week follows midnight', async () => {
  await renderApp({ url, now: '2027-01-17T23:59:00' });
  await advanceTime(MINUTE_MS);

  expect(getHeading('18 – 24 January')).toBeOnTheScreen();
});

test('selecting a day lists its tasks', async () => {
  await renderApp({ url, records: { mealLog: [buildMeal({ date: '2027-01-05' })] } });
  await pressControl('Month', 'tab');
  await pressControl(/^Tuesday 5 January/);

  expect(screen.getByRole('button', { name: /^Eat, 1 meal/ })).toBeOnTheScreen();
});

test('a selected day can be opened', async () => {
  await renderApp({ url });
  await pressControl('Month', 'tab');
  await pressControl(/^Tuesday 5 January/);
  await pressControl('Open day');

  expect(getHeading('5 January')).toBeOnTheScreen();
});

test('tapping a bar reads out its week', async () => {
  const setLog = [buildSetOn('2026-12-29', 10, 100), buildSetOn('2027-01-02', 5, 50)];
  await renderApp({ url, records: { setLog, practiceLog: [buildPracticeOn('2027-01-03', 15)] } });
  await pressControl('Training volume, Week of 28 Dec 2026, 1,250 kg, 2 sets');

  expect(screen.getByText('1,250 kg')).toBeOnTheScreen();
  expect(screen.getByText('15 min')).toBeOnTheScreen();
});

test('a bodyweight week is reported by its sets', async () => {
  await renderApp({ url, records: { setLog: [buildSetOn(TODAY, 10, null)] } });

  expect(
    screen.getByRole('button', { name: 'Training volume, This week, 1 set, No added load' }),
  ).toBeOnTheScreen();
});

test('a chart without data says so', async () => {
  await renderApp({ url });

  expect(screen.getByText('No sets logged in these weeks.')).toBeOnTheScreen();
});
