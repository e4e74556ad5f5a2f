import {
  decodeControlResponse,
  encodeTargetPower,
  REQUEST_CONTROL_COMMAND,
  START_COMMAND,
} from '@cycling/formats/gatt/controlPoint';
import { expect, test } from 'vitest';

import { readCorpusJson } from './corpusFiles';

const vectors = readCorpusJson('ble-packets.json').vectors.filter(
  ({ characteristic }) => characteristic === '2AD9',
);

test.each(vectors.filter(({ direction }) => direction === 'indication'))(
  'decodes $id',
  ({ hex, expected }) => {
    const { error, requestOpcode, resultCode } = expected;
    expect(decodeControlResponse(Buffer.from(hex, 'hex'))).toEqual(
      error ? null : { requestOpcode, resultCode },
    );
  },
);

test.each([
  [0x00, () => REQUEST_CONTROL_COMMAND],
  [0x05, ({ targetPowerW }) => encodeTargetPower(targetPowerW)],
  [0x07, () => START_COMMAND],
])('encodes opcode %i', (opcode, encodeCommand) => {
  const { hex, expected } = vectors.find((vector) => vector.expected.opcode === opcode);
  expect(Buffer.from(encodeCommand(expected)).toString('hex')).toBe(hex);
});
