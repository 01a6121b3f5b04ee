import { DeviceEventEmitter } from 'react-native';

export const DEVICE_ID = 'AA:BB';

/** The native half of react-native-ble-plx, so that tests run the library's own JavaScript. */
export function createFakeBlePlxModule() {
  const monitorRejections = new Map<string, (error: Error) => void>();
  const resolveDevice = (id: string) => Promise.resolve({ id });

  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(() => Promise.resolve()),
    state: jest.fn(() => Promise.resolve('PoweredOn')),
    startDeviceScan: jest.fn(() => Promise.resolve()),
    stopDeviceScan: jest.fn(() => Promise.resolve()),
    isDeviceConnected: jest.fn(() => Promise.resolve(false)),
    connectToDevice: jest.fn(resolveDevice),
    cancelDeviceConnection: jest.fn(resolveDevice),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(resolveDevice),
    servicesForDevice: jest.fn(() => Promise.resolve<{ uuid: string }[]>([])),
    writeCharacteristicForDevice: jest.fn<Promise<object>, unknown[]>(() => Promise.resolve({})),
    monitorCharacteristicForDevice: jest.fn(
      (_deviceId: string, _serviceUuid: string, _uuid: string, transactionId: string) =>
        new Promise((_resolve, reject) => monitorRejections.set(transactionId, reject)),
    ),
    cancelTransaction(transactionId: string) {
      monitorRejections.get(transactionId)?.(new Error('{"errorCode":2}'));
      monitorRejections.delete(transactionId);
    },

    emitState: (state: string) => DeviceEventEmitter.emit('StateChangeEvent', state),
    emitScanResult: (device: object) => DeviceEventEmitter.emit('ScanEvent', [null, device]),
    emitScanError: (errorCode: number) =>
      DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]),
    emitDisconnect: () => DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]),
    emitPacket(base64Value: string) {
      for (const transactionId of monitorRejections.keys()) {
        DeviceEventEmitter.emit('ReadEvent', [null, { value: base64Value }, transactionId]);
      }
    },
  };
}

export type FakeBlePlxModule = ReturnType<typeof createFakeBlePlxModule>;
