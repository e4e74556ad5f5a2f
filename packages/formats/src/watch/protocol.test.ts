import { expect, test } from 'vitest';
import { decodeRequest, encodeContext, encodeReply, MAX_BATCH_SAMPLE_COUNT } from './protocol';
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
