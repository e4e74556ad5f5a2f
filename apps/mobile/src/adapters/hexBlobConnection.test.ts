import { createSqliteConnection } from '@cycling/test/support/sqliteConnection';
import { expect, test } from 'vitest';
import { readBlobsAsHex } from './hexBlobConnection';

test('returns intact blobs, in order, from a connection that overwrites them', async () => {
  const { execute, executeScript } = createSqliteConnection();
  const connection = readBlobsAsHex({
    executeScript,
    async execute(sql, parameters) {
      const result = await execute(sql, parameters);
      for (const { data } of result.rows) data?.fill?.(0);
      return result;
    },
  });
  await executeScript(
    `create table item (id, data); insert into item values (1, x'09af'), (2, x''), (3, null), (4, x'ff')`,
  );
  const query = ['select * from item where id < ? order by id desc', [4]];
  const expectedRows = [
    { id: 3, data: null },
    { id: 2, data: new Uint8Array() },
    { id: 1, data: Uint8Array.of(0x09, 0xaf) },
  ];
  expect((await connection.execute(...query)).rows).toEqual(expectedRows);
  expect((await connection.execute(...query)).rows).toEqual(expectedRows);
});
