import { gzipSync } from 'node:zlib';

import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { concatBytes, createDataView } from '../bytes';
import { createMemoryFile } from '../inputFile';
import { encodeText } from '../text';
import { gunzipFile, isGzip } from './inflate';
import { readZipEntries } from './readZip';

const createText = (numberCount) =>
  encodeText(Array.from({ length: numberCount }, (_, index) => index ** 2).join());
const CONTENT = createText(100);

async function readZip(bytes) {
  const entries = await readZipEntries(createMemoryFile('a.zip', bytes));
  return Promise.all(entries.map((entry) => entry.readContent()));
}

/** A one-entry archive, and views of its directory header and end record for patching. */
function createPatchableZip(content, options = {}) {
  const bytes = zipSync({ a: [content, options] });
  const endRecord = createDataView(bytes.subarray(-22));
  return {
    bytes,
    endRecord,
    header: createDataView(bytes.subarray(endRecord.getUint32(16, true))),
  };
}

describe('gunzipFile', () => {
  test('yields the start of a truncated stream', () => {
    const content = createText(20_000);
    const output = gunzipFile(gzipSync(content).subarray(0, 30_000));
    expect(output.length).toBeGreaterThan(40_000);
    expect(Buffer.from(output).equals(content.subarray(0, output.length))).toBe(true);
  });

  test('refuses a checksum mismatch', () => {
    const bytes = gzipSync(CONTENT);
    bytes[bytes.length - 8] ^= 1;
    expect(() => gunzipFile(bytes)).toThrow('CRC-32');
  });

  test('refuses a bomb by its declared size, before inflating it', () => {
    const bomb = gzipSync(new Uint8Array(1_000_000));
    bomb.writeUInt32LE(2_000_000_000, bomb.length - 4);
    expect(() => gunzipFile(bomb)).toThrow('received 2000000000');
  });

  test('refuses a 10 GB bomb that declares a small size', () => {
    const bomb = concatBytes(Array(10_000).fill(gzipSync(new Uint8Array(1_000_000))));
    expect(() => gunzipFile(bomb)).toThrow('sizeBytes must be at most 100000000');
  });

  test('gives a result or a UserFacingError when mutated', () =>
    assertSurvivesMutation(gzipSync(CONTENT), (bytes) => isGzip(bytes) && gunzipFile(bytes)));
});

describe('readZipEntries', () => {
  test('reads any stored or deflated entries', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.uint8Array({ minLength: 1 })),
        fc.constantFrom(0, 6),
        async (contents, level) => {
          const files = Object.fromEntries(
            contents.map((content, index) => [`dir/é${index}`, content]),
          );
          expect(await readZip(zipSync(files, { level }))).toEqual(contents);
        },
      ),
      { numRuns: 30 },
    ));

  test('reads ZIP64 sizes and the ZIP64 end record', async () => {
    const encodeUint64s = (...values) => new Uint8Array(BigUint64Array.from(values, BigInt).buffer);
    const { bytes, header, endRecord } = createPatchableZip(CONTENT, {
      extra: { 2: encodeUint64s(CONTENT.length) },
    });
    const zip64Record = encodeUint64s(
      0x06064b50,
      0,
      0,
      1,
      1,
      endRecord.getUint32(12, true),
      endRecord.getUint32(16, true),
    );
    const locator = encodeUint64s(0x07064b50, bytes.length - 22, 1).subarray(0, 20);
    header.setUint32(24, 0xffffffff);
    // fflate reserves the extra field id 1 for itself.
    header.setUint16(47, 1, true);
    bytes.fill(0xff, -14, -2);
    expect(
      await readZip(
        concatBytes([bytes.subarray(0, -22), zip64Record, locator, bytes.subarray(-22)]),
      ),
    ).toEqual([CONTENT]);
  });

  test.each([
    ['sizeBytes must be at most', ({ header }) => header.setUint32(24, 100_000_001, true)],
    ['deflate stream is oversized', ({ header }) => header.setUint32(24, 10, true)],
    ['CRC-32 does not match', ({ header }) => header.setUint32(16, 1, true)],
    ['unsupported ZIP entry', ({ header }) => header.setUint16(8, 1, true)],
    ['central directory is malformed', ({ header }) => header.setUint32(20, 1_000_000, true)],
    ['entryCount must be at most 20000', ({ endRecord }) => endRecord.setUint16(10, 20_001, true)],
    ['record is missing', ({ endRecord }) => endRecord.setUint32(0, 0)],
  ])('refuses a patched archive: %s', async (expectedMessage, patchZip) => {
    const zip = createPatchableZip(CONTENT);
    patchZip(zip);
    await expect(readZip(zip.bytes)).rejects.toThrow(expectedMessage);
  });

  test('gives the original content or a UserFacingError when mutated', () =>
    assertSurvivesMutation(
      zipSync({ a: CONTENT, b: CONTENT }, { mtime: '2026-01-10' }),
      async (bytes) => {
        for (const content of await readZip(bytes))
          expect(Buffer.from(content).equals(CONTENT)).toBe(true);
      },
    ));
});
