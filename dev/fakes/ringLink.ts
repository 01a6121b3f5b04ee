import type { RingDevice } from '../../src/domain/ring';
import { createEmitter } from '../../src/services/emitter';
import { RingError, type RingLink } from '../../src/services/ringLink';

export const RING_BEHAVIORS = [
  'working',
  'bluetooth_off',
  'permission_denied',
  'missing',
  'not_worn',
  'disconnecting',
] as const;
export type RingBehavior = (typeof RING_BEHAVIORS)[number];

export const FAKE_RING = { id: 'fake-ring', name: 'R02_A1F4' } satisfies RingDevice;
const SECOND_FAKE_RING: RingDevice = { id: 'second-fake-ring', name: 'COLMI R10_77C2' };

/** The duration of each step: finding a ring, connecting, and taking one reading. */
export const FAKE_STEP_MS = 1000;
const FAKE_READINGS = [71, 69, 66, 65, 63, 62];
const READING_COUNT_BEFORE_DISCONNECT = 2;

export interface FakeRingLink extends RingLink {
  connectedId: string | null;
  /** Drops the connection unless the ring stays reachable under `behavior`. */
  setBehavior(behavior: RingBehavior): void;
  emitHeartRate(bpm: number): void;
}

export function createFakeRingLink(): FakeRingLink {
  const heartRates = createEmitter<[bpm: number]>();
  const disconnects = createEmitter();
  let behavior: RingBehavior = 'working';
  let operationId = 0;

  /** Returns a delay function that rejects once a later operation has started. */
  function startOperation(): (durationMs: number) => Promise<void> {
    const id = ++operationId;
    if (behavior === 'bluetooth_off' || behavior === 'permission_denied') {
      throw new RingError(behavior);
    }
    return async (durationMs) => {
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      if (id !== operationId) throw new Error(`Ring operation ${id} was aborted`);
    };
  }

  function closeConnection() {
    operationId += 1;
    ringLink.connectedId = null;
  }

  function dropConnection() {
    if (ringLink.connectedId === null) return;
    closeConnection();
    disconnects.emit();
  }

  const ringLink: FakeRingLink = {
    connectedId: null,

    async scanDevices(timeoutMs, onFound) {
      const waitFor = startOperation();
      const devices = behavior === 'missing' ? [] : [FAKE_RING, SECOND_FAKE_RING];
      for (const device of devices) {
        await waitFor(FAKE_STEP_MS);
        onFound(device);
      }
      await waitFor(timeoutMs - devices.length * FAKE_STEP_MS);
    },

    async connectDevice(id) {
      const waitFor = startOperation();
      await waitFor(FAKE_STEP_MS);
      if (behavior === 'missing') throw new Error(`Connecting to "${id}" timed out`);
      ringLink.connectedId = id;
    },

    async measureHeartRate() {
      if (ringLink.connectedId === null) throw new RingError('disconnected');
      const waitFor = startOperation();
      for (const [index, bpm] of FAKE_READINGS.entries()) {
        await waitFor(FAKE_STEP_MS);
        if (behavior === 'not_worn') throw new RingError('not_worn');
        heartRates.emit(bpm);
        if (behavior === 'disconnecting' && index + 1 === READING_COUNT_BEFORE_DISCONNECT) {
          dropConnection();
        }
      }
    },

    forgetDevice() {
      closeConnection();
      return Promise.resolve();
    },

    onHeartRate: heartRates.subscribe,
    onDisconnect: disconnects.subscribe,
    emitHeartRate: heartRates.emit,

    setBehavior(newBehavior) {
      if (newBehavior === behavior) return;
      behavior = newBehavior;
      if (behavior !== 'working' && behavior !== 'not_worn') dropConnection();
    },
  };
  return ringLink;
}
