import type { RecordStore } from './recordStore';
import { BACKUP_V1 } from '../../test/backups';
import { createFakeStorage } from '../../test/fakes/storage';
import storageV1 from '../../test/fixtures/storage-v1.json';
import { buildMeal, createStorageEntries } from '../../test/records';
import { openStore, openStoreWithHistory, readAllRecords } from '../../test/storedRecords';
import type { MealLog } from '../domain/meals';
import { EMPTY_RECORDS, flattenRecords, RECORD_TYPES } from '../domain/records';
import { METADATA_KEY } from '../storage/keys';

const OLD_MEAL = buildMeal({ id: 'old', date: '2026-03-05' });
const NEW_MEAL = buildMeal({ id: 'new', date: '2026-03-06' });

function createStorage() {
  return createFakeStorage(createStorageEntries({ records: { mealLog: [OLD_MEAL] } }));
}

function addMeal(store: RecordStore, meal: MealLog) {
  return store.updateMonth('mealLog', '2026-03', (meals) => [...meals, meal]);
}

test('the version 1 fixture opens with every type of record', async () => {
  const store = await openStoreWithHistory(createFakeStorage(Object.entries(storageV1)));
  const records = flattenRecords(store.state.getState());

  expect(store.state.getState().damage).toEqual([]);
  expect(records).toMatchObject(BACKUP_V1.records);
  expect(RECORD_TYPES.filter((type) => records[type].length === 0)).toEqual([]);
});

test('opening a fresh install writes nothing', async () => {
  const storage = createFakeStorage();
  await openStore(storage);

  expect(storage.values.size).toBe(0);
});

test('opening leaves other months pending', async () => {
  const store = await openStore(createStorage());

  expect(store.state.getState()).toMatchObject({ status: 'ready', pendingMonths: ['2026-03'] });
});

test('a write to a month that has not loaded loses nothing of that month', async () => {
  const storage = createStorage();
  await addMeal(await openStore(storage), NEW_MEAL);

  expect((await readAllRecords(storage)).mealLog).toEqual([OLD_MEAL, NEW_MEAL]);
});

test('concurrent writes and loads of one month keep every change', async () => {
  const storage = createStorage();
  const store = await openStore(storage);
  const thirdMeal = { ...NEW_MEAL, id: 'third' };

  await Promise.all([
    addMeal(store, NEW_MEAL),
    store.loadMonth('2026-03'),
    addMeal(store, thirdMeal),
  ]);

  expect((await readAllRecords(storage)).mealLog).toEqual([OLD_MEAL, NEW_MEAL, thirdMeal]);
});

test('a failed write does not appear in the state', async () => {
  const storage = createStorage();
  const store = await openStore(storage);
  storage.isWriteFailing = true;

  await expect(addMeal(store, NEW_MEAL)).rejects.toThrow();
  expect(flattenRecords(store.state.getState()).mealLog).toEqual([OLD_MEAL]);
});

test('a record that a restart could not read is refused', async () => {
  const store = await openStore(createStorage());

  await expect(addMeal(store, { ...NEW_MEAL, time: '25:00' })).rejects.toThrow('mealLog.time');
});

test('writes queued behind an erase store nothing', async () => {
  const storage = createStorage();
  const store = await openStore(storage);

  await Promise.allSettled([
    store.replaceAll(EMPTY_RECORDS),
    addMeal(store, NEW_MEAL),
    store.updateUndated('bookmark', () => [{ readingId: 1 }]),
  ]);

  expect([...storage.values.keys()]).toEqual([METADATA_KEY]);
});

test('data from a newer format version is never overwritten', async () => {
  const storage = createStorage();
  storage.values.set(METADATA_KEY, '{"formatVersion":2,"generation":1}');
  const expectedValues = new Map(storage.values);
  const store = await openStore(storage);

  await Promise.allSettled([
    addMeal(store, NEW_MEAL),
    store.updateUndated('settings', () => BACKUP_V1.records.settings),
    store.replaceAll(EMPTY_RECORDS),
    store.removeStaleKeys(),
  ]);

  expect(store.state.getState().status).toBe('newer_format');
  expect(storage.values).toEqual(expectedValues);
});

test('a failure to list the keys is not taken for a fresh install', async () => {
  const storage = createStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Listing keys failed'));

  expect((await openStore(storage)).state.getState().status).toBe('open_failed');
});

describe('unreadable metadata', () => {
  test('costs no record when its value is corrupt', async () => {
    const storage = createStorage();
    storage.values.set(METADATA_KEY, '{"formatV');
    await addMeal(await openStore(storage), NEW_MEAL);

    expect((await readAllRecords(storage)).mealLog).toEqual([OLD_MEAL, NEW_MEAL]);
  });

  test('costs no record when its read fails and one generation exists', async () => {
    const storage = createStorage();
    storage.unreadableKeys.add(METADATA_KEY);

    expect((await readAllRecords(storage)).mealLog).toEqual([OLD_MEAL]);
  });

  test('fails the launch when its read fails and two generations exist', async () => {
    const storage = createStorage();
    storage.values.set('2/settings', JSON.stringify(BACKUP_V1.records.settings));
    storage.unreadableKeys.add(METADATA_KEY);

    expect((await openStore(storage)).state.getState().status).toBe('open_failed');
  });
});
