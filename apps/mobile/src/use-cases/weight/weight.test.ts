import { createInstant } from '@cycling/core/time/instant';
import { addDays, toEpochDay } from '@cycling/core/time/localDate';
import { calculateWeightTrend } from '@cycling/core/weight/trend';
import { createMemoryFile } from '@cycling/formats/inputFile';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { loadCurrentWeightKg } from '../account/profile';
import { mergeHealthWeights, removeHealthWeights } from './healthWeights';
import { deleteWeight, loadWeightEntries, saveWeight } from './weightEntries';
import { exportWeights, importWeights, pickWeightFile } from './weightFiles';
import { loadWeightSummary } from './weightTrend';

const createReading = (localDate, weightKg) => ({
  ...createInstant(Date.parse(`${localDate}T05:00Z`), 120),
  weightKg,
});
const createSample = (id, day, weightKg) => ({ id, ...createReading(`2026-06-${day}`, weightKg) });
const listWeights = async (session) =>
  (await loadWeightEntries(session, 10)).map(({ weightKg }) => weightKg);
const HISTORY = Array.from({ length: 600 }, (_, index) =>
  createReading(addDays('2026-06-15', index - 600), 80 + (index % 9)),
);

test('the current weight follows additions, edits and deletions, but not a backdated entry', async () => {
  const session = await createTestSession();
  await saveWeight(session, { weightKg: 77, localDate: '2026-06-10', minuteOfDay: 420 });
  expect(await loadCurrentWeightKg(session)).toBe(75);
  const [entry] = await loadWeightEntries(session, 1);
  session.services.clock.setTimeZone('America/New_York');
  await saveWeight(session, { weightKg: 74, localDate: '2026-06-15', minuteOfDay: 540 }, entry);
  expect(await loadWeightEntries(session, 1)).toEqual([{ ...entry, weightKg: 74 }]);
  await deleteWeight(session, entry);
  expect(await loadCurrentWeightKg(session)).toBe(77);
});

test('saveWeight refuses a weight outside the limits and a future time', async () => {
  const session = await createTestSession();
  const input = { weightKg: 80, localDate: '2026-06-15', minuteOfDay: 0 };
  await expect(saveWeight(session, { ...input, weightKg: 301 })).rejects.toThrow(
    'between 30 and 300',
  );
  await expect(saveWeight(session, { ...input, minuteOfDay: 541 })).rejects.toThrow(
    'atMs must be at most',
  );
});

test('mergeHealthWeights skips duplicates and follows changes at the source', async () => {
  const session = await createTestSession();
  const samples = [
    createSample('copyOfManual', 15, 75.02),
    createSample('scale', 14, 76),
    createSample('copyOfScale', 14, 76),
    createSample('invalid', 13, 4),
  ];
  await mergeHealthWeights(session.store, samples);
  await mergeHealthWeights(session.store, samples);
  expect(await listWeights(session)).toEqual([75, 76]);
  await mergeHealthWeights(session.store, [createSample('scale', 14, 76.5)]);
  expect(await listWeights(session)).toEqual([75, 76.5]);
  await removeHealthWeights(session.store, ['scale', 'copyOfManual']);
  expect(await listWeights(session)).toEqual([75]);
});

test('a health sync reverts neither an edit nor a deletion', async () => {
  const session = await createTestSession();
  const samples = [
    createSample('edited', 14, 76),
    createSample('deleted', 13, 77),
    createSample('copyOfDeleted', 13, 77),
  ];
  await mergeHealthWeights(session.store, samples);
  const [, editedEntry, deletedEntry] = await loadWeightEntries(session, 3);
  await saveWeight(
    session,
    { weightKg: 70, localDate: '2026-06-14', minuteOfDay: 420 },
    editedEntry,
  );
  await deleteWeight(session, deletedEntry);
  await mergeHealthWeights(session.store, samples);
  await removeHealthWeights(session.store, ['edited']);
  expect(await listWeights(session)).toEqual([75, 70]);
});

test('an export in pounds imports into another account once', async () => {
  const source = await createTestSession({ rider: { weightUnit: 'lb', weightKg: 93.5 } });
  const target = await createTestSession();
  await exportWeights(source);
  const [{ name, bytes }] = source.services.fileSharer.sharedFiles;
  target.services.filePicker.selectedFiles.push(createMemoryFile(name, bytes));
  const { readings } = (await pickWeightFile(target)).decodeRows({});
  expect(readings[0].weightKg).toBeCloseTo(93.5);
  expect([
    await importWeights(target, readings),
    await importWeights(target, readings),
    await importWeights(source, readings),
  ]).toEqual([1, 0, 0]);
});

test('an aborted import stores nothing', async () => {
  const session = await createTestSession();
  const controller = new AbortController();
  await expect(
    importWeights(session, HISTORY, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');
  expect(await listWeights(session)).toEqual([75]);
});

test('loadWeightSummary matches the trend of the whole history, on daily means', async () => {
  const session = await createTestSession();
  await importWeights(session, [...HISTORY, createReading('2026-06-15', 77)]);
  const days = [...HISTORY, createReading('2026-06-15', 76)].map(({ localDate, weightKg }) => ({
    epochDay: toEpochDay(localDate),
    meanKg: weightKg,
  }));
  expect((await loadWeightSummary(session)).trendKg).toBeCloseTo(
    calculateWeightTrend(days).at(-1).trendKg,
    3,
  );
});
