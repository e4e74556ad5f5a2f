import { createFakeUploader } from '@cycling/test/fakes/fakeUploader';
import { createServerClient, signInAccount } from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { afterAll, expect, test } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };
const uploader = createFakeUploader();
const server = await startTestServer({ uploaders: { strava: uploader } });
afterAll(server.close);

/** An account with a row in every table. Its connection is revoked, so its upload stays pending. */
async function createPopulatedAccount() {
  const account = await signInAccount(server.url);
  await account.connectPlatform('strava', account.userId);
  await server.runSql(
    'update connections set is_revoked = true where user_id = $1',
    account.userId,
  );
  await account.putUpload('strava', 'ride');
  await account.requestState('strava');
  await account.requestCode(account.email);
  await account.sendRequest('PUT', '/v1/account/purchase', {
    store: 'apple',
    reference: account.userId,
  });
  return account;
}

async function getRowsByTable({ userId }) {
  const tables = await server.runSql(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'`,
  );
  const rowsByTable = { users: await server.runSql('select * from users where id = $1', userId) };
  for (const { table_name: name } of tables) {
    rowsByTable[name] = await server.runSql(`select * from ${name} where user_id = $1`, userId);
  }
  return rowsByTable;
}

const countRows = async (table) => (await server.runSql(`select from ${table}`)).length;

test('deleting an account revokes its connections and removes every row', async () => {
  const account = await createPopulatedAccount();
  expect(Object.values(await getRowsByTable(account)).map((rows) => rows.length)).not.toContain(0);
  expect((await account.sendRequest('DELETE', '/v1/account')).status).toBe(204);
  expect(Object.values(await getRowsByTable(account)).flat()).toEqual([]);
  expect(await countRows('sign_in_codes')).toBe(0);
  await expect.poll(() => countRows('graphile_worker.jobs'), POLL_OPTIONS).toBe(0);
  expect(uploader.revokedAthleteIds).toEqual([account.userId]);
  expect((await signInAccount(server.url, account.email)).userId).not.toBe(account.userId);
});

test("no route reads or changes another account's data", async () => {
  const owner = await createPopulatedAccount();
  const expectedRows = await getRowsByTable(owner);
  const other = await signInAccount(server.url);
  const getBody = async (path) => (await other.sendRequest('GET', path)).body;
  expect(await getBody('/v1/uploads')).toEqual({ uploads: [] });
  expect(await getBody('/v1/connections')).toMatchObject({
    connections: [{ status: 'disconnected' }],
  });
  const purchase = { store: 'apple', reference: owner.userId };
  expect((await other.sendRequest('PUT', '/v1/account/purchase', purchase)).body.code).toBe(
    'purchase_in_use',
  );
  expect(await getBody('/v1/account')).toMatchObject({
    email: other.email,
    entitlement: { status: 'free' },
  });

  const responses = [
    await other.connectPlatform('strava', other.userId),
    await other.sendRequest('PATCH', '/v1/connections/strava', {
      autoUpload: false,
      userId: owner.userId,
    }),
    await other.putUpload('strava', 'ride'),
    await other.sendRequest('DELETE', `/v1/uploads/strava/ride?userId=${owner.userId}`),
    await other.sendRequest('DELETE', '/v1/connections/strava'),
    await other.sendRequest('DELETE', '/v1/account'),
  ];
  expect(responses.map(({ status }) => status)).toEqual([204, 204, 202, 204, 204, 204]);
  expect(await getRowsByTable(owner)).toEqual(expectedRows);
});

test('every route in the OpenAPI document needs a token unless it is declared public', async () => {
  const { sendRequest } = createServerClient(server.url, 'unknown-token');
  const { paths } = (await sendRequest('GET', '/v1/openapi.json')).body;
  const publicPaths = [];
  for (const [path, operations] of Object.entries(paths)) {
    if (path.startsWith('/dev/')) continue;
    for (const [method, { security }] of Object.entries(operations)) {
      if (security?.length === 0) publicPaths.push(path);
      else expect((await sendRequest(method.toUpperCase(), path)).status, path).toBe(401);
    }
  }
  expect(publicPaths).toEqual([
    '/health',
    '/v1/auth/codes',
    '/v1/auth/sessions',
    '/v1/oauth/callback',
  ]);
  expect(paths['/v1/uploads/{platform}/{rideId}'].put.requestBody.content).toHaveProperty([
    'application/octet-stream',
  ]);
});

test('the purge job deletes expired rows and keeps the others', async () => {
  await createPopulatedAccount();
  await server.runSql(`
    update sign_in_codes set expires_at = now();
    update oauth_states set expires_at = now();
    update rate_limits set expire = 0;
    update sessions set last_used_at = now() - interval '91 days';
    update uploads set created_at = now() - interval '31 days'`);
  const activeAccount = await createPopulatedAccount();
  const expectedRows = await getRowsByTable(activeAccount);
  await server.runSql(`select graphile_worker.add_job('purgeExpiredRows')`);
  await expect.poll(() => countRows('graphile_worker.jobs'), POLL_OPTIONS).toBe(0);
  for (const table of ['sign_in_codes', 'oauth_states', 'sessions', 'uploads']) {
    expect(await countRows(table), table).toBe(1);
  }
  expect(await countRows('rate_limits where expire = 0')).toBe(0);
  expect(await getRowsByTable(activeAccount)).toEqual(expectedRows);
});
