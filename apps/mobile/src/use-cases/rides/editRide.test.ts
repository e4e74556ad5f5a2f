import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { beforeEach, expect, test } from 'vitest';
import { loadPowerCurves } from '../load/powerCurve';
import { editRide, saveHrRecovery, trimRide } from './editRide';
import { addManualRide, editManualRide } from './manualRide';
import { loadRide } from './rideDetail';

const SPIN_CLASS = {
  title: '',
  type: 'spin',
  localDate: '2026-06-14',
  minuteOfDay: 18 * 60,
  durationSec: 2700,
  reportedDistanceM: null,
  rpe: 8,
  loadOverride: null,
};

let session;
beforeEach(async () => {
  session = await createTestSession();
});

test('trimming a 15 km drive leaves 30 km, and recalculates best efforts and load', async () => {
  const rideId = await saveTestRide(session, '2026-06-10T09:00Z', [
    { durationSec: 3000, speedMs: 10, powerW: 240 },
    { durationSec: 600, speedMs: 25, powerW: 600 },
  ]);
  await saveHrRecovery(session, rideId, 3);
  await trimRide(session, rideId, { startIndex: 0, endIndex: 3000 });
  expect(await loadRide(session, rideId)).toMatchObject({
    distanceM: 30_000,
    maxSpeedMs: 10,
    load: 120,
    hrRecovery: null,
  });
  const { allTime } = await loadPowerCurves(session);
  expect(new Set(allTime.map(({ powerW }) => powerW))).toEqual(new Set([240]));
  expect(allTime.at(-1).durationSec).toBe(2700);
});

test('trimming the start past midnight moves the ride to the next date', async () => {
  const rideId = await saveTestRide(session, '2026-06-10T23:50+02:00', [
    { durationSec: 1800, hr: 140 },
  ]);
  await trimRide(session, rideId, { startIndex: 900, endIndex: 1800 });
  expect((await loadRide(session, rideId)).localDate).toBe('2026-06-11');
});

test('editRide applies and removes an override, and a default title follows the type', async () => {
  const rideId = await saveTestRide(session, '2026-06-10T07:00Z', [{ durationSec: 3600, hr: 169 }]);
  await editRide(session, rideId, { type: 'spin', loadOverride: 70 });
  expect(await loadRide(session, rideId)).toMatchObject({
    title: 'Morning spin class',
    load: 70,
    loadSource: 'override',
  });
  await editRide(session, rideId, { title: `'); <b>🚴`, loadOverride: null });
  expect(await loadRide(session, rideId)).toMatchObject({
    title: `'); <b>🚴`,
    trimp: expect.closeTo(166.9, 1),
    load: expect.closeTo(100),
    loadSource: 'hr',
  });
});

test('a ride added by hand has the load of its effort, and keeps its time when edited abroad', async () => {
  const rideId = await addManualRide(session, SPIN_CLASS);
  const atMs = Date.parse('2026-06-14T16:00Z');
  expect(await loadRide(session, rideId)).toMatchObject({
    title: 'Evening spin class',
    atMs,
    load: 75,
    loadSource: 'rpe',
  });
  session.services.clock.setTimeZone('Asia/Tokyo');
  await editManualRide(session, rideId, {
    ...SPIN_CLASS,
    durationSec: 3600,
    reportedDistanceM: 36_000,
  });
  expect(await loadRide(session, rideId)).toMatchObject({ atMs, load: 100, avgSpeedMs: 10 });
});

test('addManualRide refuses a future start and a duplicate', async () => {
  await expect(addManualRide(session, { ...SPIN_CLASS, localDate: '2026-06-15' })).rejects.toThrow(
    'future',
  );
  await addManualRide(session, SPIN_CLASS);
  await expect(addManualRide(session, { ...SPIN_CLASS, minuteOfDay: 1090 })).rejects.toThrow(
    'duplicates',
  );
});
