import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { loadDemoRider } from '@cycling/dev/demo/loadDemoRider';
import { createMemoryFile } from '@cycling/formats/inputFile';
import { createZipBytes } from '@cycling/test/support/rideFiles';
import { createTestStreams, TEST_RIDE_START_MS } from '@cycling/test/support/rideStreams';
import { createBackupBytes, restoreBytes } from '@cycling/test/support/testBackup';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { readSetting, writeSetting } from '../../storage/account/settingRepository';
import { IS_HEALTH_CONNECTED } from '../health/healthSync';
import { loadCurrentForm, USUAL_WEEKLY_HOURS } from '../load/trainingLoad';
import { deleteRide, editRide, trimRide } from '../rides/editRide';
import { saveRide } from '../rides/saveRide';
import { openBackup } from './restoreBackup';
import { shareBackup } from './shareBackup';
import { LAST_BACKUP_SETTING } from './transfer';

/** Add a table here only if a rider who moves to a new phone loses nothing without it. */
const EXPECTED_DEVICE_TABLES = [
  'healthChangeToken',
  'healthWeight',
  'pendingHealthDay',
  'recording',
  'recordingSample',
  'recordingWorkout',
  'sensor',
  'serverUpload',
  'strengthDraft',
  'upload',
];
const SAMPLE_VALUES = { TEXT: '1', INTEGER: 1, REAL: 1.5, BLOB: Buffer.of(1, 2) };

async function executeSql({ services }, sql, parameters = []) {
  return (await (await services.openDatabase()).execute(sql, parameters)).rows;
}

async function listTableNames(session) {
  const tables = await executeSql(
    session,
    `select name from sqlite_master where type = 'table' and name <> 'account' and name not like 'sqlite_%' order by name`,
  );
  return tables.map(({ name }) => name);
}

async function dumpRecords(session) {
  const rowsByTable = {};
  for (const name of await listTableNames(session)) {
    const rows = await executeSql(session, `select * from ${name} where userId = ?`, [
      session.store.userId,
    ]);
    rowsByTable[name] = rows.map((row) => JSON.stringify({ ...row, userId: undefined })).sort();
  }
  return rowsByTable;
}

async function addRide(session, dayIndex, values = { powerW: 200 }) {
  const streams = createTestStreams([{ durationSec: 300, ...values }], {
    startAtMs: TEST_RIDE_START_MS + dayIndex * MS_PER_DAY,
  });
  const input = { source: 'import', type: 'indoor', reportedDistanceM: 2500, streams };
  return (await saveRide(session, input)).rideId;
}

async function createRiderWithRides(rideCount) {
  const session = await createTestSession();
  for (let dayIndex = 0; dayIndex < rideCount; dayIndex++) await addRide(session, dayIndex);
  return session;
}

test('a backup holds every column of every table, except the expected device tables', async () => {
  const [source, target] = [
    await createTestSession({ rider: null }),
    await createTestSession({ rider: null }),
  ];
  await Promise.all([source.stop(), target.stop()]);
  for (const session of [source, target])
    await executeSql(session, 'pragma ignore_check_constraints = on');
  await executeSql(source, 'pragma foreign_keys = off');
  for (const name of await listTableNames(source)) {
    const columns = await executeSql(source, 'select name, type from pragma_table_info(?)', [name]);
    await executeSql(
      source,
      `replace into ${name} values (${columns.map(() => '?')})`,
      columns.map((column) =>
        column.name === 'userId' ? source.store.userId : SAMPLE_VALUES[column.type],
      ),
    );
  }

  await restoreBytes(target, await createBackupBytes(source));
  const deviceTables = Object.fromEntries(EXPECTED_DEVICE_TABLES.map((name) => [name, []]));
  expect(await dumpRecords(target)).toEqual({ ...(await dumpRecords(source)), ...deviceTables });
});

test('backing up, wiping and restoring twice gives identical records and derived values', async () => {
  const session = await createTestSession();
  await loadDemoRider(session, { dayCount: 30 });
  const bytes = await createBackupBytes(session);
  const expected = [await dumpRecords(session), await loadCurrentForm(session)];

  await session.runtime.deleteLocalData();
  const emptySession = await session.runtime.getSession();
  expect((await dumpRecords(emptySession)).ride).toEqual([]);
  const fractions = [];
  expect(
    await restoreBytes(emptySession, bytes, { onProgress: (fraction) => fractions.push(fraction) }),
  ).toMatchObject({ rideCount: expected[0].ride.length });
  expect(await restoreBytes(emptySession, bytes)).toEqual({ rideCount: 0, otherRecordCount: 0 });
  expect([await dumpRecords(emptySession), await loadCurrentForm(emptySession)]).toEqual(expected);
  expect([fractions.toSorted((first, second) => first - second), fractions.at(-1)]).toEqual([
    fractions,
    1,
  ]);
});

test('a restore on a new phone schedules the dose reminders again', async () => {
  const [source, target] = [await createTestSession(), await createTestSession({ rider: null })];
  const listReminders = ({ services }) => services.reminderScheduler.getPendingReminders('dose');
  await loadDemoRider(source, { dayCount: 30, rideCount: 1 });
  await restoreBytes(target, await createBackupBytes(source));
  expect(listReminders(source)).not.toEqual([]);
  await expect.poll(() => listReminders(target)).toEqual(listReminders(source));
});

test('backup and restore touch only the signed-in account of a shared device', async () => {
  const first = await createRiderWithRides(2);
  const expectedRecords = await dumpRecords(first);
  const { openDatabase } = first.services;
  await first.stop();
  const second = await createTestSession({ email: 'second@example.com', openDatabase });
  await addRide(second, 9);
  const bytes = await createBackupBytes(second);
  await second.stop();
  const third = await createTestSession({ email: 'third@example.com', openDatabase, rider: null });

  await restoreBytes(third, bytes);
  expect(await dumpRecords(third)).toEqual(await dumpRecords(second));
  expect(await dumpRecords(first)).toEqual(expectedRecords);
});

