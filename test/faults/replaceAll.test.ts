import { type Fault, FaultInjector } from './faultInjector';
import { createSampleHistory } from '../../dev/sampleHistory';
import { toRestoredRecords } from '../../src/domain/backup';
import { EMPTY_RECORDS, type RecordSet } from '../../src/domain/records';
import { BACKUP_V1 } from '../backups';
import { createFakeStorage } from '../fakes/storage';
import { buildMeal, createStorageEntries } from '../records';
import { openStore, readAllRecords } from '../storedRecords';

const { settings, ...history } = createSampleHistory({ endDate: '2027-01-03', dayCount: 6 });
const OLD_ENTRIES = createStorageEntries({ settings: settings[0], records: history });
const OLD_RECORDS = { ...history, settings };
const RESTORED_RECORDS = toRestoredRecords(BACKUP_V1);

/** Runs `replaceAll` once for each of its writes, with the fault at that write. */
async function replaceWithEachFault(records: RecordSet, fault: Omit<Fault, 'precedingWriteCount'>) {
  const outcomes = [];
  for (let precedingWriteCount = 0; ; precedingWriteCount++) {
    const storage = createFakeStorage(OLD_ENTRIES);
    const injector = new FaultInjector(storage);
    const store = await openStore(injector);
    injector.scheduleFault({ ...fault, precedingWriteCount });
    const replacement = store.replaceAll(records);
    await Promise.race([Promise.allSettled([replacement]), injector.kill]);
    if (!injector.hasFired) return outcomes;
    outcomes.push({ storage, store });
  }
}

describe.each([
  ['restore', RESTORED_RECORDS],
  ['erase', EMPTY_RECORDS],
])('%s', (_name, newRecords) => {
  test.each([
    ['kill', false],
    ['kill', true],
    ['rejection', false],
    ['rejection', true],
  ] as const)(
    'a %s at any write (isApplied: %s) leaves the old records or the new',
    async (kind, isApplied) => {
      const outcomes = await replaceWithEachFault(newRecords, { kind, isApplied });

      expect(outcomes.length).toBeGreaterThanOrEqual(2);
      for (const { storage } of outcomes) {
        expect([OLD_RECORDS, newRecords]).toContainEqual(await readAllRecords(storage));
      }
    },
  );
});

test('a write after a failed restore survives, even if the switch reached the disk', async () => {
  const meal = buildMeal();
  const fault = { kind: 'rejection', isApplied: true } as const;

  for (const { storage, store } of await replaceWithEachFault(RESTORED_RECORDS, fault)) {
    await store.updateMonth('mealLog', '2027-01', (meals) => [...meals, meal]);

    expect((await readAllRecords(storage)).mealLog).toContainEqual(meal);
  }
});

test('the keys of an interrupted restore do not appear after a later erase', async () => {
  const fault = { kind: 'kill', isApplied: true } as const;

  for (const { storage } of await replaceWithEachFault(RESTORED_RECORDS, fault)) {
    await (await openStore(storage)).replaceAll(EMPTY_RECORDS);

    expect([...storage.values.keys()]).toEqual(['metadata']);
  }
});
