import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_UPLOAD_BYTES } from '@cycling/api/uploads';
import { createFakeUploader } from '@cycling/test/fakes/fakeUploader';
import { createUploadPath, signInAccount } from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { afterAll, expect, test, vi } from 'vitest';

const uploaders = { strava: createFakeUploader(), intervals: createFakeUploader() };
const server = await startTestServer({ uploaders });
afterAll(server.close);

const waitUntil = (assertCondition) =>
  vi.waitFor(assertCondition, { timeout: 30_000, interval: 100 });
const createGzipFile = (sizeBytes) => Buffer.concat([gzipSync('')], sizeBytes);

async function connectAccount(platform, scriptedResults = []) {
  const account = await signInAccount(server.url);
  await account.connectPlatform(platform, account.userId);
  uploaders[platform].scriptedResults.set(account.userId, scriptedResults);
  return {
    ...account,
    getRows: () =>
      server.runSql('select * from uploads where user_id = $1 order by id', account.userId),
    getArrivals: () =>
      uploaders[platform].uploads.filter(({ athleteId }) => athleteId === account.userId),
    suspendDelivery: () =>
      server.runSql('update connections set is_revoked = true where user_id = $1', account.userId),
  };
}

const waitForRows = (account, expectedRows) =>
  waitUntil(async () => expect(await account.getRows()).toMatchObject(expectedRows));

test.concurrent('repeated requests deliver a ride once and then delete its file', async () => {
  const account = await connectAccount('strava');
  await Promise.all([1, 2, 3].map(() => account.putUpload('strava', 'ride')));
  await waitForRows(account, [{ status: 'delivered', content: null, title: '' }]);
  expect(await account.putUpload('strava', 'ride')).toMatchObject({
    status: 202,
    body: { status: 'delivered', activityUrl: 'https://platform.test/activities/ride' },
  });
  expect(account.getArrivals()).toMatchObject([
    { title: 'Morning ride', isIndoor: true, content: gzipSync('ride') },
  ]);
});

test.concurrent('a transient failure doubles the delay of the next attempt', async () => {
  const account = await connectAccount('strava', [{ type: 'unavailable' }]);
  await account.suspendDelivery();
  await account.putUpload('strava', 'ride');
  await server.runSql('update uploads set attempt_count = 8 where user_id = $1', account.userId);
  await account.connectPlatform('strava', account.userId);
  await waitForRows(account, [{ status: 'pending', attempt_count: 9 }]);
  const delaySec = ((await account.getRows())[0].next_attempt_at - Date.now()) / 1000;
  expect(delaySec).toBeGreaterThan(3 * 2 ** 7);
  expect(delaySec).toBeLessThan(3 * 2 ** 8);
  await server.runSql(
    'update uploads set next_attempt_at = now() where user_id = $1',
    account.userId,
  );
  await waitForRows(account, [{ status: 'delivered' }]);
});

test.concurrent('a rejected upload names its cause and can be sent again', async () => {
  const account = await connectAccount('strava', [{ type: 'rejected', reason: 'No time data' }]);
  await account.putUpload('strava', 'ride');
  await waitForRows(account, [{ status: 'failed', failure_reason: 'No time data', content: null }]);
  await account.putUpload('strava', 'ride');
  await waitForRows(account, [{ status: 'delivered', failure_reason: null }]);
});

test.concurrent(
  'a rate limit pauses the platform for every account until its window ends',
  async () => {
    const limitedAccount = await connectAccount('intervals', [
      { type: 'unavailable', pauseUntilMs: Date.now() + 900_000 },
    ]);
    await limitedAccount.putUpload('intervals', 'ride');
    await waitForRows(limitedAccount, [{ attempt_count: 1 }]);

    const account = await connectAccount('intervals');
    await account.connectPlatform('strava', account.userId);
    await account.putUpload('intervals', 'ride');
    await account.putUpload('strava', 'ride');
    await waitForRows(account, [
      { status: 'pending', dispatched_at: null },
      { status: 'delivered' },
    ]);
    await server.runSql('update platform_pauses set resume_at = now()');
    await waitForRows(account, [{ status: 'delivered' }, { status: 'delivered' }]);
  },
);

test.concurrent(
  'an upload whose job was lost is dispatched again, and a cancelled one is not',
  async () => {
    const account = await connectAccount('strava');
    await account.suspendDelivery();
    await account.putUpload('strava', 'cancelled');
    await account.putUpload('strava', 'lost');
    await account.sendRequest('DELETE', '/v1/uploads/strava/cancelled');
    await server.runSql(
      `update uploads set dispatched_at = now() - interval '16 s' where user_id = $1`,
      account.userId,
    );
    await account.connectPlatform('strava', account.userId);
    await waitForRows(account, [{ status: 'delivered' }]);
    expect(account.getArrivals()).toMatchObject([{ rideId: 'lost' }]);
  },
);

test('an account queues 100 of 110 concurrent uploads, and may repeat a queued one', async () => {
  const account = await connectAccount('strava');
  await account.suspendDelivery();
  const responses = await Promise.all(
    Array.from({ length: 110 }, (_, index) => account.putUpload('strava', `ride-${index}`)),
  );
  expect(responses.filter(({ body }) => body.code === 'quota_exceeded')).toHaveLength(10);
  const rows = await account.getRows();
  expect(rows).toHaveLength(100);
  expect((await account.putUpload('strava', rows[0].ride_id)).status).toBe(202);
});

test('an account queues at most 50 MB', async () => {
  const account = await connectAccount('strava');
  await account.suspendDelivery();
  for (const rideId of 'abcde') {
    expect(
      (await account.putUpload('strava', rideId, createGzipFile(MAX_UPLOAD_BYTES))).status,
    ).toBe(202);
  }
  expect((await account.putUpload('strava', 'f')).body.code).toBe('quota_exceeded');
});

test('an invalid upload is refused and stores nothing', async () => {
  const account = await connectAccount('strava');
  const responses = [
    await account.putUpload('intervals', 'ride'),
    await account.putUpload('unknown', 'ride'),
    await account.putUpload('strava', 'a%2Fb'),
    await account.putUpload('strava', 'ride', Buffer.from('<tcx/>')),
    await account.putUpload('strava', 'ride', Buffer.alloc(0)),
    await account.sendRequest(
      'PUT',
      '/v1/uploads/strava/ride?isIndoor=true&title=%00',
      gzipSync(''),
    ),
  ];
  expect(responses.map(({ status }) => status)).toEqual([409, 400, 400, 400, 400, 400]);
  expect(await account.getRows()).toEqual([]);
});

test('an oversized upload is refused before its body is read', async () => {
  const { sessionToken } = await connectAccount('strava');
  const upload = request(server.url + createUploadPath('strava', 'ride'), {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${sessionToken}`,
      'content-length': MAX_UPLOAD_BYTES + 1,
      'content-type': 'application/octet-stream',
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  response.destroy();
  expect(response.statusCode).toBe(413);
});
