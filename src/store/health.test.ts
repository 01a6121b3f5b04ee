import { refreshHealthDay } from './health';
import { updateSettings } from './settings';
import { launchApp, readStoredRecords } from '../../test/launchApp';
import { type InitialData, TODAY } from '../../test/records';
import { createTestServices } from '../../test/services';
import { MINUTE_MS } from '../domain/dates';
import { EMPTY_ACTIVITY } from '../domain/health';

const cachedDay = { date: TODAY, steps: 900, activeKcal: 40, workouts: [], fetchedAt: 0 };

async function launchLinkedApp(records: InitialData['records'] = {}) {
  const services = createTestServices({ settings: { healthLinked: true }, records });
  return { app: await launchApp(services), ...services };
}

test('Health is not read while the link is off', async () => {
  const services = createTestServices();
  const readDay = jest.spyOn(services.healthSource, 'readDay');
  await refreshHealthDay(await launchApp(services), TODAY);

  expect(readDay).not.toHaveBeenCalled();
});

test('a read replaces the cached day', async () => {
  const { app, storage } = await launchLinkedApp({ healthDaily: [cachedDay] });
  await refreshHealthDay(app, TODAY);

  expect(await readStoredRecords(storage, 'healthDaily')).toMatchObject([{ steps: 6204 }]);
});

test('an unchanged day is not written again', async () => {
  const { app, storage } = await launchLinkedApp();
  await refreshHealthDay(app, TODAY);
  const setItem = jest.spyOn(storage, 'setItem');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await refreshHealthDay(app, TODAY);

  expect(setItem).not.toHaveBeenCalled();
});

test('a day with nothing to show creates no record', async () => {
  const { app, storage, healthSource } = await launchLinkedApp();
  healthSource.behavior = 'refusing';
  const setItem = jest.spyOn(storage, 'setItem');
  await refreshHealthDay(app, '2026-11-03');

  expect(setItem).not.toHaveBeenCalled();
});

test('an empty read clears the cached figures', async () => {
  const { app, storage, healthSource } = await launchLinkedApp({ healthDaily: [cachedDay] });
  healthSource.behavior = 'refusing';
  await refreshHealthDay(app, TODAY);

  expect(await readStoredRecords(storage, 'healthDaily')).toMatchObject([EMPTY_ACTIVITY]);
});

test.each(['failing', 'stalling'] as const)('a %s read keeps the cache', async (behavior) => {
  const { app, storage, healthSource } = await launchLinkedApp({ healthDaily: [cachedDay] });
  healthSource.behavior = behavior;
  await Promise.all([refreshHealthDay(app, TODAY), jest.advanceTimersByTimeAsync(MINUTE_MS)]);

  expect(await readStoredRecords(storage, 'healthDaily')).toEqual([cachedDay]);
});

test('a read that finishes after unlinking writes nothing', async () => {
  const { app } = await launchLinkedApp();
  await Promise.all([refreshHealthDay(app, TODAY), updateSettings(app, { healthLinked: false })]);

  expect(app.records.state.getState().months).toEqual(new Map());
});

test('an older heart rate from Health does not replace a newer one', async () => {
  const ringSample = { date: TODAY, bpm: 80, at: Date.now() };
  const { app, storage } = await launchLinkedApp({ heartSample: [ringSample] });
  await refreshHealthDay(app, TODAY);

  expect(await readStoredRecords(storage, 'heartSample')).toEqual([ringSample]);
});
