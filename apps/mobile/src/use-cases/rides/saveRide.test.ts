import { createEmptyStreams } from '@cycling/core/rides/primaryRecording';
import { createTestStreams, TEST_RIDE_START_MS } from '@cycling/test/support/rideStreams';
import { createTestSession } from '@cycling/test/support/testSession';
import { beforeEach, describe, expect, test } from 'vitest';
import { listBestEfforts } from '../../storage/rides/bestEffortRepository';
import { findRide, listRides } from '../../storage/rides/rideRepository';
import { findRideStreams } from '../../storage/rides/streamRepository';
import { runTransaction } from '../../storage/store';
import { deleteRide, editRide, trimRide } from './editRide';
import { addRideChannels, saveRide } from './saveRide';

const YEAR = { fromDate: '2026-01-01', toDate: '2026-12-31' };

let session;
beforeEach(async () => {
  session = await createTestSession();
});

function createStreams(startMin, durationMin, channels) {
  return createTestStreams([{ durationSec: durationMin * 60, ...channels }], {
    startAtMs: TEST_RIDE_START_MS + startMin * 60_000,
  });
}

function saveStreams(streams, input = {}) {
  return saveRide(session, { source: 'import', type: 'outdoor', streams, ...input });
}

test('saveRide stores the streams, summary, zone seconds, best efforts and thumbnail', async () => {
  const streams = createTestStreams([{ durationSec: 3600, powerW: 200, speedMs: 8 }], {
    hasRoute: true,
  });
  expect(await saveStreams(streams, { id: 'a' })).toEqual({ status: 'created', rideId: 'a' });
  expect(await findRide(session.store, 'a')).toMatchObject({
    title: 'Morning ride',
    localDate: '2026-01-10',
    utcOffsetMin: 60,
    distanceM: 28_800,
    load: 100,
    loadSource: 'power',
    powerZoneSecondsJson: '[0,0,0,3600,0,0,0]',
    thumbnailPoints: expect.stringMatching(/^[\d.]+,[\d.]+ /),
  });
  expect(await findRideStreams(session.store, 'a')).toEqual(streams);
  expect(await listBestEfforts(session.store, 1200, YEAR)).toEqual([
    { rideId: 'a', localDate: '2026-01-10', durationSec: 1200, powerW: 200 },
  ]);
});

test('saveRide rolls back with the transaction that it joined', async () => {
  const save = runTransaction(session.store, async (store) => {
    const streams = createStreams(0, 5, { powerW: 200 });
    await saveRide({ ...session, store }, { source: 'recorded', type: 'indoor', streams });
    throw new Error('disk full');
  });
  await expect(save).rejects.toThrow('disk full');
  expect(await listRides(session.store, YEAR)).toEqual([]);
});

test('another account on the device neither sees nor merges a ride', async () => {
  const streams = createStreams(0, 5, { powerW: 200 });
  const { rideId } = await saveStreams(streams);
  const { openDatabase } = session.services;
  session = await createTestSession({ email: 'second@example.com', openDatabase });
  expect(await findRide(session.store, rideId)).toBeNull();
  expect((await saveStreams(streams)).status).toBe('created');
});

