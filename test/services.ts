import { randomUUID } from 'node:crypto';

import { createFakeAppLifecycle } from './fakes/appLifecycle';
import { createFakeFileExchange } from './fakes/fileExchange';
import { createFakeNotifier } from './fakes/notifier';
import { createFakeStorage } from './fakes/storage';
import { createStorageEntries, type InitialData } from './records';
import { createFakeHealthSource } from '../dev/fakes/healthSource';
import { createFakeRingLink } from '../dev/fakes/ringLink';
import type { Services } from '../src/services/services';

/** One simulated phone. It outlives the app, so passing it to a second launch is a restart. */
export function createTestServices(data: InitialData = {}) {
  return {
    storage: createFakeStorage(createStorageEntries(data)),
    notifier: createFakeNotifier(),
    healthSource: createFakeHealthSource(),
    ringLink: createFakeRingLink(),
    appLifecycle: createFakeAppLifecycle(),
    fileExchange: createFakeFileExchange(),
    feedback: {
      playChime: jest.fn(),
      playLightHaptic: jest.fn(),
      playAlertHaptic: jest.fn(),
      setKeepAwake: jest.fn(),
    },
    systemSettings: {
      openAppSettings: jest.fn(),
      openExactAlarmSettings: null as (() => void) | null,
    },
    DateTimePicker: () => null,
    createId: () => randomUUID(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
