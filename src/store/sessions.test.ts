import { changeLevel, choosePlan, closeSession, reopenSession, swapExercise } from './sessions';
import { deleteSet, logSet } from './setLogs';
import { launchApp, readStoredRecords } from '../../test/launchApp';
import { TODAY } from '../../test/records';
import { createTestServices } from '../../test/services';
import { buildTarget, SQUAT_ID } from '../../test/trainingRecords';
import { getBundledExercise } from '../content/exercises';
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
  await changeLevel(app, 'advanced');
  await closeSession(app, TODAY, 'completed');

  expect(await readSessions()).toMatchObject([scheduledPlan]);
});

test('a session whose sets were deleted follows a level change', async () => {
  const { app, logFirstSet, readSessions, readSets } = await launchTraining();
  await logFirstSet();
  for (const setLog of await readSets()) await deleteSet(app, setLog);
  await changeLevel(app, 'advanced');

  expect(await readSessions()).toEqual([]);
});

test('a chosen day without sets follows a level change', async () => {
  const { app, readSessions } = await launchTraining();
  await choosePlan(app, TODAY, cardioPlan);
  await changeLevel(app, 'advanced');

  expect(await readSessions()).toMatchObject([createProgrammePlan(getProgrammeDay('advanced', 2))]);
});

test('a level change leaves a skipped session as it is', async () => {
  const { app, readSessions } = await launchTraining();
  await closeSession(app, TODAY, 'skipped');
  await changeLevel(app, 'advanced');

  expect(await readSessions()).toMatchObject([{ ...scheduledPlan, status: 'skipped' }]);
});

describe('swapping the brisk walk of a cardio day', () => {
  const [walkTarget] = cardioPlan.items;

  function getExercise(exerciseId: string) {
    const exercise = getBundledExercise(exerciseId);
    if (!exercise) throw new Error(`No bundled exercise has the id ${exerciseId}`);
    return exercise;
  }

  async function swapInOrder(...exerciseIds: string[]) {
    const { app, readSessions } = await launchTraining();
    await choosePlan(app, TODAY, cardioPlan);
    let original = getExercise('brisk-walk');
    for (const replacement of exerciseIds.map(getExercise)) {
      await swapExercise(app, TODAY, original, replacement);
      original = replacement;
    }
    return (await readSessions())[0]?.items[0];
  }

  test('for other steady cardio keeps the target', async () => {
    expect(await swapInOrder('easy-run')).toEqual({ ...walkTarget, exerciseId: 'easy-run' });
  });

  test('for a short effort gives short sets', async () => {
    expect(await swapInOrder('mountain-climber')).toMatchObject({
      sets: 3,
      reps: '30',
      loadHint: null,
    });
  });

  test('for a short effort and then steady cardio gives one long set', async () => {
    expect(await swapInOrder('burpee', 'easy-run')).toMatchObject({ sets: 1, reps: '1200' });
  });

  test('and swapping back restores the planned target', async () => {
    expect(await swapInOrder('burpee', 'brisk-walk')).toEqual(walkTarget);
  });
});

test.each([
  [1, true],
  [2, false],
])('after deleting set %i of 2, the rest countdown runs: %s', async (setNo, isRunning) => {
  const { app, logFirstSet, readSets } = await launchTraining();
  await logFirstSet();
  jest.advanceTimersByTime(1000);
  await logSet(app, TODAY, buildTarget(), 2, VALUES);
  for (const setLog of await readSets()) if (setLog.setNo === setNo) await deleteSet(app, setLog);

  expect(app.restCountdown.getState() !== null).toBe(isRunning);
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
