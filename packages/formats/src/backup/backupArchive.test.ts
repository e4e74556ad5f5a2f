import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { concatBytes } from '../bytes';
import { createMemoryFile } from '../inputFile';
import { openBackupArchive, writeBackupArchive } from './backupArchive';

const HEADER = { schemaVersion: 3, createdAtMs: Date.UTC(2026, 0, 10) };
const PAGES = [[{ id: 'a', streams: Uint8Array.of(1, 2, 3) }], [{ id: 'b', streams: null }]];

async function writePages(pages) {
  const chunks = [];
  await writeBackupArchive(
    HEADER,
    async (writePage) => {
      for (const rows of pages) await writePage({ tableName: 'rides', rows });
    },
    async (chunk) => void chunks.push(chunk),
  );
  return concatBytes(chunks);
}

async function readPages(bytes, maxSchemaVersion = 3) {
  const archive = await openBackupArchive(createMemoryFile('backup.zip', bytes), maxSchemaVersion);
  const pages = [];
  await archive.forEachPage('rides', async (rows) => void pages.push(rows));
  return pages;
}

const repackZip = (bytes, mapEntries) =>
  zipSync(Object.fromEntries(mapEntries(Object.entries(unzipSync(bytes)))));

test('round-trips any rows', () => {
  const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
  const value = fc.oneof(fc.string({ unit: 'binary' }), number, fc.uint8Array(), fc.constant(null));
  const page = fc.array(fc.record({ a: value, b: value }), { minLength: 1 });
  return fc.assert(
    fc.asyncProperty(fc.array(page, { maxLength: 3 }), async (pages) => {
      expect(await readPages(await writePages(pages))).toEqual(pages);
    }),
    { numRuns: 30 },
  );
});

test('reads an archive that was unpacked and compressed again as a directory', async () => {
  const bytes = repackZip(await writePages(PAGES), (entries) =>
    entries.map(([path, content]) => [`backup/${path}`, content]),
  );
  expect(await readPages(bytes)).toEqual(PAGES);
});

test.each(['rides/00000.bin', 'rides/00001.json'])(
  'refuses an archive without %s',
  async (missingPath) => {
    const bytes = repackZip(await writePages(PAGES), (entries) =>
      entries.filter(([path]) => path !== missingPath),
    );
    await expect(readPages(bytes)).rejects.toThrow('is unreadable');
  },
);

test('refuses a newer schemaVersion and another ZIP', async () => {
  await expect(readPages(await writePages(PAGES), 2)).rejects.toThrow('received 1 and 3');
  await expect(readPages(zipSync({ a: Uint8Array.of(1) }))).rejects.toThrow('has no entry');
});

test('a mutated archive gives the original rows or a UserFacingError', async () =>
  assertSurvivesMutation(await writePages(PAGES), async (bytes) =>
    expect(await readPages(bytes)).toEqual(PAGES),
  ));

test.each([
  ['20,001 rows', Array(20_001).fill({ id: 1 })],
  ['10 MB', Array(2).fill({ id: 'x'.repeat(5e6) })],
])('a page of %s is split when written, and refused when read whole', async (_, rows) => {
  const bytes = await writePages([rows]);
  expect((await readPages(bytes)).flat()).toHaveLength(rows.length);

  const manifest = {
    ...HEADER,
    formatVersion: 1,
    pages: [{ tableName: 'rides', rowCount: rows.length }],
  };
  const unsplitBytes = zipSync(
    {
      'cycling-backup.json': Buffer.from(JSON.stringify(manifest)),
      'rides/00000.json': Buffer.from(JSON.stringify(rows)),
    },
    { level: 0 },
  );
  await expect(readPages(unsplitBytes)).rejects.toThrow('rides/00000 is unreadable');
});
