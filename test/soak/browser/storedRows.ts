import assert from 'node:assert/strict';

export async function assertDatabaseIntegrity(page) {
  const result = await page.evaluate(async () => {
    const session = await simulator.runtime.getSession();
    const { status, error } = simulator.runtime.state.getSnapshot();
    if (!session) throw new Error(`status must be signedIn, received ${status}: ${error}`);
    const { db } = session.store;
    return {
      integrity: await db.selectFrom('pragma_integrity_check').selectAll().execute(),
      orphans: await db.selectFrom('pragma_foreign_key_check').selectAll().execute(),
    };
  });
  assert.deepEqual(result, { integrity: [{ integrity_check: 'ok' }], orphans: [] });
}

/**
 * The digest of every row of a rider, by default the signed-in one. A ride's start stands for its id,
 * which differs between two imports.
 */
export function listRowDigests(page, userId) {
  return page.evaluate(async (selectedUserId) => {
    const { store } = await simulator.runtime.getSession();
    const tables = await store.db
      .selectFrom('sqlite_master')
      .select('name')
      .where('type', '=', 'table')
      .where('name', 'not in', ['account', 'setting', 'sqlite_stat1'])
      .execute();
    const rides = await store.db.selectFrom('ride').select(['id', 'atMs']).execute();
    const startsByRideId = new Map(rides.map(({ id, atMs }) => [id, atMs]));
    const digests = [];
    for (const { name: tableName } of tables) {
      const rows = await store.db
        .selectFrom(tableName)
        .$call((query) =>
          tableName === 'rideStreams' ? query.select(['rideId', 'data']) : query.selectAll(),
        )
        .where('userId', '=', selectedUserId ?? store.userId)
        .execute();
      for (const row of rows) {
        const json = JSON.stringify(
          { ...row, userId: null, data: row.data?.join() },
          (_, value) => startsByRideId.get(value) ?? value,
        );
        const hash = await crypto.subtle.digest(
          'SHA-1',
          new TextEncoder().encode(tableName + json),
        );
        digests.push({
          tableName,
          rideAtMs: startsByRideId.get(row.rideId ?? row.id) ?? null,
          digest: new Uint32Array(hash).join(),
        });
      }
    }
    return digests.sort((first, second) => first.digest.localeCompare(second.digest));
  }, userId);
}
