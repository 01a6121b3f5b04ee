import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../../../test/launchApp';
import { buildSessionOn } from '../../../test/progressRecords';
import { TODAY } from '../../../test/records';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import { buildCustomExercise, buildLoggedSet, SQUAT_ID } from '../../../test/trainingRecords';

const url = '/body';
const settings = { programmeStart: '2026-12-06' };

async function chooseRotation() {
  await pressControl('Rotations', 'tab');
  await pressControl(/^Hotel room/);
  await pressControl('Use today');
}

test('changing the level keeps the day index', async () => {
  await renderApp({ url, settings });
  await pressControl('Change level');
  await pressControl(/^Advanced/, 'radio');

  expect(screen.getByText('Body · Advanced')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Day 37' })).toBeOnTheScreen();
});

test('a missed day can be done today', async () => {
  const { services } = await renderApp({ url, settings });
  await pressControl('Earlier days');
  await pressControl(/^Day 36/);
  await pressControl('Do this today');

  expect(await readStoredRecords(services.storage, 'session')).toMatchObject([
    { date: TODAY, dayIndex: 36 },
  ]);
});

test('a chosen rotation has a way back to the programme', async () => {
  await renderApp({ url, settings });
  await chooseRotation();
  await pressControl('Back');
  await pressControl('Back to the programme');
  await pressControl('Do this today');

  expect(screen.getByText('Day 37 · Planned')).toBeOnTheScreen();
});

test('a rotation asks before it replaces a session with sets', async () => {
  const { services } = await renderApp({ url, records: { setLog: [buildLoggedSet()] } });
  await chooseRotation();

  expect(screen.getByText(/The set you have logged is kept/)).toBeOnTheScreen();
  expect(await readStoredRecords(services.storage, 'session')).toEqual([]);
});

test('replacing a finished session with sets says that it reopens', async () => {
  const records = { session: [buildSessionOn(TODAY, 'completed')], setLog: [buildLoggedSet()] };
  await renderApp({ url, records });
  await chooseRotation();

  expect(screen.getByText(/opens it again\. The set you have logged is kept/)).toBeOnTheScreen();
});

test('a day names the other session that was finished on its date', async () => {
  const session = [{ ...buildSessionOn(TODAY, 'completed'), dayIndex: 36 }];
  await renderApp({ url, settings, records: { session } });

  expect(screen.getByLabelText(/^Day 37.*Finished instead: Day 36/)).toBeOnTheScreen();
});

test('an empty search offers a new exercise with that name', async () => {
  await renderApp({ url });
  await pressControl('Library', 'tab');
  typeText('Search exercises', 'Tyre flip ');
  await pressControl('Create “Tyre flip”');

  expect(screen.getByRole('heading', { name: 'New exercise' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tyre flip');
});

test('an empty search offers to clear the filters', async () => {
  await renderApp({ url });
  await pressControl('Library', 'tab');
  typeText('Search exercises', 'zzz');
  await pressControl('Clear filters');

  expect(screen.queryByText('No exercise matches.')).toBeNull();
});

test('a new exercise is stored with its choices', async () => {
  const { services } = await renderApp({ url });
  await pressControl('Library', 'tab');
  await pressControl('New exercise');
  typeText('Name', ' Sled push ');
  await pressControl('Measured in, Reps');
  await pressControl('Time', 'radio');
  await pressControl('Save');

  expect(await readStoredRecords(services.storage, 'customExercise')).toMatchObject([
    { name: 'Sled push', measurementType: 'duration' },
  ]);
});

test('an own exercise can be renamed', async () => {
  await renderApp({
    url: '/exercises/custom-1',
    records: { customExercise: [buildCustomExercise()] },
  });
  await pressControl('Edit exercise');
  typeText('Name', 'Sandbag carry');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Sandbag carry' })).toBeOnTheScreen();
});

test('an archived exercise leaves the library', async () => {
  await renderApp({ url, records: { customExercise: [buildCustomExercise()] } });
  await pressControl('Library', 'tab');
  typeText('Search exercises', 'sandbag');
  await pressControl(/^Sandbag clean/);
  await pressControl('Archive');
  await pressControl('Back');

  expect(screen.getByText('No exercise matches.')).toBeOnTheScreen();
});

test('the history chart is described for screen readers', async () => {
  const setLog = [buildLoggedSet({ date: '2026-12-01', loadKg: 16 }), buildLoggedSet()];
  await renderApp({ url: `/exercises/${SQUAT_ID}`, records: { setLog } });

  expect(
    screen.getByLabelText(/^Heaviest set: from 16.kg on 1 December 2026 to 20.kg on 11 January/),
  ).toBeOnTheScreen();
});
