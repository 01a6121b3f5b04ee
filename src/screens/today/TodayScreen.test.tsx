import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildSessionOn, buildSetOn } from '../../../test/progressRecords';
import { buildDayEntry, buildMeal, TODAY } from '../../../test/records';
import {
  advanceTime,
  pressControl,
  renderApp,
  setForeground,
  typeText,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/dates';

test('Today follows midnight', async () => {
  await renderApp({ now: `${TODAY}T23:59:30` });
  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('heading', { name: '12 January' })).toBeOnTheScreen();
});

test('Today follows a return to the foreground on a later day', async () => {
  const { services } = await renderApp();
  await setForeground(services, false);
  jest.setSystemTime(new Date('2027-02-02T08:00:00'));
  await setForeground(services, true);

  expect(screen.getByRole('heading', { name: '2 February' })).toBeOnTheScreen();
});

test('a past day left open overnight gives way to the new day', async () => {
  await renderApp({ now: `${TODAY}T23:59:30` });
  await pressControl('Previous day');
  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('heading', { name: '12 January' })).toBeOnTheScreen();
});

test('a day with only a note shows its first line without a tick', async () => {
  await renderApp({ records: { dayEntry: [buildDayEntry(TODAY, { dayNote: 'Rain.\nWind.' })] } });

  expect(screen.getByLabelText('Reflect, Evening reflection, Rain., Not done')).toBeOnTheScreen();
});

test('a session left in progress at midnight is offered again', async () => {
  const date = '2027-01-10';
  const records = {
    session: [buildSessionOn(date, 'in_progress')],
    setLog: [buildSetOn(date, 8, 20)],
  };
  await renderApp({ now: `${TODAY}T00:02:00`, records });

  expect(screen.getByText('Continue yesterday’s session')).toBeOnTheScreen();
});

test('there is no step into the future', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('stepping back into an earlier month shows what was recorded then', async () => {
  await renderApp({
    now: '2027-02-01T08:00:00',
    records: { mealLog: [buildMeal({ date: '2027-01-31' })] },
  });
  await pressControl('Previous day');

  expect(
    screen.getByRole('button', { name: 'Eat, 1 meal, Last at 07:05, Done' }),
  ).toBeOnTheScreen();
});

test('a past day leads straight back to today', async () => {
  await renderApp({ url: '/?date=2025-06-01' });
  await pressControl('Back to today');

  expect(screen.getByRole('heading', { name: '11 January' })).toBeOnTheScreen();
});

test('a meal added on a past day is saved to that day', async () => {
  const { services } = await renderApp({ url: '/day/2026-12-24' });
  await pressControl(/^Eat/);
  await pressControl('Add meal');
  typeText('What you ate', 'Goose');
  await pressControl('Save');

  expect(await readStoredRecords(services.storage, 'mealLog')).toMatchObject([
    { date: '2026-12-24' },
  ]);
});

test('viewing a past day and its screens creates no records', async () => {
  const { services } = await renderApp({ settings: { programmeStart: '2027-01-01' } });
  const storedValues = new Map(services.storage.values);
  await pressControl('Previous day');
  for (const name of [/^Morning reading/, /^Train/, /^Eat/, /^Reflect/]) {
    await pressControl(name);
    await pressControl('Back');
  }

  expect(services.storage.values).toEqual(storedValues);
});

describe('"Reflect on yesterday"', () => {
  const name = 'Reflect on yesterday';

  test('opens the editor of yesterday before 04:00', async () => {
    await renderApp({ now: `${TODAY}T03:59:00` });
    await pressControl(name);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('is gone at 04:00', async () => {
    await renderApp({ now: `${TODAY}T04:00:00` });

    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  test('is not offered when yesterday has a reflection', async () => {
    const dayEntry = [buildDayEntry('2027-01-10', { reflection: 'Written in time.' })];
    await renderApp({ now: `${TODAY}T01:00:00`, records: { dayEntry } });

    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});
