import { RIDE_ACTIONS } from '@cycling/core/recording/rideCommands';
import { RIDE_TYPES } from '@cycling/core/rides/streams';
import { createMutationArbitrary } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeText, encodeText } from '../text';
import {
  decodeRequest,
  encodeContext,
  encodeReply,
  MAX_BATCH_SAMPLE_COUNT,
  MESSAGE_SCHEMAS,
} from './protocol';
import vectors from './vectors.json';

const requests = vectors.exchange.flatMap(({ request }) => request ?? []);
const replies = vectors.exchange.flatMap(({ reply }) => reply ?? []);

function createBatchJson(sampleCount) {
  const request = requests.find(({ upload }) => upload);
  const sample = {
    ...request.upload.samples[0],
    powerW: 1200,
    cadenceRpm: 120,
    distanceM: 300_000,
  };
  return JSON.stringify({
    ...request,
    upload: { ...request.upload, samples: Array(sampleCount).fill(sample) },
  });
}

test('the codecs keep every field of the vectors', () => {
  expect(requests.map((request) => decodeRequest(JSON.stringify(request)))).toEqual(requests);
  expect(replies.map((reply) => JSON.parse(encodeReply(reply)))).toEqual(replies);
  expect(vectors.contexts.map((context) => JSON.parse(encodeContext(context)))).toEqual(
    vectors.contexts,
  );
});

test('decodeRequest returns null for another version, whatever its fields', () => {
  expect(decodeRequest('{"version":2,"upload":"changed"}')).toBeNull();
});

test.each(['', '[]', '{}', '{"version":1,"liveSample":{"hr":140}}'])(
  'decodeRequest throws on %j',
  (json) => {
    expect(() => decodeRequest(json)).toThrow();
  },
);

test('a full batch is under half of the message size limit, and a larger one is refused', () => {
  expect(createBatchJson(MAX_BATCH_SAMPLE_COUNT).length).toBeLessThan(65_536 / 2);
  expect(() => decodeRequest(createBatchJson(MAX_BATCH_SAMPLE_COUNT + 1))).toThrow();
});

test('any upload and any receipt round-trip', () => {
  const atMs = fc.maxSafeNat();
  const id = fc.string({ unit: 'binary' });
  const value = fc.option(fc.double({ min: 0, noNaN: true, noDefaultInfinity: true }));
  const commands = fc.array(fc.record({ action: fc.constantFrom(...RIDE_ACTIONS), atMs }), {
    minLength: 1,
  });
  const uploadArbitrary = fc.record({
    id,
    riderId: id,
    type: fc.constantFrom(...RIDE_TYPES),
    commands,
    cursorMs: atMs,
    samples: fc.array(
      fc.record(
        { atMs, hr: value, powerW: value, cadenceRpm: value, distanceM: value },
        { requiredKeys: ['atMs'] },
      ),
    ),
    hasMore: fc.boolean(),
  });
  const receiptArbitrary = fc.record({ commands, cursorMs: atMs, isStored: fc.boolean() });
  fc.assert(
    fc.property(uploadArbitrary, receiptArbitrary, (upload, receipt) => {
      expect(decodeRequest(JSON.stringify({ version: 1, upload })).upload).toEqual(upload);
      expect(JSON.parse(encodeReply({ receipt, needsHr: false })).receipt).toEqual(receipt);
    }),
  );
});

test('a mutated request is refused as JSON or by its schema, or decodes to a valid request', () => {
  fc.assert(
    fc.property(createMutationArbitrary(encodeText(createBatchJson(3))), (bytes) => {
      let request;
      try {
        request = decodeRequest(decodeText(bytes));
      } catch (error) {
        expect(['SyntaxError', 'ZodError']).toContain(error.name);
        return;
      }
      if (request) expect(MESSAGE_SCHEMAS.WatchRequest.parse(request)).toEqual(request);
    }),
    { numRuns: 500 },
  );
});
