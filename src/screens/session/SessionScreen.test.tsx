import { act, fireEvent, screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildSessionOn } from '../../../test/progressRecords';
import { TODAY } from '../../../test/records';
import {
  pressControl,
  renderApp,
  setForeground,
  settleUi,
  typeText,
} from '../../../test/renderApp';
import { buildLoggedSet, buildTarget, SQUAT_ID } from '../../../test/trainingRecords';

const url = `/session/${TODAY}`;

test('viewing a session creates no record', async () => {
  const { services } = await renderApp({ url });

  expect(await readStoredRecords(services.storage, 'session')).toEqual([]);
  expect(await readStoredRecords(services.storage, 'dayEntry')).toEqual([]);
});

test('two taps from Today log the numbers of last time', async () => {
  const setLog = [buildLoggedSet({ date: '2026-11-02', reps: 9, loadKg: 22.5 })];
  const { services } = await renderApp({ records: { setLog } });
  await pressControl(/^Train/);
  await pressControl('Log set 1');

  const storedSets = await readStoredRecords(services.storage, 'setLog');
  expect(storedSets.at(-1)).toMatchObject({ date: TODAY, reps: 9, loadKg: 22.5 });
});

test('history that loads late prefills only untouched fields', async () => {
  const { app } = await renderApp({ url });
  typeText('Set 1, Reps', '11');
  const oldSet = buildLoggedSet({ date: '2026-11-02', loadKg: 22.5 });
  await act(() => app.records.updateMonth('setLog', '2026-11', () => [oldSet]));

  expect(screen.getByLabelText('Set 1, Load in kg')).toHaveDisplayValue('22.5');
  expect(screen.getByLabelText('Set 1, Reps')).toHaveDisplayValue('11');
});

test('typed numbers are still there after leaving the session', async () => {
  await renderApp();
  await pressControl(/^Train/);
  typeText('Set 1, Reps', '11');
  await pressControl('Back');
  await pressControl(/^Train/);

  expect(screen.getByLabelText('Set 1, Reps')).toHaveDisplayValue('11');
});

test('a double tap gives one set and one haptic', async () => {
  const { services } = await renderApp({ url });
  const logButton = screen.getByRole('button', { name: 'Log set 1' });
  fireEvent.press(logButton);
  fireEvent.press(logButton);
  await settleUi();

  expect(await readStoredRecords(services.storage, 'setLog')).toHaveLength(1);
  expect(services.feedback.playLightHaptic).toHaveBeenCalledTimes(1);
});

test('the last set of an exercise opens the next exercise', async () => {
  await renderApp({ url });
  for (const setNo of [1, 2, 3]) await pressControl(`Log set ${setNo}`);

  expect(screen.getByRole('heading', { name: /floor press/i })).toBeOnTheScreen();
});

test('a walk is entered in minutes', async () => {
  const { services } = await renderApp({ url, settings: { programmeStart: '2027-01-10' } });
  typeText('Set 1, Minutes', '25');
  await pressControl('Log set 1');

  expect(await readStoredRecords(services.storage, 'setLog')).toMatchObject([
    { reps: 0, durationSeconds: 1500 },
  ]);
});

test('a logged set can be edited', async () => {
  const { services } = await renderApp({ url });
  await pressControl('Log set 1');
  await pressControl(/^Edit set 1/);
  typeText('Reps', '7');
  await pressControl('Save');

  expect(await readStoredRecords(services.storage, 'setLog')).toMatchObject([{ reps: 7 }]);
});

test('Undo restores a deleted set', async () => {
  const { services } = await renderApp({ url });
  await pressControl('Log set 1');
  const expectedSets = await readStoredRecords(services.storage, 'setLog');
  await pressControl(/^Edit set 1/);
  await pressControl('Delete');
  await pressControl('Undo');

  expect(await readStoredRecords(services.storage, 'setLog')).toEqual(expectedSets);
});

