import { dismissPermanentDamage, selectUndismissedDamage } from '../../src/store/damage';
import { updateDayEntry } from '../../src/store/dayEntries';
import { saveMeal } from '../../src/store/meals';
import { completeOnboarding } from '../../src/store/onboarding';
import { launchApp, readStoredRecords } from '../launchApp';
import { buildDayEntry, buildMeal, TODAY } from '../records';
import { createTestServices } from '../services';
import { readAllRecords } from '../storedRecords';

const MEAL_KEY = '1/mealLog/2027-01';
const MEAL_PARTITION = { type: 'mealLog', month: '2027-01' };
const DECEMBER_MEAL = buildMeal({ id: 'december', date: '2026-12-05' });
const STORED_MEAL = buildMeal({ id: 'stored' });
const NEW_MEAL = buildMeal({ id: 'new' });
const INVALID_MEAL = { ...buildMeal({ id: 'invalid' }), time: 7 };
const ENTRY = buildDayEntry(TODAY, { reflection: 'Stayed calm' });
const CORRUPT_TEXT = '[{"id":"stored","da';

function createServices() {
  return createTestServices({
    records: { mealLog: [DECEMBER_MEAL, STORED_MEAL], dayEntry: [ENTRY] },
  });
}

async function launchWithValue(key: string, value: string) {
  const services = createServices();
  services.storage.values.set(key, value);
  return { services, storage: services.storage, app: await launchApp(services) };
}

async function launchWithFailingRead(key: string) {
  const services = createServices();
  services.storage.unreadableKeys.add(key);
  return { storage: services.storage, app: await launchApp(services) };
}

describe('a corrupt record', () => {
  const value = JSON.stringify([INVALID_MEAL, STORED_MEAL]);

  test('costs only itself, and is reported', async () => {
    const { app, storage } = await launchWithValue(MEAL_KEY, value);

    expect(await readStoredRecords(storage, 'mealLog')).toEqual([DECEMBER_MEAL, STORED_MEAL]);
    expect(app.records.state.getState().damage).toEqual([
      { ...MEAL_PARTITION, kind: 'invalid_records', recordCount: 1 },
    ]);
  });

  test('is kept when its month is written', async () => {
    const { app, storage } = await launchWithValue(MEAL_KEY, value);
    await saveMeal(app, NEW_MEAL);

    expect(storage.values.get(MEAL_KEY)).toContain(JSON.stringify(INVALID_MEAL));
  });
});

describe('a corrupt key', () => {
  test('costs only itself', async () => {
    const { storage } = await launchWithValue(MEAL_KEY, CORRUPT_TEXT);

    expect(await readAllRecords(storage)).toMatchObject({
      mealLog: [DECEMBER_MEAL],
      dayEntry: [ENTRY],
    });
  });

  test('keeps its bytes while its month takes new records', async () => {
    const { app, storage } = await launchWithValue(MEAL_KEY, CORRUPT_TEXT);
    await saveMeal(app, NEW_MEAL);

    expect(storage.values.get(MEAL_KEY)).toBe(CORRUPT_TEXT);
    expect(await readStoredRecords(storage, 'mealLog')).toEqual([DECEMBER_MEAL, NEW_MEAL]);
  });

  test('is still reported after a write and a restart', async () => {
    const { app, services } = await launchWithValue(MEAL_KEY, CORRUPT_TEXT);
    await saveMeal(app, NEW_MEAL);

    expect((await launchApp(services)).records.state.getState().damage).toEqual([
      { ...MEAL_PARTITION, kind: 'corrupt_key', recordCount: null },
    ]);
  });

  test('is reported when the key is listed but has no value', async () => {
    const services = createTestServices();
    const keys = [...services.storage.values.keys(), MEAL_KEY];
    jest.spyOn(services.storage, 'getAllKeys').mockResolvedValue(keys);

    expect((await launchApp(services)).records.state.getState().damage).toMatchObject([
      MEAL_PARTITION,
    ]);
  });
});

describe('a failing read', () => {
  test('refuses writes to its own key only', async () => {
    const { app } = await launchWithFailingRead(MEAL_KEY);

    await expect(saveMeal(app, NEW_MEAL)).rejects.toThrow('must not be overwritten');
    await expect(updateDayEntry(app, TODAY, { readingDone: true })).resolves.toBeUndefined();
  });

  test('is repeated before a write, which then keeps the stored records', async () => {
    const { app, storage } = await launchWithFailingRead(MEAL_KEY);
    storage.unreadableKeys.clear();
    await saveMeal(app, NEW_MEAL);

    expect(await readStoredRecords(storage, 'mealLog')).toEqual([
      DECEMBER_MEAL,
      STORED_MEAL,
      NEW_MEAL,
    ]);
  });

  test('does not let new text replace a reflection that was never shown', async () => {
    const { app, storage } = await launchWithFailingRead('1/dayEntry/2027-01');
    storage.unreadableKeys.clear();

    await expect(updateDayEntry(app, TODAY, { reflection: 'New' })).rejects.toThrow();
    expect(await readStoredRecords(storage, 'dayEntry')).toEqual([ENTRY]);
  });

  test('that is set aside keeps its bytes while its month takes new records', async () => {
    const { app, storage } = await launchWithFailingRead(MEAL_KEY);
    await app.records.setAsideFailedReads();
    await saveMeal(app, NEW_MEAL);

    expect(storage.values.get(MEAL_KEY)).toBe(JSON.stringify([STORED_MEAL]));
    expect(await readStoredRecords(storage, 'mealLog')).toEqual([DECEMBER_MEAL, NEW_MEAL]);
  });

  test('is not set aside when it has become readable', async () => {
    const { app, storage } = await launchWithFailingRead(MEAL_KEY);
    storage.unreadableKeys.clear();
    await app.records.setAsideFailedReads();

    expect(await readStoredRecords(storage, 'mealLog')).toEqual([DECEMBER_MEAL, STORED_MEAL]);
  });

  test('cannot be dismissed', async () => {
    const { app } = await launchWithFailingRead(MEAL_KEY);
    await dismissPermanentDamage(app);

    expect(selectUndismissedDamage(app.records.state.getState())).toHaveLength(1);
  });
});

test.each([CORRUPT_TEXT, '[{"language":"xx"}]'])(
  'settings stored as %s cost only the settings',
  async (value) => {
    const { app, storage } = await launchWithValue('1/settings', value);
    await completeOnboarding(app, { language: 'de', level: 'beginner', programmeStart: TODAY }, []);

    expect(await readAllRecords(storage)).toMatchObject({
      settings: [{ language: 'de' }],
      mealLog: [DECEMBER_MEAL, STORED_MEAL],
      dayEntry: [ENTRY],
    });
  },
);

test('a dismissal survives a restart and does not cover later damage', async () => {
  const { app, services } = await launchWithValue(MEAL_KEY, CORRUPT_TEXT);
  await dismissPermanentDamage(app);
  services.storage.values.set('1/bookmark', CORRUPT_TEXT);

  const state = (await launchApp(services)).records.state.getState();

  expect(selectUndismissedDamage(state)).toMatchObject([{ type: 'bookmark' }]);
});
