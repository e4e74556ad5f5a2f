import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createMemoryFile } from '@cycling/formats/inputFile';
import { migrateDatabase } from '@cycling/mobile/src/storage/migrate';
import { MIGRATIONS } from '@cycling/mobile/src/storage/schema';
import { openBackup, restoreBackup } from '@cycling/mobile/src/use-cases/backup/restoreBackup';
import { describe, expect, test } from 'vitest';
import { createSqliteConnection } from '../support/sqliteConnection';
import { createTestSession } from '../support/testSession';
import {
  FIXTURE_DIRECTORY,
  getFixturePaths,
  loadRecords,
  openFixtureDatabase,
} from './fixtureFiles';

const VERSION_NAMES = readdirSync(FIXTURE_DIRECTORY);

const selectRows = async (connection, sql) => (await connection.execute(sql, [])).rows;
const readSchema = (connection) =>
  selectRows(connection, 'select type, name, sql from sqlite_master order by name');
const readSchemaVersion = async (connection) =>
  (await selectRows(connection, 'pragma user_version'))[0].user_version;

async function countRowsByTable(connection) {
  const rowCounts = {};
  for (const { type, name } of await readSchema(connection))
    if (type === 'table')
      rowCounts[name] = (await selectRows(connection, `select 1 from ${name}`)).length;
  return rowCounts;
}

test('the current schema version has fixtures', async () => {
  const versions = await Promise.all(VERSION_NAMES.map(openFixtureDatabase).map(readSchemaVersion));
  expect(versions, 'run npm run fixtures -- VERSION').toContain(MIGRATIONS.length);
});

describe.each(VERSION_NAMES)('the fixtures of version %s', (versionName) => {
  const paths = getFixturePaths(versionName);
  const expectedRecords = JSON.parse(gunzipSync(readFileSync(paths.records)));

  test('have the schema that the migrations up to their version create', async () => {
    const fixtureConnection = openFixtureDatabase(versionName);
    const connection = createSqliteConnection();
    await migrateDatabase(
      connection,
      MIGRATIONS.slice(0, await readSchemaVersion(fixtureConnection)),
    );
    expect(await readSchema(connection), 'a released migration was edited').toEqual(
      await readSchema(fixtureConnection),
    );
  });

  test('open with every row of every table, and the ride and gym workout in progress', async () => {
    const connection = openFixtureDatabase(versionName);
    const expectedRowCounts = await countRowsByTable(connection);
    expect(Object.keys(expectedRowCounts).filter((name) => expectedRowCounts[name] === 0)).toEqual(
      [],
    );

    const session = await createTestSession({ rider: null, openDatabase: async () => connection });
    expect(await countRowsByTable(connection)).toMatchObject(expectedRowCounts);
    expect(await selectRows(connection, 'pragma foreign_key_check')).toEqual([]);
    expect(await loadRecords(session)).toMatchObject(expectedRecords);
    expect(session.recorder.getState()).toMatchObject({
      status: 'interrupted',
      progress: { movingSec: 90 },
    });
    expect(session.workoutRunner.liveWorkout.getSnapshot()).not.toBeNull();
    expect(session.strengthLog.getSnapshot().draft.entries).toMatchObject([
      { exercise: { name: 'Pause squat' } },
    ]);
  });

  test('restore every row of their backup', async () => {
    const session = await createTestSession({ rider: null });
    const archive = await openBackup(createMemoryFile('backup.zip', readFileSync(paths.backup)));
    await restoreBackup(session, archive);
    const rowCounts = await countRowsByTable(await session.services.openDatabase());
    for (const [tableName, rowCount] of archive.rowCountsByTable)
      expect(rowCounts[tableName], tableName).toBeGreaterThanOrEqual(rowCount);
    expect(await loadRecords(session)).toMatchObject(expectedRecords);
  });
});
