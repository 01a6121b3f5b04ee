import { DEFAULT_NOW } from './records';
import { readAllRecords } from './storedRecords';
import type { RecordList, RecordType } from '../src/domain/records';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import type { Services } from '../src/services/services';
import { type AppContext, createAppContext } from '../src/store/appContext';
import { startApp } from '../src/store/lifecycle';

const stopFunctions: (() => void)[] = [];

export function killApp(): void {
  for (const stopApp of stopFunctions.splice(0)) stopApp();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(DEFAULT_NOW) }));
afterEach(killApp);

/** Lets pending promises and zero-delay timeouts run. */
export async function flushWork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the stores and their background work without any screen, killing an earlier launch. */
export async function launchApp(services: Services): Promise<AppContext> {
  killApp();
  const app = createAppContext(services);
  stopFunctions.push(startApp(app));
  await flushWork();
  return app;
}

/** What a restart would find in `storage`, oldest month first. */
export async function readStoredRecords<Type extends RecordType>(
  storage: KeyValueStorage,
  type: Type,
): Promise<RecordList<Type>> {
  return (await readAllRecords(storage))[type];
}
