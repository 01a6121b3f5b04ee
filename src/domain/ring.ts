import type { HeartSample } from './health';

export interface RingDevice {
  id: string;
  /** Null when the device advertises no name. */
  name: string | null;
}

export type RingFailure =
  'bluetooth_off' | 'permission_denied' | 'not_worn' | 'no_reading' | 'disconnected';

export type RingStatus =
  | RingFailure
  | 'idle'
  | 'scanning'
  | 'found'
  | 'not_found'
  | 'connecting'
  | 'pairing_failed'
  | 'connected'
  | 'measuring';

export interface RingState {
  status: RingStatus;
  /** The results of the latest scan. */
  devices: readonly RingDevice[];
  /** May be newer than the stored sample, because writes are throttled. */
  latestSample: HeartSample | null;
  /** Identifies the latest scan, connection or measurement, so an older one cannot set `status`. */
  operationId: number;
}

export const INITIAL_RING_STATE: RingState = {
  status: 'idle',
  devices: [],
  latestSample: null,
  operationId: 0,
};

export function isRingBusy(status: RingStatus): boolean {
  return status === 'scanning' || status === 'connecting' || status === 'measuring';
}

export function isRingConnected(status: RingStatus): boolean {
  return ['connected', 'measuring', 'not_worn', 'no_reading'].includes(status);
}
