import { createSqliteConnection } from '@cycling/test/support/sqliteConnection';
import { expect, test } from 'vitest';
import { deleteAccountRecords, findOrCreateAccount } from './account/accountRepository';
import { readSetting, writeSetting } from './account/settingRepository';
import { initializeDatabase } from './database';
import { migrateDatabase } from './migrate';
import { runTransaction } from './store';
import { trackReadTables } from './tableTracking';

const FIRST_SETTING = { key: 'first', defaultValue: 0 };
const SECOND_SETTING = { key: 'second', defaultValue: 0 };

async function createStore() {
  const connection = createSqliteConnection();
  const { db, onTablesChanged } = await initializeDatabase(connection);
  const store = { db, userId: await findOrCreateAccount(db, 'rider@example.com', 'user-1') };
  const commits = [];
  onTablesChanged((tables) => commits.push([...tables]));
  return { connection, store, commits };
}

const queryRows = async (connection, sql) => (await connection.execute(sql, [])).rows;

test('a rollback keeps a concurrent write and reports only that write', async () => {
  const { store, commits } = await createStore();
  await Promise.allSettled([
    runTransaction(store, async (transaction) => {
      await writeSetting(transaction, FIRST_SETTING, 1);
      throw new Error('Injected failure');
    }),
    writeSetting(store, SECOND_SETTING, 2),
  ]);
  expect([
    await readSetting(store, FIRST_SETTING),
    await readSetting(store, SECOND_SETTING),
  ]).toEqual([0, 2]);
  expect(commits).toEqual([['setting']]);
});

test('every table cascades from account, so data deletion reaches it', async () => {
  const { connection, store, commits } = await createStore();
  const tables = await queryRows(
    connection,
    `select name, (select count(*) from pragma_foreign_key_list(name) where "from" = 'userId' and on_delete = 'CASCADE') as cascadeCount
     from sqlite_master where type = 'table' and name not like 'sqlite_%'`,
  );
  await deleteAccountRecords(store);
  expect(tables.filter(({ cascadeCount }) => cascadeCount === 0).map(({ name }) => name)).toEqual([
    'account',
  ]);
  expect(commits[0].sort()).toEqual(tables.map(({ name }) => name).sort());
});

test('trackReadTables records tables that are read inside a transaction', async () => {
  const { store } = await createStore();
  const readTables = new Set();
  await runTransaction(trackReadTables(store, readTables), (transaction) =>
    readSetting(transaction, FIRST_SETTING),
  );
  expect([...readTables]).toEqual(['setting']);
});

test('migrateDatabase applies only newer versions and rolls a failed one back', async () => {
  const connection = createSqliteConnection();
  const migrations = [['create table first (id);'], ['create table second (id);']];
  await migrateDatabase(connection, migrations.slice(0, 1));
  await expect(
    migrateDatabase(connection, [...migrations, ['create table third (id); invalid;']]),
  ).rejects.toThrow('syntax');
  expect(await queryRows(connection, 'select name from sqlite_master')).toEqual([
    { name: 'first' },
    { name: 'second' },
  ]);
  expect(await queryRows(connection, 'pragma user_version')).toEqual([{ user_version: 2 }]);
});

test('initializeDatabase refuses a newer database and leaves it untouched', async () => {
  const connection = createSqliteConnection();
  await connection.executeScript('pragma user_version = 999');
  await expect(initializeDatabase(connection)).rejects.toThrow('received 999');
  expect(await queryRows(connection, 'select name from sqlite_master')).toEqual([]);
});