describe('duplicates', () => {
  test('a phone ride, its watch file and a ride 5 min later are two rides', async () => {
    const watchStreams = createStreams(1, 58, { hr: 150 });
    const results = [
      await saveStreams(createStreams(0, 60, { powerW: 200 }), { source: 'recorded' }),
      await saveStreams(watchStreams, { title: 'Club run' }),
      await saveStreams(createStreams(65, 30, { powerW: 150 })),
      await saveStreams(watchStreams, { title: 'Club run' }),
    ];
    expect(results.map(({ status }) => status)).toEqual([
      'created',
      'merged',
      'created',
      'unchanged',
    ]);
    expect(await listRides(session.store, YEAR)).toMatchObject([
      { title: 'Club run', movingSec: 3600, avgHr: 150, avgPowerW: 200 },
      { movingSec: 1800 },
    ]);
  });

  test('a ride inside the 31-day pause of another is a separate ride', async () => {
    await saveStreams(
      createTestStreams([
        { durationSec: 600, powerW: 200 },
        { durationSec: 600, powerW: 200, pauseBeforeSec: 31 * 86_400 },
      ]),
    );
    expect((await saveStreams(createStreams(14_400, 10, { hr: 150 }))).status).toBe('created');
  });

  test('a whole recording replaces its fragments and keeps their edits', async () => {
    const { rideId } = await saveStreams(createStreams(5, 20, { hr: 150 }));
    await editRide(session, rideId, { title: 'Hill repeats', rpe: 7 });
    await saveStreams(createStreams(40, 10, { cadenceRpm: 90 }));
    const wholeStreams = createStreams(0, 60, { powerW: 200 });
    expect(await saveStreams(wholeStreams)).toEqual({ status: 'merged', rideId });
    expect(await listRides(session.store, YEAR)).toMatchObject([
      { title: 'Hill repeats', rpe: 7, movingSec: 3600, avgHr: 150, avgCadenceRpm: 90, tss: 100 },
    ]);
    expect((await saveStreams(wholeStreams)).status).toBe('unchanged');
  });

  test('a ride recorded in the app keeps its samples when the watch synced first', async () => {
    await saveStreams(createStreams(0, 61, { powerW: 180, hr: 150 }), { source: 'health' });
    await saveStreams(createStreams(0, 60, { powerW: 200 }), { source: 'recorded' });
    expect(await listRides(session.store, YEAR)).toMatchObject([
      { source: 'recorded', movingSec: 3600, avgPowerW: 200, avgHr: 150 },
    ]);
  });

  test('a file keeps its pauses and laps when its health workout synced first', async () => {
    const healthStreams = createStreams(0, 90, { hr: 130 });
    await saveStreams(healthStreams, { source: 'health', reportedDistanceM: 28_800 });
    const block = { durationSec: 1800, hr: 169, speedMs: 8 };
    const { rideId } = await saveStreams(
      createTestStreams([block, { ...block, pauseBeforeSec: 1800, startsLap: true }]),
    );
    expect((await saveStreams(healthStreams, { source: 'health' })).status).toBe('unchanged');
    expect(await listRides(session.store, YEAR)).toMatchObject([
      { movingSec: 3600, avgSpeedMs: 8, avgHr: 169 },
    ]);
    expect((await findRideStreams(session.store, rideId)).lapStartIndexes).toEqual([0, 1800]);
  });

  test('a file gives its samples to the ride that was entered by hand', async () => {
    await saveStreams(createEmptyStreams(TEST_RIDE_START_MS, 3600), {
      source: 'manual',
      rpe: 6,
      reportedDistanceM: 25_000,
    });
    await saveStreams(createStreams(20, 45, { hr: 169 }));
    expect(await listRides(session.store, YEAR)).toMatchObject([
      { movingSec: 2700, rpe: 6, distanceM: 25_000, loadSource: 'hr' },
    ]);
  });

  test('importing the file again does not undo a trim', async () => {
    const streams = createStreams(0, 60, { powerW: 200 });
    const { rideId } = await saveStreams(streams);
    await trimRide(session, rideId, { startIndex: 0, endIndex: 900 });
    expect((await saveStreams(streams)).status).toBe('unchanged');
    expect((await findRide(session.store, rideId)).movingSec).toBe(900);
  });

  test('addRideChannels gives power zones to the overlapping ride and creates none', async () => {
    await saveStreams(createEmptyStreams(TEST_RIDE_START_MS, 1800), { source: 'manual' });
    await addRideChannels(session, createStreams(0, 30, { powerW: 200 }));
    await addRideChannels(session, createStreams(120, 30, { powerW: 200 }));
    expect(await listRides(session.store, YEAR)).toMatchObject([
      { source: 'health', powerZoneSecondsJson: '[0,0,0,1800,0,0,0]' },
    ]);
  });
});

test('a deleted ride returns by import but not by health sync', async () => {
  const streams = createStreams(0, 30, { powerW: 200 });
  const { rideId } = await saveStreams(streams, { source: 'recorded' });
  await deleteRide(session, rideId);
  expect(await findRideStreams(session.store, rideId)).toBeNull();
  expect(await listBestEfforts(session.store, 1200, YEAR)).toEqual([]);

  const watchStreams = createStreams(1, 30, { hr: 150 });
  const healthInput = { source: 'health', externalId: 'workout-1' };
  expect((await saveStreams(watchStreams, healthInput)).status).toBe('deleted');
  expect((await saveStreams(streams)).status).toBe('created');
});
