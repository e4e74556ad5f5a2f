import { addDays } from '@cycling/core/time/localDate';
import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { beforeEach, expect, test } from 'vitest';
import { loadHistoryPage } from './history';
import { loadRankedEfforts, loadZoneComparisons } from './rideDetail';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

test('loadZoneComparisons sums the zone seconds of earlier rides only', async () => {
  const saveRideAt = (startAt, durationSec, powerW) =>
    saveTestRide(session, startAt, [{ durationSec, powerW }]);
  await saveRideAt('2026-01-01T09:00Z', 500, 100);
  await saveRideAt('2026-04-01T09:00Z', 300, 100);
  await saveRideAt('2026-05-20T09:00Z', 200, 140);
  await saveRideAt('2026-06-10T06:00Z', 100, 170);
  const rideId = await saveRideAt('2026-06-10T09:00Z', 600, 200);
  await saveRideAt('2026-06-10T15:00Z', 700, 230);
  expect(await loadZoneComparisons(session, rideId)).toMatchObject([
    { dayCount: 7, power: [0, 0, 100, 0, 0, 0, 0], hr: [0, 0, 0, 0, 0] },
    { dayCount: 30, power: [0, 200, 100, 0, 0, 0, 0] },
    { dayCount: 90, power: [300, 200, 100, 0, 0, 0, 0] },
  ]);
});

test('loadRankedEfforts compares with the rides before this one', async () => {
  await saveTestRide(session, '2025-01-01T09:00Z', [{ durationSec: 5, powerW: 900 }]);
  await saveTestRide(session, '2026-05-01T09:00Z', [{ durationSec: 30, powerW: 280 }]);
  const rideId = await saveTestRide(session, '2026-06-01T09:00Z', [
    { durationSec: 60, powerW: 300 },
  ]);
  await saveTestRide(session, '2026-06-02T09:00Z', [{ durationSec: 60, powerW: 500 }]);
  expect(await loadRankedEfforts(session, rideId)).toEqual([
    { durationSec: 5, powerW: 300, wattsPerKg: 4, record: { period: 'recent', gainW: 20 } },
    { durationSec: 30, powerW: 300, wattsPerKg: 4, record: { period: 'allTime', gainW: 20 } },
    { durationSec: 60, powerW: 300, wattsPerKg: 4, record: null },
  ]);
});

test('loadHistoryPage returns each ride once, newest first, and filters by type', async () => {
  const expectedIds = [];
  for (let index = 0; index < 65; index++) {
    const startAt = `${addDays('2026-01-01', index >> 1)}T1${index % 2}:00Z`;
    const type = index === 3 ? 'spin' : 'outdoor';
    expectedIds.unshift(
      await saveTestRide(session, startAt, [{ durationSec: 60, hr: 120 }], { type }),
    );
  }
  const pages = [await loadHistoryPage(session, 'all', null)];
  while (pages.at(-1).nextCursor)
    pages.push(await loadHistoryPage(session, 'all', pages.at(-1).nextCursor));
  expect(pages.map(({ entries }) => entries.length)).toEqual([30, 30, 5]);
  expect(pages.flatMap(({ entries }) => entries.map(({ id }) => id))).toEqual(expectedIds);
  expect((await loadHistoryPage(session, 'spin', null)).entries).toMatchObject([
    { id: expectedIds.at(-4) },
  ]);
});
