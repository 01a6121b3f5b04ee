import type { AppContext } from './appContext';
import { onForeground } from './clock';
import { saveLatestSample } from './ringSamples';
import { selectSettings } from './selectors';
import { getSettings, updateSettings } from './settings';
import { SECOND_MS } from '../domain/dates';
import {
  INITIAL_RING_STATE,
  isRingBusy,
  isRingConnected,
  type RingDevice,
  type RingStatus,
} from '../domain/ring';
import { RingError } from '../services/ringLink';

export const SCAN_TIMEOUT_MS = 15 * SECOND_MS;

/** Also makes any running operation stale. Returns the new `operationId`. */
function setStatus(app: AppContext, status: RingStatus): number {
  const operationId = app.ring.getState().operationId + 1;
  app.ring.setState({ status, operationId });
  return operationId;
}

interface RingOperation {
  status: RingStatus;
  /** The status after an error of unknown cause. */
  failureStatus: RingStatus;
  run: () => Promise<void>;
}

/** Resolves to true if the operation succeeded and is still the latest one. Never rejects. */
async function runOperation(app: AppContext, operation: RingOperation): Promise<boolean> {
  const operationId = setStatus(app, operation.status);
  const isLatest = () => app.ring.getState().operationId === operationId;
  try {
    await operation.run();
    return isLatest();
  } catch (error) {
    if (isLatest()) {
      setStatus(app, error instanceof RingError ? error.failure : operation.failureStatus);
    }
    return false;
  }
}

function releaseRing(app: AppContext): void {
  app.ring.setState({ ...INITIAL_RING_STATE, operationId: setStatus(app, 'idle') });
  void app.services.ringLink.forgetDevice();
}

export async function scanForRings(app: AppContext): Promise<void> {
  function addDevice(device: RingDevice) {
    app.ring.setState(({ devices }) => ({ devices: [...devices, device] }));
  }

  app.ring.setState({ devices: [] });
  const hasFinished = await runOperation(app, {
    status: 'scanning',
    failureStatus: 'not_found',
    run: () => app.services.ringLink.scanDevices(SCAN_TIMEOUT_MS, addDevice),
  });
  if (hasFinished) setStatus(app, app.ring.getState().devices.length > 0 ? 'found' : 'not_found');
}

/** Stores `device` once it has connected. Rejects only when that write fails. */
export async function pairRing(app: AppContext, device: RingDevice): Promise<void> {
  const isConnected = await runOperation(app, {
    status: 'connecting',
    failureStatus: 'pairing_failed',
    run: () => app.services.ringLink.connectDevice(device.id),
  });
  if (!isConnected) return;
  setStatus(app, 'connected');
  try {
    await updateSettings(app, { ringDeviceId: device.id, ringName: device.name });
  } catch (error) {
    setStatus(app, 'found');
    void app.services.ringLink.forgetDevice();
    throw error;
  }
}

/** Ends a scan or a connection attempt. Leaves a paired ring alone. */
export function cancelPairing(app: AppContext): void {
  if (!getSettings(app)?.ringDeviceId && app.ring.getState().status !== 'idle') releaseRing(app);
}

/** Takes one measurement with the paired ring, connecting first if necessary. */
export async function measureHeartRate(app: AppContext): Promise<void> {
  const { ringLink } = app.services;
  const { status } = app.ring.getState();
  const deviceId = getSettings(app)?.ringDeviceId;
  if (!deviceId || isRingBusy(status)) return;

  const isConnected =
    isRingConnected(status) ||
    (await runOperation(app, {
      status: 'connecting',
      failureStatus: 'disconnected',
      run: () => ringLink.connectDevice(deviceId),
    }));
  if (!isConnected) return;

  const hasMeasured = await runOperation(app, {
    status: 'measuring',
    failureStatus: 'disconnected',
    run: () => ringLink.measureHeartRate(),
  });
  if (hasMeasured) setStatus(app, 'connected');
}

export async function forgetRing(app: AppContext): Promise<void> {
  await saveLatestSample(app);
  await updateSettings(app, { ringDeviceId: null, ringName: null });
}

/** Keeps the connection in step with the stored `ringDeviceId`. Returns the stop function. */
export function watchRing(app: AppContext): () => void {
  const unsubscribeFunctions = [
    app.records.state.subscribe((state, previousState) => {
      const previousId = selectSettings(previousState)?.ringDeviceId;
      if (selectSettings(state)?.ringDeviceId === previousId) return;
      if (previousId) releaseRing(app);
      void measureHeartRate(app);
    }),
    onForeground(app.clock, () => void measureHeartRate(app)),
    app.services.ringLink.onDisconnect(() => setStatus(app, 'disconnected')),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
