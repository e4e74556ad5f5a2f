import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeControlResponse, encodeTargetPower } from './controlPoint';

test('encodeTargetPower writes opcode 5 and a little-endian s16', () => {
  fc.assert(
    fc.property(fc.nat(32_767), (powerW) => {
      const bytes = Buffer.from(encodeTargetPower(powerW));
      expect([bytes.length, bytes[0], bytes.readInt16LE(1)]).toEqual([3, 5, powerW]);
    }),
  );
});

test.each([
  ['800705', { requestOpcode: 7, resultCode: 5 }],
  ['800501c800', { requestOpcode: 5, resultCode: 1 }],
  ['8007', null],
  ['05c800', null],
  ['', null],
])('decodeControlResponse reads "%s"', (hex, expected) => {
  expect(decodeControlResponse(Buffer.from(hex, 'hex'))).toEqual(expected);
});

test('decodeControlResponse reads any response, and no truncated packet or other opcode', () => {
  const byte = fc.nat(255);
  const otherOpcode = byte.filter((opcode) => opcode !== 0x80);
  fc.assert(
    fc.property(
      byte,
      byte,
      fc.uint8Array(),
      fc.nat(2),
      otherOpcode,
      (requestOpcode, resultCode, parameters, truncatedLength, opcode) => {
        const bytes = Uint8Array.of(0x80, requestOpcode, resultCode, ...parameters);
        expect(decodeControlResponse(bytes)).toEqual({ requestOpcode, resultCode });
        expect(decodeControlResponse(bytes.subarray(0, truncatedLength))).toBeNull();
        expect(decodeControlResponse(bytes.with(0, opcode))).toBeNull();
      },
    ),
  );
});
