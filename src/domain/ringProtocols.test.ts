import fc from 'fast-check';

import {
  createColmiPacket,
  isSupportedRing,
  parseColmiPacket,
  parseHeartRateMeasurement,
} from './ringProtocols';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

describe('parseHeartRateMeasurement', () => {
  test.each([
    ['0048', 72],
    ['00C8', 200],
    ['012C01', 300],
    ['0648', 72],
    ['0248', 72],
    ['0448', 'not_worn'],
    ['1E4810000004', 72],
    ['0148', null],
    ['', null],
  ])('parses "%s" as %s', (hex, expected) => {
    expect(parseHeartRateMeasurement(Buffer.from(hex, 'hex'))).toBe(expected);
  });

  test('reads any 16-bit value as little-endian', () => {
    fc.assert(
      fc.property(fc.nat(0xffff), (bpm) => {
        expect(parseHeartRateMeasurement(Uint8Array.of(1, bpm & 0xff, bpm >> 8))).toBe(bpm);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseColmiPacket', () => {
  const reply = Buffer.from('aQEATgAAAAAAAAAAAAAAuA==', 'base64');

  test('parses the reference reply as 78 bpm', () => {
    expect(parseColmiPacket(reply)).toBe(78);
  });

  test.each([
    ['error 1', 'not_worn', [0x69, 1, 1, 0]],
    ['a temporary error', null, [0x69, 1, 2, 78]],
    ['0 bpm', null, [0x69, 1, 0, 0]],
    ['another measurement type', null, [0x69, 3, 0, 98]],
    ['another command', null, [0x03, 1, 0, 78]],
    ['a byte sum above 255', 200, [0x69, 1, 0, 200]],
  ])('parses a packet with %s as %s', (_name, expected, bytes) => {
    expect(parseColmiPacket(createColmiPacket(bytes))).toBe(expected);
  });

  test('discards a packet in which any one byte is corrupted', () => {
    fc.assert(
      fc.property(fc.nat(15), fc.integer({ min: 1, max: 255 }), (corruptIndex, mask) => {
        const packet = reply.map((byte, index) => (index === corruptIndex ? byte ^ mask : byte));
        expect(parseColmiPacket(packet)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a Colmi checksum is the low byte of the sum', () => {
  expect(createColmiPacket([0xff, 0x02]).at(-1)).toBe(0x01);
});

test.each([parseHeartRateMeasurement, parseColmiPacket])(
  '%p throws for no byte sequence',
  (parsePacket) => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20, size: 'max' }), (packet) => {
        expect(() => parsePacket(packet)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test.each([
  ['R02_A1F4', true],
  ['R09_0001', true],
  ['COLMI R10_77C2', true],
  ['Speaker R02_', false],
  [null, false],
])('support for the name %s is %s', (name, expected) => {
  expect(isSupportedRing(name, [])).toBe(expected);
});
