import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { listRides, updateRide } from '../../storage/rides/rideRepository';
import { changeProfile, saveThreshold } from '../account/profile';
import { loadRide } from './rideDetail';
import { startRideRecalculation } from './rideRecalculation';

const STEADY_HOUR = [{ durationSec: 3600, powerW: 200, hr: 140 }];

function saveFtp(session, effectiveDate, value) {
  return saveThreshold(session, { kind: 'ftpW', effectiveDate, value, source: 'manual' });
}

test('an FTP of 250 during March changes only the March ride, to TSS 64 in Z3', async () => {
  const session = await createTestSession();
  await saveFtp(session, '2026-01-01', 200);
  await saveFtp(session, '2026-04-01', 200);
  for (const month of ['01', '03', '05'])
    await saveTestRide(session, `2026-${month}-10T09:00Z`, STEADY_HOUR);
  await saveFtp(session, '2026-03-01', 250);
  await expect
    .poll(() => listRides(session.store, { fromDate: '2026-01-01', toDate: '2026-06-01' }))
    .toMatchObject([
      { tss: 100, powerZoneSecondsJson: '[0,0,0,3600,0,0,0]' },
      { tss: 64, load: 64, powerZoneSecondsJson: '[0,0,3600,0,0,0,0]' },
      { tss: 100 },
    ]);

  const onTablesChanged = vi.fn();
  session.onTablesChanged(onTablesChanged);
  await startRideRecalculation(session).run();
  expect(onTablesChanged).not.toHaveBeenCalled();
});

test('a first FTP and a new zone method reach earlier rides, and keep the load override', async () => {
  const session = await createTestSession({ rider: { ftpW: null } });
  const rideId = await saveTestRide(session, '2026-01-10T09:00Z', STEADY_HOUR, {
    loadOverride: 33,
  });
  expect(await loadRide(session, rideId)).toMatchObject({
    tss: null,
    hrZoneSecondsJson: '[0,0,3600,0,0]',
  });
  await saveFtp(session, '2026-06-15', 200);
  await changeProfile(session, { hrZoneMethod: 'reserve' });
  await expect
    .poll(() => loadRide(session, rideId))
    .toMatchObject({ tss: 100, load: 33, hrZoneSecondsJson: '[0,3600,0,0,0]' });
});

test('a summary of another formula version is recalculated at launch', async () => {
  const session = await createTestSession();
  const id = await saveTestRide(session, '2026-01-10T09:00Z', STEADY_HOUR);
  const expectedRide = await loadRide(session, id);
  await session.stop();
  await updateRide(session.store, {
    id,
    tss: 1,
    calculationKey: expectedRide.calculationKey.replace(/^\d+/, '0'),
  });
  const relaunchedSession = await createTestSession({
    openDatabase: session.services.openDatabase,
  });
  await expect.poll(() => loadRide(relaunchedSession, id)).toEqual(expectedRide);
});
