import fc from 'fast-check';

import {
  ACTION_FACTORIES,
  actionArbitrary,
  type ActionInput,
  type ActionName,
  type Model,
  PROGRAMME_START,
  toModel,
} from './actions';
import { type Fault, FaultInjector } from './faultInjector';
import { createSampleHistory } from '../../dev/sampleHistory';
import { flattenRecords } from '../../src/domain/records';
import { encodeBackup } from '../../src/storage/backup/encodeBackup';
import { BUNDLED_CONTENT } from '../../src/store/backup';
import { getSettings } from '../../src/store/settings';
import { launchApp } from '../launchApp';
import { DEFAULT_NOW, TODAY } from '../records';
import { createTestServices, type TestServices } from '../services';
import { openStoreWithHistory, readAllRecords } from '../storedRecords';

const SEQUENCE_COUNT = 1000;

type Step = Omit<ActionInput, 'serialNumber'> & { name: ActionName };

const { dayEntry, session, mealLog } = createSampleHistory({ endDate: '2026-12-01', dayCount: 2 });
const INITIAL_DATA = {
  settings: { programmeStart: PROGRAMME_START },
  records: { dayEntry, session, mealLog },
};

const faultArbitrary = fc.record<Fault>({
  kind: fc.constantFrom('rejection', 'kill'),
  isApplied: fc.boolean(),
  precedingWriteCount: fc.nat(30),
});
const stepsArbitrary = fc.array(actionArbitrary, { minLength: 6, maxLength: 14 });

/** Resolves to the models that storage may hold afterwards. A kill is followed by a launch. */
async function runSequence(services: TestServices, steps: Step[], fault: Fault): Promise<Model[]> {
  let possibleModels = [toModel(await readAllRecords(services.storage))];
  let injector = new FaultInjector(services.storage);
  let app = await launchApp({ ...services, storage: injector });
  let serialNumber = 0;

  async function runStep({ name, ...input }: Step) {
    const hadFired = injector.hasFired;
    const action = ACTION_FACTORIES[name](app, { ...input, serialNumber: ++serialNumber });
    const acknowledgement = action.run().then(() => true);
    const isAcknowledged = await Promise.race([acknowledgement, injector.kill]).catch(
      (error: unknown) => {
        if (injector.hasFired === hadFired) throw error;
      },
    );
    for (const change of action.changes) {
      const changedModels = possibleModels.map(change);
      possibleModels = isAcknowledged ? changedModels : [...possibleModels, ...changedModels];
    }
    if (injector.isKilled) {
      // Drops the killed app's timeouts and keeps the time.
      jest.useFakeTimers({ now: Date.now() });
      injector = new FaultInjector(services.storage);
      app = await launchApp({ ...services, storage: injector });
    }
  }

  const firstInjector = injector;
  firstInjector.scheduleFault(fault);
  // Repeating the steps ensures that every sequence reaches its fault.
  while (!firstInjector.hasFired) {
    for (const step of [...steps, { name: 'saveMeal', date: TODAY, variant: 1 } as const]) {
      while (!getSettings(app)) await runStep({ ...step, name: 'completeOnboarding' });
      await runStep(step);
    }
  }
  return possibleModels;
}

async function expectValidState(services: TestServices) {
  const state = (await openStoreWithHistory(services.storage)).state.getState();
  const backup = { createdAt: 0, damage: state.damage, records: flattenRecords(state) };
  const backupText = await encodeBackup(backup, BUNDLED_CONTENT, () => Promise.resolve());

  expect(state.status).toBe('ready');
  expect(JSON.parse(backupText)).toMatchObject({ damage: [], missingIds: [] });
}

test(`no acknowledged change is lost in ${SEQUENCE_COUNT} sequences with a fault`, async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, faultArbitrary, async (steps, fault) => {
      jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
      const services = createTestServices(INITIAL_DATA);

      const possibleModels = await runSequence(services, steps, fault);

      expect(possibleModels).toContainEqual(toModel(await readAllRecords(services.storage)));
      await expectValidState(services);
    }),
    { seed: 8, numRuns: SEQUENCE_COUNT },
  );
});
