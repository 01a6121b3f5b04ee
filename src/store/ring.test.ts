import { cancelPairing, forgetRing, pairRing, SCAN_TIMEOUT_MS, scanForRings } from './ring';
import { getSettings } from './settings';
import { FAKE_RING, FAKE_STEP_MS, type RingBehavior } from '../../dev/fakes/ringLink';
import { flushWork, launchApp, readStoredRecords } from '../../test/launchApp';
import { TODAY } from '../../test/records';
import { createTestServices } from '../../test/services';
import { MINUTE_MS } from '../domain/dates';
import { EMPTY_RECORDS } from '../domain/records';

async function launchRingApp(ringDeviceId: string | null, behavior: RingBehavior = 'working') {
  const services = createTestServices({ settings: { ringDeviceId } });
  services.ringLink.setBehavior(behavior);
  return { app: await launchApp(services), ...services };
}

function advanceSteps(stepCount: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(stepCount * FAKE_STEP_MS);
}

describe('pairing', () => {
  test('an app without a ring does not use Bluetooth at launch or on foreground', async () => {
    const services = createTestServices();
    const scanDevices = jest.spyOn(services.ringLink, 'scanDevices');
    const connectDevice = jest.spyOn(services.ringLink, 'connectDevice');
    await launchApp(services);
    services.appLifecycle.setForeground(false);
    services.appLifecycle.setForeground(true);

    expect([...scanDevices.mock.calls, ...connectDevice.mock.calls]).toEqual([]);
  });

  test('a scan without a result reports not_found after exactly 15 s', async () => {
    const { app } = await launchRingApp(null, 'missing');
    void scanForRings(app);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(app.ring.getState().status).toBe('scanning');
    await jest.advanceTimersByTimeAsync(1);
    expect(app.ring.getState().status).toBe('not_found');
  });

  test.each(['bluetooth_off', 'permission_denied'] as const)(
    'a scan reports %s',
    async (behavior) => {
      const { app } = await launchRingApp(null, behavior);
      await scanForRings(app);

      expect(app.ring.getState().status).toBe(behavior);
    },
  );

  test('a ring chosen during the scan is stored', async () => {
    const { app } = await launchRingApp(null);
    void scanForRings(app);
    void pairRing(app, FAKE_RING);
    await advanceSteps(1);

    expect(getSettings(app)).toMatchObject({
      ringDeviceId: FAKE_RING.id,
      ringName: FAKE_RING.name,
    });
  });

  test('the end of an interrupted scan does not change the status', async () => {
    const { app } = await launchRingApp(null);
    void scanForRings(app);
    void pairRing(app, FAKE_RING);
    await jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS);

    expect(app.ring.getState().status).toBe('connected');
  });

  test('a cancelled connection attempt stores no ring', async () => {
    const { app } = await launchRingApp(null);
    void pairRing(app, FAKE_RING);
    cancelPairing(app);
    await advanceSteps(1);

    expect(getSettings(app)?.ringDeviceId).toBeNull();
  });

  test('a failed write rejects and disconnects', async () => {
    const { app, storage, ringLink } = await launchRingApp(null);
    storage.isWriteFailing = true;
    await Promise.all([expect(pairRing(app, FAKE_RING)).rejects.toThrow(), advanceSteps(1)]);

    expect(ringLink.connectedId).toBeNull();
  });
});

describe('a paired ring', () => {
  test.each([
    ['working', 'connected'],
    ['not_worn', 'not_worn'],
    ['missing', 'disconnected'],
    ['disconnecting', 'disconnected'],
    ['bluetooth_off', 'bluetooth_off'],
  ] as const)('that is %s at launch has the status %s', async (behavior, expectedStatus) => {
    const { app } = await launchRingApp(FAKE_RING.id, behavior);
    await advanceSteps(10);

    expect(app.ring.getState().status).toBe(expectedStatus);
  });

  test('reconnects on foreground', async () => {
    const { ringLink, appLifecycle } = await launchRingApp(FAKE_RING.id, 'missing');
    await advanceSteps(1);
    appLifecycle.setForeground(false);
    ringLink.setBehavior('working');
    appLifecycle.setForeground(true);
    await advanceSteps(1);

    expect(ringLink.connectedId).toBe(FAKE_RING.id);
  });

  test('is disconnected and its state cleared by an erase', async () => {
    const { app, ringLink } = await launchRingApp(FAKE_RING.id);
    await advanceSteps(3);
    await app.records.replaceAll(EMPTY_RECORDS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(ringLink.connectedId).toBeNull();
    expect(app.ring.getState()).toMatchObject({ status: 'idle', latestSample: null });
  });
});

describe('readings', () => {
  async function launchWithTwoReadings() {
    const launch = await launchRingApp(FAKE_RING.id);
    await advanceSteps(3);
    return launch;
  }

  test('are written at most once a minute', async () => {
    const { storage, ringLink } = await launchRingApp(FAKE_RING.id, 'missing');
    const setItem = jest.spyOn(storage, 'setItem');
    for (let second = 0; second < 150; second += 1) {
      ringLink.emitHeartRate(60);
      await advanceSteps(1);
    }

    expect(setItem).toHaveBeenCalledTimes(3);
  });

  test('end with the last one stored after the minute', async () => {
    const { storage } = await launchWithTwoReadings();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await readStoredRecords(storage, 'heartSample')).toMatchObject([{ bpm: 62 }]);
  });

  test('are stored at once on a disconnect', async () => {
    const { storage, ringLink } = await launchWithTwoReadings();
    ringLink.setBehavior('missing');
    await flushWork();

    expect(await readStoredRecords(storage, 'heartSample')).toMatchObject([{ bpm: 69 }]);
  });

  test('are stored at once in the background', async () => {
    const { storage, appLifecycle } = await launchWithTwoReadings();
    appLifecycle.setForeground(false);
    await flushWork();

    expect(await readStoredRecords(storage, 'heartSample')).toMatchObject([{ bpm: 69 }]);
  });

  test('are stored before the ring is forgotten', async () => {
    const { app, storage } = await launchWithTwoReadings();
    await forgetRing(app);

    expect(await readStoredRecords(storage, 'heartSample')).toMatchObject([{ bpm: 69 }]);
  });

  test('across midnight leave the last sample of each day', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:56`));
    const { storage } = await launchWithTwoReadings();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await readStoredRecords(storage, 'heartSample')).toMatchObject([
      { date: TODAY, bpm: 69 },
      { date: '2027-01-12', bpm: 62 },
    ]);
  });
});
