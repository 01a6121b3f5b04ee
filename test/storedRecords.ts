import { flattenRecords, type RecordSet } from '../src/domain/records';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import { RecordStore } from '../src/store/recordStore';

/** Opens `storage` as a launch in January 2027 does, without loading any other month. */
export async function openStore(storage: KeyValueStorage): Promise<RecordStore> {
  const store = new RecordStore(storage);
  await store.open('2027-01');
  return store;
}

export async function openStoreWithHistory(storage: KeyValueStorage): Promise<RecordStore> {
  const store = await openStore(storage);
  for (const month of store.state.getState().pendingMonths) await store.loadMonth(month);
  return store;
}

/** Everything that a restart would find in `storage`. */
export async function readAllRecords(storage: KeyValueStorage): Promise<RecordSet> {
  return flattenRecords((await openStoreWithHistory(storage)).state.getState());
}

/** Advances the fake timers until `work`, which yields between its slices, has settled. */
export async function finishSlices<Result>(work: Promise<Result>): Promise<Result> {
  const settlement = Promise.allSettled([work]).then(() => true);
  while (!(await Promise.race([settlement, jest.advanceTimersByTimeAsync(1)]))) continue;
  return work;
}
