import { createPowerStep } from '@cycling/core/workouts/builtInWorkouts';
import { createMemoryFile } from '@cycling/formats/inputFile';
import { encodeText } from '@cycling/formats/text';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import {
  importWorkouts,
  loadSavedWorkouts,
  loadWorkout,
  removeWorkout,
  saveWorkout,
} from './library';

const createPlan = (name, repeatCount = 2) => ({
  name,
  description: '',
  blocks: [{ repeatCount, steps: [createPowerStep(0.5, 100)] }],
});
const createZwoFile = (name) =>
  createMemoryFile(
    name,
    encodeText('<workout_file><workout><FreeRide Duration="60"/></workout></workout_file>'),
  );
const listNames = async (session, searchText = '') =>
  (await loadSavedWorkouts(session, searchText, 10)).map(({ name }) => name);

test('saves, edits, searches and deletes the workouts of one rider', async () => {
  const session = await createTestSession();
  const id = await saveWorkout(session, createPlan('Draft'));
  await saveWorkout(session, createPlan('alps'));
  await saveWorkout(session, createPlan("Bob's 100%", 5), id);
  expect(await loadWorkout(session, id)).toEqual({ id, ...createPlan("Bob's 100%", 5) });
  expect(await listNames(session)).toEqual(['alps', "Bob's 100%"]);
  expect(await listNames(session, '%')).toEqual(["Bob's 100%"]);

  const { openDatabase } = session.services;
  expect(
    await listNames(await createTestSession({ email: 'other@example.com', openDatabase })),
  ).toEqual([]);
  await removeWorkout(session, id);
  expect(await listNames(session)).toEqual(['alps']);
});

test('saveWorkout refuses more than 2,000 expanded steps', async () => {
  await expect(saveWorkout(await createTestSession(), createPlan('Long', 2001))).rejects.toThrow(
    'stepCount must be at most 2000',
  );
});

test('importWorkouts is idempotent and reports each skipped file with its cause', async () => {
  const session = await createTestSession();
  const files = [
    createZwoFile('Free.zwo'),
    createMemoryFile('empty.erg', new Uint8Array()),
    createZwoFile('Free.zwo'),
  ];
  expect(await importWorkouts(session, files)).toEqual({
    fileCount: 3,
    importedCount: 1,
    skippedFiles: [
      { name: 'empty.erg', cause: 'The file is empty.' },
      { name: 'Free.zwo', cause: 'It is already in your library.' },
    ],
  });
  expect(await listNames(session)).toEqual(['Free']);
});

test('importWorkouts stops after the current file when aborted', async () => {
  const session = await createTestSession();
  const controller = new AbortController();
  await importWorkouts(session, ['a.zwo', 'b.zwo'].map(createZwoFile), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(await listNames(session)).toEqual(['a']);
});