test('a restore keeps the edits of the device and brings back a deleted ride', async () => {
  const session = await createTestSession();
  const [editedId, deletedId] = [await addRide(session, 0), await addRide(session, 1)];
  const bytes = await createBackupBytes(session);
  await editRide(session, editedId, { title: 'Renamed' });
  await trimRide(session, editedId, { startIndex: 0, endIndex: 60 });
  const expectedRecords = await dumpRecords(session);
  await deleteRide(session, deletedId);

  expect(await restoreBytes(session, bytes)).toEqual({ rideCount: 1, otherRecordCount: 0 });
  expect({ ...(await dumpRecords(session)), rideTombstone: [] }).toEqual(expectedRecords);
});

test('the same ride and weight under other ids count once, and the ride gains channels', async () => {
  const source = await createRiderWithRides(2);
  const target = await createTestSession();
  const rideId = await addRide(target, 0, { hr: 150 });
  const bytes = await createBackupBytes(source);

  expect(await restoreBytes(target, bytes)).toEqual({ rideCount: 1, otherRecordCount: 0 });
  const records = await dumpRecords(target);
  expect([records.ride.length, records.weightEntry.length]).toEqual([2, 1]);
  expect(
    await executeSql(target, 'select avgHr, avgPowerW from ride where id = ?', [rideId]),
  ).toEqual([{ avgHr: 150, avgPowerW: 200 }]);
  expect(await restoreBytes(target, bytes)).toEqual({ rideCount: 0, otherRecordCount: 0 });
  expect(await dumpRecords(target)).toEqual(records);
});

test('a restore applies the trim and type of a ride that the device imported again', async () => {
  const [source, target] = [await createTestSession(), await createRiderWithRides(1)];
  const rideId = await addRide(source, 0);
  await trimRide(source, rideId, { startIndex: 0, endIndex: 120 });
  await editRide(source, rideId, { type: 'spin' });
  await restoreBytes(target, await createBackupBytes(source));
  expect(await executeSql(target, 'select movingSec, distanceM, type, title from ride')).toEqual([
    { movingSec: 120, distanceM: 1000, type: 'spin', title: 'Morning spin class' },
  ]);
});

test('a restore brings the settings, but does not connect the health store of the device', async () => {
  const [source, target] = [await createTestSession(), await createTestSession({ rider: null })];
  await writeSetting(source.store, USUAL_WEEKLY_HOURS, 6);
  await writeSetting(source.store, IS_HEALTH_CONNECTED, true);
  await restoreBytes(target, await createBackupBytes(source));
  expect(await readSetting(target.store, USUAL_WEEKLY_HOURS)).toBe(6);
  expect(await readSetting(target.store, IS_HEALTH_CONNECTED)).toBe(false);
});

test('a restore adds the daily metrics that the health store of the new phone lacks', async () => {
  const [source, target] = [await createTestSession(), await createTestSession()];
  const insertDay = ({ store: { db, userId } }, metrics) =>
    db
      .insertInto('dailyMetrics')
      .values({ userId, localDate: '2026-06-01', ...metrics })
      .execute();
  await insertDay(source, { hrvMs: 60, restingHr: 48 });
  await insertDay(target, { restingHr: 50 });
  const bytes = await createBackupBytes(source);
  await restoreBytes(target, bytes);
  expect(await executeSql(target, 'select hrvMs, restingHr from dailyMetrics')).toEqual([
    { hrvMs: 60, restingHr: 50 },
  ]);
  expect(await restoreBytes(target, bytes)).toEqual({ rideCount: 0, otherRecordCount: 0 });
});

test('damage in a late page and a cancellation each leave the device unchanged', async () => {
  const bytes = await createBackupBytes(await createRiderWithRides(3));
  const target = await createTestSession();
  const expectedRecords = await dumpRecords(target);

  const abortController = new AbortController();
  const options = {
    signal: abortController.signal,
    onProgress: (fraction) => fraction > 0.5 && abortController.abort(),
  };
  await expect(restoreBytes(target, bytes, options)).rejects.toThrow('signal is aborted');
  bytes[bytes.indexOf('weightEntry/') + 40] ^= 1;
  await expect(restoreBytes(target, bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining('damaged or incomplete'),
  });
  expect(await dumpRecords(target)).toEqual(expectedRecords);
});

test('refuses a backup from a newer version', async () => {
  const bytes = await createZipBytes({
    'cycling-backup.json': '{"formatVersion":1,"schemaVersion":999}',
  });
  await expect(openBackup(createMemoryFile('backup.zip', bytes))).rejects.toMatchObject({
    userMessage: expect.stringContaining('newer version'),
  });
});

test('backup and restore are refused until the recording has ended', async () => {
  const bytes = await createBackupBytes(await createRiderWithRides(1));
  const session = await createTestSession();
  await session.recorder.startRide({ type: 'indoor' });
  await expect(shareBackup(session)).rejects.toThrow('must be idle');
  await expect(restoreBytes(session, bytes)).rejects.toThrow('must be idle');
  await session.recorder.discardRide();
  expect(await restoreBytes(session, bytes)).toMatchObject({ rideCount: 1 });
});

test('a dismissed share sheet is no backup', async () => {
  const session = await createTestSession({ fileSharer: { shareFile: async () => false } });
  await shareBackup(session);
  expect(await readSetting(session.store, LAST_BACKUP_SETTING)).toBeNull();
});
