import { createEmptyStreams } from '@cycling/core/rides/primaryRecording';
import { addDays } from '@cycling/core/time/localDate';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { loadHistoryPage } from '../rides/history';
import { saveRide } from '../rides/saveRide';
import { importStrengthWorkouts, previewStrengthImport } from './csvTransfer';

test('loadHistoryPage interleaves workouts with rides across pages, and filters each type', async () => {
  const session = await createTestSession();
  const dates = Array.from({ length: 20 }, (_, index) => addDays('2026-06-10', -index));
  const csvText = [
    'Date,Exercise,Weight (kg),Reps',
    ...dates.map((date) => `${date} 18:00,Dip,5,8`),
  ].join('\n');
  await importStrengthWorkouts(
    session,
    (await previewStrengthImport(session, csvText, {})).newWorkouts,
  );
  for (const date of dates) {
    await saveRide(session, {
      source: 'manual',
      type: 'spin',
      streams: createEmptyStreams(Date.parse(`${date}T08:00Z`), 600),
    });
  }

  const firstPage = await loadHistoryPage(session, 'all', null);
  const secondPage = await loadHistoryPage(session, 'all', firstPage.nextCursor);
  expect([...firstPage.entries, ...secondPage.entries]).toMatchObject(
    dates.flatMap((localDate) => ['strength', 'spin'].map((type) => ({ localDate, type }))),
  );
  for (const type of ['strength', 'spin']) {
    expect((await loadHistoryPage(session, type, null)).entries).toMatchObject(
      dates.map((localDate) => ({ localDate, type })),
    );
  }
});
