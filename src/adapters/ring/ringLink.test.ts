import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

import { createRingLink } from './ringLink';
import { createFakeBlePlxModule, DEVICE_ID } from '../../../test/fakes/blePlxModule';
import { COLMI_PROTOCOL, HEART_RATE_PROTOCOL, type RingProtocol } from '../../domain/ringProtocols';

// The library captures its native module on import. Each test fills this object anew.
jest.mock('react-native-ble-plx', () => {
  jest.requireActual<{ NativeModules: typeof NativeModules }>('react-native').NativeModules.BlePlx =
    {};
  return jest.requireActual<object>('react-native-ble-plx');
});

const TIMEOUT_MS = 15_000;
const COLMI_START = 'aQEBAAAAAAAAAAAAAAAAaw==';
const COLMI_STOP = 'agEAAAAAAAAAAAAAAAAAaw==';
const COLMI_78_BPM = 'aQEATgAAAAAAAAAAAAAAuA==';

let native = createFakeBlePlxModule();

beforeEach(() => {
  jest.useFakeTimers();
  native = createFakeBlePlxModule();
  Object.assign(NativeModules.BlePlx as object, native);
});

afterEach(async () => {
  jest.restoreAllMocks();
  // The constructor returns the library's shared instance.
  await new BleManager().destroy();
});

async function startScan() {
  const ringLink = createRingLink();
  const onFound = jest.fn();
  const result = ringLink.scanDevices(TIMEOUT_MS, onFound).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ringLink, onFound, result };
}

async function connectRing({ serviceUuid }: RingProtocol) {
  native.servicesForDevice.mockResolvedValue([{ uuid: serviceUuid }]);
  const ringLink = createRingLink();
  const onHeartRate = jest.fn();
  const onDisconnect = jest.fn();
  ringLink.onHeartRate(onHeartRate);
  ringLink.onDisconnect(onDisconnect);
  await ringLink.connectDevice(DEVICE_ID);
  return { ringLink, onHeartRate, onDisconnect };
}

function simulateAndroid(apiLevel: number, isGranted: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn());
}

describe('access', () => {
  test('no Bluetooth client is created before a scan or a connection', async () => {
    await createRingLink().forgetDevice();
    expect(native.createClient).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOff', 'bluetooth_off'],
    ['Unauthorized', 'permission_denied'],
  ])('the state %s is reported as %s', async (state, failure) => {
    native.state.mockResolvedValue(state);
    expect(await (await startScan()).result).toMatchObject({ failure });
  });

  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('a scan on Android API %i requests %j', async (apiLevel, permissions) => {
    const requestMultiple = simulateAndroid(apiLevel, true);
    await startScan();
    expect(requestMultiple).toHaveBeenCalledWith(permissions);
  });

  test('a connection without Android permission fails without a prompt', async () => {
    const requestMultiple = simulateAndroid(31, false);
    await expect(connectRing(COLMI_PROTOCOL)).rejects.toMatchObject({
      failure: 'permission_denied',
    });
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('scanning', () => {
  test('the timeout starts when Bluetooth is powered on', async () => {
    native.state.mockResolvedValue('Unknown');
    await startScan();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    native.emitState('PoweredOn');
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    expect(native.stopDeviceScan).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(native.stopDeviceScan).toHaveBeenCalled();
  });

  test('each supported device is reported once', async () => {
    const { onFound } = await startScan();
    native.emitScanResult({ id: 'a', name: 'R02_A1F4' });
    native.emitScanResult({ id: 'a', name: 'R02_A1F4' });
    native.emitScanResult({ id: 'b', name: 'Television' });
    native.emitScanResult({ id: 'c', name: null, serviceUUIDs: [HEART_RATE_PROTOCOL.serviceUuid] });

    expect(onFound.mock.calls).toEqual([
      [{ id: 'a', name: 'R02_A1F4' }],
      [{ id: 'c', name: null }],
    ]);
  });

  test('switching Bluetooth off fails the scan', async () => {
    const { result } = await startScan();
    native.emitScanError(BleErrorCode.BluetoothPoweredOff);
    expect(await result).toMatchObject({ failure: 'bluetooth_off' });
  });

  test('forgetDevice stops the scan', async () => {
    await (await startScan()).ringLink.forgetDevice();
    expect(native.stopDeviceScan).toHaveBeenCalled();
  });
});

describe('connecting', () => {
  test('a device without a supported service is disconnected again', async () => {
    await expect(createRingLink().connectDevice(DEVICE_ID)).rejects.toThrow('no supported');
    expect(native.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  test('a lost connection is reported', async () => {
    const { onDisconnect } = await connectRing(COLMI_PROTOCOL);
    native.emitDisconnect();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('forgetDevice disconnects without reporting a lost connection', async () => {
    const { ringLink, onDisconnect } = await connectRing(COLMI_PROTOCOL);
    await ringLink.forgetDevice();
    native.emitDisconnect();

    expect(native.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describe('measuring', () => {
  test('a Colmi ring is started, read six times and stopped', async () => {
    const { ringLink, onHeartRate } = await connectRing(COLMI_PROTOCOL);
    const measurement = ringLink.measureHeartRate();
    for (let count = 0; count < 7; count += 1) native.emitPacket(COLMI_78_BPM);
    await measurement;

    expect(onHeartRate.mock.calls).toEqual(Array(6).fill([78]));
    const writeUuid = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
    expect(native.writeCharacteristicForDevice.mock.calls.map((call) => call.slice(2, 5))).toEqual([
      [writeUuid, COLMI_START, false],
      [writeUuid, COLMI_STOP, false],
    ]);
  });

  test('a standard sensor reports plausible readings only', async () => {
    const { ringLink, onHeartRate } = await connectRing(HEART_RATE_PROTOCOL);
    void ringLink.measureHeartRate();
    for (const packet of ['AEg=', 'ASwB', 'AUg=']) native.emitPacket(packet);
    await ringLink.forgetDevice();

    expect(onHeartRate.mock.calls).toEqual([[72]]);
  });

  test('missing skin contact is reported as not_worn', async () => {
    const measurement = (await connectRing(HEART_RATE_PROTOCOL)).ringLink.measureHeartRate();
    native.emitPacket('BEg=');
    await expect(measurement).rejects.toMatchObject({ failure: 'not_worn' });
  });

  test('40 s without a reading are reported as no_reading', async () => {
    const measurement = (await connectRing(COLMI_PROTOCOL)).ringLink.measureHeartRate();
    jest.advanceTimersByTime(40_000);
    await expect(measurement).rejects.toMatchObject({ failure: 'no_reading' });
  });
});
