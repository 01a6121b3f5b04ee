/** A packet's content: beats per minute, missing skin contact, or null for nothing usable. */
export type RingReading = number | 'not_worn' | null;

export interface RingProtocol {
  serviceUuid: string;
  notifyUuid: string;
  /** Null when subscribing is enough to start a measurement. */
  commands: { writeUuid: string; start: Uint8Array; stop: Uint8Array } | null;
  parsePacket: (packet: Uint8Array) => RingReading;
}

const FLAG_UINT16 = 0b001;
const FLAG_CONTACT_DETECTED = 0b010;
const FLAG_CONTACT_SUPPORTED = 0b100;

/** Parses the Bluetooth characteristic Heart Rate Measurement (0x2A37). */
export function parseHeartRateMeasurement(packet: Uint8Array): RingReading {
  const [flags, lowByte, highByte] = packet;
  if (flags === undefined || lowByte === undefined) return null;
  if (flags & FLAG_CONTACT_SUPPORTED && !(flags & FLAG_CONTACT_DETECTED)) return 'not_worn';
  if (!(flags & FLAG_UINT16)) return lowByte;
  return highByte === undefined ? null : lowByte + (highByte << 8);
}

const COLMI_PACKET_LENGTH = 16;
const COLMI_COMMAND_START = 0x69;
const COLMI_COMMAND_STOP = 0x6a;
const COLMI_TYPE_HEART_RATE = 1;
const COLMI_ACTION_START = 1;
const COLMI_ERROR_NOT_WORN = 1;
const COLMI_NAME_PATTERN = /^(COLMI )?R(02|03|06|09|10)_/;

/** The last byte of a packet is the low byte of the sum of the others. */
function computeColmiChecksum(packet: Uint8Array): number {
  return packet.subarray(0, -1).reduce((sum, byte) => sum + byte, 0) & 0xff;
}

export function createColmiPacket(leadingBytes: readonly number[]): Uint8Array {
  const packet = new Uint8Array(COLMI_PACKET_LENGTH);
  packet.set(leadingBytes);
  packet[COLMI_PACKET_LENGTH - 1] = computeColmiChecksum(packet);
  return packet;
}

export function parseColmiPacket(packet: Uint8Array): RingReading {
  if (packet.length !== COLMI_PACKET_LENGTH) return null;
  if (packet[COLMI_PACKET_LENGTH - 1] !== computeColmiChecksum(packet)) return null;
  const [command, measurementType, errorCode, bpm = 0] = packet;
  if (command !== COLMI_COMMAND_START || measurementType !== COLMI_TYPE_HEART_RATE) return null;
  if (errorCode === COLMI_ERROR_NOT_WORN) return 'not_worn';
  // The ring reports 0 until its sensor has settled.
  return errorCode === 0 && bpm > 0 ? bpm : null;
}

export const HEART_RATE_PROTOCOL: RingProtocol = {
  serviceUuid: '0000180d-0000-1000-8000-00805f9b34fb',
  notifyUuid: '00002a37-0000-1000-8000-00805f9b34fb',
  commands: null,
  parsePacket: parseHeartRateMeasurement,
};

export const COLMI_PROTOCOL: RingProtocol = {
  serviceUuid: '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e',
  notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  commands: {
    writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    start: createColmiPacket([COLMI_COMMAND_START, COLMI_TYPE_HEART_RATE, COLMI_ACTION_START]),
    stop: createColmiPacket([COLMI_COMMAND_STOP, COLMI_TYPE_HEART_RATE]),
  },
  parsePacket: parseColmiPacket,
};

/** `serviceUuids` are 128-bit and lower case. */
export function findRingProtocol(serviceUuids: readonly string[]): RingProtocol | undefined {
  return [COLMI_PROTOCOL, HEART_RATE_PROTOCOL].find(({ serviceUuid }) =>
    serviceUuids.includes(serviceUuid),
  );
}

/** Colmi rings do not advertise their service, so they are recognized by `name`. */
export function isSupportedRing(name: string | null, serviceUuids: readonly string[]): boolean {
  return COLMI_NAME_PATTERN.test(name ?? '') || findRingProtocol(serviceUuids) !== undefined;
}
