import { BleManager, type Subscription } from 'react-native-ble-plx';

import {
  assertPermissionsGranted,
  requestPermissions,
  waitUntilPoweredOn,
} from './bluetoothAccess';
import { type RingConnection, runMeasurement } from './measurement';
import { scanRings } from './scan';
import { SECOND_MS } from '../../domain/dates';
import { findRingProtocol } from '../../domain/ringProtocols';
import { createEmitter } from '../../services/emitter';
import { RingError, type RingLink } from '../../services/ringLink';

const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The ring operation was aborted by a later one');
}

async function openConnection(manager: BleManager, id: string): Promise<RingConnection> {
  const device = await manager.connectToDevice(id, { timeout: CONNECTION_TIMEOUT_MS });
  await device.discoverAllServicesAndCharacteristics();
  const protocol = findRingProtocol((await device.services()).map(({ uuid }) => uuid));
  if (!protocol) throw new Error(`Device "${id}" has no supported heart rate service`);
  return { device, protocol };
}

export function createRingLink(): RingLink {
  const heartRates = createEmitter<[bpm: number]>();
  const disconnects = createEmitter();
  let manager: BleManager | null = null;
  let operation = new AbortController();
  /** Set from the start of a connection attempt, so that the attempt can be cancelled. */
  let deviceId: string | null = null;
  let connection: RingConnection | null = null;
  let disconnectSubscription: Subscription | null = null;

  function startOperation(): AbortSignal {
    operation.abort();
    operation = new AbortController();
    return operation.signal;
  }

  async function prepareManager(signal: AbortSignal): Promise<BleManager> {
    await assertPermissionsGranted();
    // Constructing the manager shows the iOS prompt, so it waits for the first scan or connection.
    manager ??= new BleManager();
    await waitUntilPoweredOn(manager);
    assertNotAborted(signal);
    return manager;
  }

  function clearConnection() {
    disconnectSubscription?.remove();
    disconnectSubscription = null;
    connection = null;
    deviceId = null;
  }

  async function closeConnection() {
    const id = deviceId;
    clearConnection();
    // The library rejects when the device has already disconnected.
    if (id !== null) await manager?.cancelDeviceConnection(id).catch(() => undefined);
  }

  function handleDisconnect() {
    clearConnection();
    disconnects.emit();
    operation.abort();
  }

  return {
    async scanDevices(timeoutMs, onFound) {
      const signal = startOperation();
      await requestPermissions();
      await scanRings(await prepareManager(signal), { timeoutMs, onFound, signal });
    },

    async connectDevice(id) {
      const signal = startOperation();
      await closeConnection();
      const readyManager = await prepareManager(signal);
      deviceId = id;
      try {
        const newConnection = await openConnection(readyManager, id);
        assertNotAborted(signal);
        connection = newConnection;
        disconnectSubscription = readyManager.onDeviceDisconnected(id, handleDisconnect);
      } catch (error) {
        if (!signal.aborted) await closeConnection();
        throw error;
      }
    },

    async measureHeartRate() {
      if (!connection) throw new RingError('disconnected');
      await runMeasurement(connection, heartRates.emit, startOperation());
    },

    forgetDevice() {
      operation.abort();
      return closeConnection();
    },

    onHeartRate: heartRates.subscribe,
    onDisconnect: disconnects.subscribe,
  };
}
