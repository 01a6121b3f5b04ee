import type { RingDevice, RingFailure } from '../domain/ring';

export class RingError extends Error {
  constructor(readonly failure: RingFailure) {
    super(`Ring operation failed: ${failure}`);
  }
}

/**
 * The connection to one ring. A call that returns a promise ends the one before it, and rejects
 * with a `RingError` where the cause is known. Subscriptions return the unsubscribe function.
 */
export interface RingLink {
  /** Shows the permission prompt. Calls `onFound` once per ring, and resolves after `timeoutMs`. */
  scanDevices(timeoutMs: number, onFound: (device: RingDevice) => void): Promise<void>;
  connectDevice(id: string): Promise<void>;
  /** Reports a short series of readings to `onHeartRate`, and resolves after the last. */
  measureHeartRate(): Promise<void>;
  /** Stops scanning and disconnects. Never rejects or prompts. */
  forgetDevice(): Promise<void>;
  onHeartRate(listener: (bpm: number) => void): () => void;
  /** Reports a lost connection, but not one that `forgetDevice` closed. */
  onDisconnect(listener: () => void): () => void;
}
