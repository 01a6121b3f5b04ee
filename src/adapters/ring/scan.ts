import { type BleError, BleErrorCode, type BleManager } from 'react-native-ble-plx';

import type { RingDevice } from '../../domain/ring';
import { isSupportedRing } from '../../domain/ringProtocols';
import { RingError } from '../../services/ringLink';

interface ScanOptions {
  timeoutMs: number;
  onFound: (device: RingDevice) => void;
  signal: AbortSignal;
}

function toScanError(error: BleError): Error {
  if (error.errorCode === BleErrorCode.BluetoothPoweredOff) return new RingError('bluetooth_off');
  if (error.errorCode === BleErrorCode.BluetoothUnauthorized) {
    return new RingError('permission_denied');
  }
  return error;
}

export function scanRings(
  manager: BleManager,
  { timeoutMs, onFound, signal }: ScanOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const foundIds = new Set<string>();
    const timeout = setTimeout(stopScan, timeoutMs);
    signal.addEventListener('abort', stopScan);

    function stopScan() {
      clearTimeout(timeout);
      signal.removeEventListener('abort', stopScan);
      manager.stopDeviceScan().then(resolve, reject);
    }

    function failScan(error: BleError) {
      reject(toScanError(error));
      stopScan();
    }

    // A service filter would hide Colmi rings.
    manager
      .startDeviceScan(null, { allowDuplicates: false }, (error, device) => {
        if (error) failScan(error);
        if (!device || foundIds.has(device.id)) return;
        const name = device.localName ?? device.name;
        if (!isSupportedRing(name, device.serviceUUIDs ?? [])) return;
        foundIds.add(device.id);
        onFound({ id: device.id, name });
      })
      .catch(failScan);
  });
}
