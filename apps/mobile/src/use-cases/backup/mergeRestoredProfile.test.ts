import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { createBackupBytes, restoreBytes } from '@cycling/test/support/testBackup';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { getRider } from '../../storage/account/profileRepository';
import { changeProfile } from '../account/profile';

test('heart rate thresholds of the backup replace those of the device that contradict them', async () => {
  const source = await createTestSession({
    now: '2025-01-01T12:00:00Z',
    rider: { maxHr: 200, lthr: 180 },
  });
  const target = await createTestSession({ rider: { maxHr: 175, lthr: null, ftpW: 250 } });
  await restoreBytes(target, await createBackupBytes(source));
  const { entries } = await getRider(target.store);
  expect(entries.map(({ kind, value }) => `${kind} ${value}`).sort()).toEqual([
    'ftpW 200',
    'ftpW 250',
    'lthr 180',
    'maxHr 200',
    'restingHr 50',
  ]);
});

test.each(['2025-01-01T12:00:00Z', '2026-06-15T06:00:00Z'])(
  'a backup of %s replaces the defaults of a later onboarding, but not what was entered',
  async (now) => {
    const rider = { maxHr: 195, restingHr: 44, lthr: 172, sex: 'female', hrZoneMethod: 'lthr' };
    const bytes = await createBackupBytes(await createTestSession({ now, rider }));
    const target = await createTestSession({
      rider: { maxHr: 181, restingHr: 60, lthr: null, sex: 'unspecified', ftpW: 250 },
    });
    await restoreBytes(target, bytes);
    expect(resolveThresholds(await getRider(target.store), '2026-06-15')).toEqual({
      ...rider,
      ftpW: 250,
    });
  },
);

test('a restore on the same device keeps a setting that was changed to its default', async () => {
  const session = await createTestSession({ rider: { maxHr: 181, hrZoneMethod: 'lthr' } });
  const bytes = await createBackupBytes(session);
  await changeProfile(session, { hrZoneMethod: 'max' });
  expect(await restoreBytes(session, bytes)).toEqual({ rideCount: 0, otherRecordCount: 0 });
  expect((await getRider(session.store)).hrZoneMethod).toBe('max');
});
