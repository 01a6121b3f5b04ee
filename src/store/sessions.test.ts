import { choosePlan, closeSession, reopenSession } from './sessions';
import { deleteSet, logSet } from './setLogs';
import { updateSettings } from './settings';
import { launchApp, readStoredRecords } from '../../test/launchApp';
import { TODAY } from '../../test/records';
import { createTestServices } from '../../test/services';
import { buildTarget, SQUAT_ID } from '../../test/trainingRecords';
import { getProgrammeDay } from '../content/programme';
import { createProgrammePlan } from '../domain/sessions';

const VALUES = { reps: 10, loadKg: 20, durationSeconds: null };
const scheduledPlan = createProgrammePlan(getProgrammeDay('beginner', 1));
const cardioPlan = createProgrammePlan(getProgrammeDay('beginner', 2));

async function launchTraining() {
  const services = createTestServices();
  const app = await launchApp(services);
  return {
    app,
    storage: services.storage,
    logFirstSet: (date = TODAY) => logSet(app, date, buildTarget(), 1, VALUES),
    readSessions: () => readStoredRecords(services.storage, 'session'),
    readSets: () => readStoredRecords(services.storage, 'setLog'),
  };
}

test('the first set creates a session that its day entry refers to', async () => {
  const { storage, logFirstSet, readSessions } = await launchTraining();
  await logFirstSet();

  const [session] = await readSessions();
  expect(await readStoredRecords(storage, 'dayEntry')).toMatchObject([{ sessionId: session?.id }]);
});

test('two concurrent logs of one set store it once', async () => {
  const { logFirstSet, readSets } = await launchTraining();
  await Promise.all([logFirstSet(), logFirstSet()]);

  expect(await readSets()).toHaveLength(1);
});

test('deleting every set returns the session to planned', async () => {
  const { app, logFirstSet, readSessions, readSets } = await launchTraining();
  await logFirstSet();
  for (const setLog of await readSets()) await deleteSet(app, setLog);

  expect(await readSessions()).toMatchObject([{ status: 'planned' }]);
});

test.each(['completed', 'skipped'] as const)(
  'a %s session with sets reopens in progress',
  async (status) => {
    const { app, logFirstSet, readSessions } = await launchTraining();
    await logFirstSet();
    await closeSession(app, TODAY, status);
    await reopenSession(app, TODAY);

    expect(await readSessions()).toMatchObject([{ status: 'in_progress' }]);
  },
);

test('a level change leaves a started session as it is', async () => {
  const { app, logFirstSet, readSessions } = await launchTraining();
  await logFirstSet();
  await updateSettings(app, { level: 'advanced' });
  await closeSession(app, TODAY, 'completed');

  expect(await readSessions()).toMatchObject([scheduledPlan]);
});

test('another plan keeps the exercises that have sets', async () => {
  const { app, logFirstSet, readSessions } = await launchTraining();
  await logFirstSet();
  await choosePlan(app, TODAY, cardioPlan);

  expect(await readSessions()).toMatchObject([
    { dayIndex: 2, items: [{ exerciseId: SQUAT_ID, sets: 1 }, ...cardioPlan.items] },
  ]);
});

test('returning to the scheduled plan without sets removes the session', async () => {
  const { app, readSessions } = await launchTraining();
  await choosePlan(app, TODAY, cardioPlan);
  await choosePlan(app, TODAY, scheduledPlan);

  expect(await readSessions()).toEqual([]);
});

test('a future date takes no set', async () => {
  const { logFirstSet } = await launchTraining();

  await expect(logFirstSet('2027-01-12')).rejects.toThrow(RangeError);
});

test.each([1, 2, 3, 4])('a retry after write %i failed completes the log', async (writeNo) => {
  const { storage, logFirstSet, readSessions, readSets } = await launchTraining();
  const setItem = storage.setItem.bind(storage);
  let writeCount = 0;
  storage.setItem = (key, value) =>
    ++writeCount === writeNo ? Promise.reject(new Error('Write failed')) : setItem(key, value);
  await expect(logFirstSet()).rejects.toThrow();
  await logFirstSet();

  const [setLog, ...otherSets] = await readSets();
  expect(otherSets).toEqual([]);
  expect(await readSessions()).toMatchObject([{ id: setLog?.sessionId, status: 'in_progress' }]);
});
