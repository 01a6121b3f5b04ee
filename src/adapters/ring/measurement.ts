import type { Device } from 'react-native-ble-plx';

import { SECOND_MS } from '../../domain/dates';
import { isPlausibleBpm } from '../../domain/health';
import type { RingProtocol } from '../../domain/ringProtocols';
import { RingError } from '../../services/ringLink';

const READING_COUNT = 6;
const TIMEOUT_MS = 40 * SECOND_MS;

export interface RingConnection {
  device: Device;
  protocol: RingProtocol;
}

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

async function sendCommand({ device, protocol }: RingConnection, command: 'start' | 'stop') {
  if (!protocol.commands) return;
  await device.writeCharacteristicWithoutResponseForService(
    protocol.serviceUuid,
    protocol.commands.writeUuid,
    btoa(String.fromCharCode(...protocol.commands[command])),
  );
}

/** Collects `READING_COUNT` readings, or as many as arrive within `TIMEOUT_MS`. */
export function runMeasurement(
  connection: RingConnection,
  onHeartRate: (bpm: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const { serviceUuid, notifyUuid, parsePacket } = connection.protocol;

  return new Promise((resolve, reject) => {
    let readingCount = 0;
    let isFinished = false;

    function finishMeasurement(error?: Error) {
      if (isFinished) return;
      isFinished = true;
      clearTimeout(timeout);
      subscription.remove();
      // The write fails after a disconnect, which has its own report.
      sendCommand(connection, 'stop').catch(() => undefined);
      if (error) reject(error);
      else resolve();
    }

    function handlePacket(packet: Uint8Array) {
      const reading = parsePacket(packet);
      if (reading === 'not_worn') {
        finishMeasurement(new RingError('not_worn'));
      } else if (reading !== null && isPlausibleBpm(reading)) {
        onHeartRate(reading);
        readingCount += 1;
        if (readingCount === READING_COUNT) finishMeasurement();
      }
    }

    const timeout = setTimeout(
      () => finishMeasurement(readingCount === 0 ? new RingError('no_reading') : undefined),
      TIMEOUT_MS,
    );
    // Removal is asynchronous, so the listener can still get a packet or a cancellation error.
    const subscription = connection.device.monitorCharacteristicForService(
      serviceUuid,
      notifyUuid,
      (error, characteristic) => {
        if (error) finishMeasurement(error);
        else if (!isFinished) handlePacket(decodeBase64(characteristic?.value ?? ''));
      },
    );
    signal.addEventListener('abort', () => finishMeasurement());
    sendCommand(connection, 'start').catch(finishMeasurement);
  });
}
