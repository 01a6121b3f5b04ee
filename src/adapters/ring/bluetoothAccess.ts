import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { type BleManager, State } from 'react-native-ble-plx';

import { RingError } from '../../services/ringLink';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts when the `BleManager` is constructed. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function requestPermissions(): Promise<void> {
  const permissions = listRuntimePermissions();
  if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
}

export async function assertPermissionsGranted(): Promise<void> {
  for (const permission of listRuntimePermissions()) {
    if (!(await PermissionsAndroid.check(permission))) throw new RingError('permission_denied');
  }
}

/** The state is `Unknown` at first, and stays so while the iOS prompt is open. */
export function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      if (state === State.PoweredOn) resolve();
      else if (state === State.Unauthorized) reject(new RingError('permission_denied'));
      else reject(new RingError('bluetooth_off'));
    }, true);
  });
}