test('Add set adds a row', async () => {
  await renderApp({ url });
  await pressControl('Add set');

  expect(screen.getByRole('button', { name: 'Log set 4' })).toBeOnTheScreen();
});

test('a removed exercise leaves the session', async () => {
  await renderApp({ url });
  await pressControl('Session options');
  await pressControl(/^Remove exercise/);

  expect(screen.queryByText('Goblet squat')).toBeNull();
});

test('a skipped session can be reopened', async () => {
  await renderApp({ url });
  await pressControl('Skip');
  await pressControl('Reopen');

  expect(screen.getByText('Day 1 · Planned')).toBeOnTheScreen();
});

test('a session whose status write was lost still shows as in progress', async () => {
  const records = { session: [buildSessionOn(TODAY, 'planned')], setLog: [buildLoggedSet()] };
  await renderApp({ url, records });

  expect(screen.getByText('Day 1 · In progress')).toBeOnTheScreen();
});

test('an added exercise becomes the active one', async () => {
  await renderApp({ url });
  await pressControl('Add exercise');
  typeText('Search exercises', 'band chest press');
  await pressControl(/^Band chest press/);

  expect(screen.getByRole('heading', { name: 'Band chest press' })).toBeOnTheScreen();
  expect(screen.getByText('3 × 8–12')).toBeOnTheScreen();
});

test('swapping back makes the started exercise active again', async () => {
  const items = [
    buildTarget({ sets: 1 }),
    buildTarget({ exerciseId: 'barbell-back-squat', sets: 2 }),
    buildTarget({ exerciseId: 'burpee' }),
  ];
  const session = [{ ...buildSessionOn(TODAY, 'in_progress'), items }];
  await renderApp({ url, records: { session, setLog: [buildLoggedSet()] } });
  await pressControl('Swap');
  typeText('Search exercises', 'goblet dumbbell');
  await pressControl(/^Goblet squat/);

  expect(screen.getByRole('heading', { name: 'Goblet squat' })).toBeOnTheScreen();
});

test('a tap on last time copies its values into the row', async () => {
  const date = '2027-01-04';
  const setLog = [buildLoggedSet({ date }), buildLoggedSet({ date, setNo: 2, loadKg: 24 })];
  await renderApp({ url, records: { setLog } });
  await pressControl(/^Use last time.* for set 2$/);

  expect(screen.getByLabelText('Set 2, Load in kg')).toHaveDisplayValue('24');
});

test('a dumbbell exercise says which load to enter', async () => {
  await renderApp({ url });

  expect(screen.getByText(/Load of one dumbbell/)).toBeOnTheScreen();
});

test('a swap offers only the same movement pattern', async () => {
  await renderApp({ url: `/exercises/choose?date=${TODAY}&swapId=${SQUAT_ID}` });
  typeText('Search exercises', 'band chest press');

  expect(screen.getByText('No exercise matches.')).toBeOnTheScreen();
});

test('the rest countdown shows the remaining time after a lock', async () => {
  const { services } = await renderApp({ url });
  await pressControl('Log set 1');
  await setForeground(services, false);
  jest.setSystemTime(Date.now() + 60_000);
  await setForeground(services, true);

  expect(screen.getByLabelText('Rest, 0:15')).toBeOnTheScreen();
});

test('a set on a past day is stored under that date', async () => {
  const { services } = await renderApp({
    url: '/session/2026-12-28',
    settings: { programmeStart: '2026-12-28' },
  });
  await pressControl('Log set 1');

  expect(await readStoredRecords(services.storage, 'setLog')).toMatchObject([
    { date: '2026-12-28' },
  ]);
});

test('a future date has no session', async () => {
  await renderApp({ url: '/session/2027-01-12' });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});

test('before the programme starts, day 1 can be trained', async () => {
  await renderApp({ settings: { programmeStart: '2027-01-18' } });
  await pressControl(/Programme starts 18 January/);
  await pressControl(/Day 1 · Full body A/);
  await pressControl('Do this today');

  expect(screen.getByText('Day 1 · Planned')).toBeOnTheScreen();
});
