import { reopenEntry } from '@cycling/core/strength/draft';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { listStrengthPage } from '../../storage/strength/summaryRepository';
import {
  exportStrengthWorkouts,
  importStrengthWorkouts,
  previewStrengthImport,
} from './csvTransfer';
import { loadStrengthWorkout, saveStrengthWorkout } from './workouts';

const CSV_TEXT = `Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps
2026-03-02 18:30:10,Legs,Squat (Barbell),1,80,5
2026-03-05 18:30:10,Legs,Zercher Squat,1,60,5
`;

async function importCsv(session, csvText, controls) {
  const { newWorkouts } = await previewStrengthImport(session, csvText, {});
  return importStrengthWorkouts(session, newWorkouts, controls);
}

test('a second import adds nothing after an edit, a flight or a re-save', async () => {
  const session = await createTestSession();
  expect(await importCsv(session, CSV_TEXT)).toBe(2);
  const workout = await loadStrengthWorkout(
    session,
    (await listStrengthPage(session.store, null))[0].id,
  );
  await saveStrengthWorkout(session, {
    ...workout,
    title: 'Renamed',
    minuteOfDay: 600,
    entries: workout.entries.map(reopenEntry),
  });
  session.services.clock.setTimeZone('America/Denver');
  for (const csvText of [
    CSV_TEXT,
    CSV_TEXT.toUpperCase().replaceAll(':10', ''),
    CSV_TEXT.replaceAll(' 18:30:10', ''),
  ]) {
    expect(await importCsv(session, csvText)).toBe(0);
  }
  expect(await importCsv(session, CSV_TEXT.replace('18:30', '07:00'))).toBe(1);
});

test('an aborted import stores nothing', async () => {
  const session = await createTestSession();
  const controller = new AbortController();
  await expect(
    importCsv(session, CSV_TEXT, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');
  expect(await listStrengthPage(session.store, null)).toEqual([]);
});

test('an export is a duplicate for its rider and complete for another', async () => {
  const session = await createTestSession();
  await importCsv(session, CSV_TEXT);
  await exportStrengthWorkouts(session);
  const csvText = session.services.fileSharer.sharedFiles[0].bytes.toString();
  expect(await importCsv(session, csvText)).toBe(0);
  const otherSession = await createTestSession();
  await importCsv(otherSession, csvText);
  expect(await listStrengthPage(otherSession.store, null)).toMatchObject([
    { volumeKg: 300 },
    { volumeKg: 400 },
  ]);
});

test('an export from UTC is a duplicate in another time zone', async () => {
  const session = await createTestSession({ timeZone: 'Europe/London' });
  await importCsv(session, CSV_TEXT);
  await exportStrengthWorkouts(session);
  session.services.clock.setTimeZone('Asia/Tokyo');
  expect(
    await importCsv(session, session.services.fileSharer.sharedFiles[0].bytes.toString()),
  ).toBe(0);
});
