import { getWallClockTime } from '@cycling/core/time/instant';
import { getTrailingRange } from '@cycling/core/time/localDate';
import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { beforeEach, expect, test, vi } from 'vitest';
import { writeSetting } from '../../storage/account/settingRepository';
import { listRidePage } from '../../storage/rides/rideRepository';
import { deleteRide } from '../rides/editRide';
import { loadRankedEfforts, loadRide, loadZoneComparisons } from '../rides/rideDetail';
import { acceptFtpSuggestion, dismissFtpSuggestion, loadFtpSuggestion } from './ftpSuggestion';
import { loadPowerCurves } from './powerCurve';
import { loadCurrentForm, USUAL_WEEKLY_HOURS } from './trainingLoad';
import { loadFitnessTrend, loadWeeklyTotals, loadZoneTotals } from './trends';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

function saveSteadyRide(startAt, powerW, durationSec = 3600) {
  return saveTestRide(session, startAt, [{ durationSec, powerW }]);
}

test('Sunday 18:00 in Los Angeles stays Sunday 18:00, in that week, in Berlin', async () => {
  session.services.clock.setTimeZone('America/Los_Angeles');
  const rideId = await saveSteadyRide('2026-06-07T18:00-07:00', 200);
  session.services.clock.setTimeZone('Europe/Berlin');
  expect(getWallClockTime(await loadRide(session, rideId))).toEqual({
    localDate: '2026-06-07',
    minuteOfDay: 1080,
  });
  expect(
    await loadWeeklyTotals(session, { fromDate: '2026-06-03', toDate: '2026-06-15' }),
  ).toMatchObject([
    { localDate: '2026-06-01', rideCount: 1, load: 100, movingSec: 3600 },
    { localDate: '2026-06-08', rideCount: 0, load: 0 },
    { localDate: '2026-06-15', rideCount: 0 },
  ]);
});

test('deleting a ride restores form and the power curves exactly', async () => {
  await writeSetting(session.store, USUAL_WEEKLY_HOURS, 7);
  await saveSteadyRide('2026-06-10T09:00Z', 200);
  const loadDerivedValues = async () => [
    await loadCurrentForm(session),
    await loadPowerCurves(session),
  ];
  const expectedValues = await loadDerivedValues();
  const rideId = await saveSteadyRide('2026-06-01T09:00Z', 260);
  expect(await loadDerivedValues()).not.toEqual(expectedValues);
  await deleteRide(session, rideId);
  expect(await loadDerivedValues()).toEqual(expectedValues);
});

test('loadPowerCurves names the ride of each point, for 90 days and for all time', async () => {
  const oldRideId = await saveSteadyRide('2020-06-01T09:00Z', 300, 1200);
  const recentRideId = await saveSteadyRide('2026-06-01T09:00Z', 225);
  const { recent, allTime } = await loadPowerCurves(session);
  expect(recent[0]).toMatchObject({ durationSec: 5, rideId: recentRideId, wattsPerKg: 3 });
  expect(allTime[0]).toMatchObject({ durationSec: 5, rideId: oldRideId, wattsPerKg: 4 });
  expect(allTime.at(-1)).toMatchObject({ durationSec: 3600, rideId: recentRideId, powerW: 225 });
});

test('loadFitnessTrend reduces ten years to a few hundred days that end today', async () => {
  await saveSteadyRide('2026-06-10T09:00Z', 200);
  const days = await loadFitnessTrend(session, getTrailingRange('2026-06-15', 3650));
  expect(days).toHaveLength(261);
  expect(days.at(-1)).toEqual((await loadCurrentForm(session)).today);
});

test('an FTP is suggested from a recent rise, until it is dismissed or accepted', async () => {
  await saveSteadyRide('2026-04-01T09:00Z', 300, 1200);
  await saveSteadyRide('2026-06-01T09:00Z', 203);
  expect(await loadFtpSuggestion(session)).toBeNull();
  const rideId = await saveSteadyRide('2026-06-02T09:00Z', 240, 1200);
  expect(await loadFtpSuggestion(session)).toMatchObject({ rideId, ftpW: 228 });
  await dismissFtpSuggestion(session, 228);
  expect(await loadFtpSuggestion(session)).toBeNull();
  await saveSteadyRide('2026-06-03T09:00Z', 230);
  expect(await loadFtpSuggestion(session)).toMatchObject({ ftpW: 230, durationSec: 3600 });
  await acceptFtpSuggestion(session, 230);
  expect(await loadFtpSuggestion(session)).toBeNull();
});

test('no query of Today, History, Trends, Ride Detail or deletion reads all rides', async () => {
  const rideId = await saveSteadyRide('2026-06-10T09:00Z', 200);
  await session.stop();
  const connection = await session.services.openDatabase();
  const executeSpy = vi.spyOn(connection, 'execute');
  const range = getTrailingRange('2026-06-15', 91);
  await Promise.all([
    loadCurrentForm(session),
    loadWeeklyTotals(session, range),
    loadZoneTotals(session, range),
    loadPowerCurves(session),
    loadRankedEfforts(session, rideId),
    loadZoneComparisons(session, rideId),
    listRidePage(session.store, null, null),
    listRidePage(session.store, 'spin', { localDate: '2026-06-01', atMs: 0, id: '' }),
  ]);
  await deleteRide(session, rideId);
  const statements = executeSpy.mock.calls.filter(([sql]) => /\bride/.test(sql));
  expect(statements.length).toBeGreaterThan(10);
  for (const [sql, parameters] of statements) {
    const { rows } = await connection.execute(`explain query plan ${sql}`, parameters);
    const plan = rows.map(({ detail }) => detail).join('\n');
    const unboundedPattern = sql.includes('limit ?')
      ? /SCAN|TEMP B-TREE FOR ORDER BY/
      : /SCAN (?!duration)|\(userId=\?\)/;
    expect(plan, sql).not.toMatch(unboundedPattern);
  }
});
