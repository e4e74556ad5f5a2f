import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { PLATFORMS } from '@cycling/api/connections';
import { createServices } from '@cycling/server/createServices';
import { parseEnvironment } from '@cycling/server/environment';
import { createRandom, drawBetween, drawElement } from '../../dev/demo/random';
import { buildServer } from '../../scripts/buildServer';
import { STRAVA_CLIENT } from '../fakes/stravaApi';
import { createTemporaryDatabase, queryDatabase } from '../support/postgres';
import { seedAccounts } from '../support/seedAccounts';
import { createServerClient, createUploadPath } from '../support/serverClient';
import { REQUIRED_VARIABLES, startServerProcess } from '../support/serverProcess';
import { startMockPlatform } from './mockPlatform';

const ACCOUNT_COUNT = 25;
const FAILURE_RATE = 0.3;
const SUBMISSION_INTERVAL_MS = 40;
const KILL_INTERVAL_RANGE_MS = [500, 4000];
const TIMEOUT_MS = 600_000;

const timeoutOptions = { signal: AbortSignal.timeout(TIMEOUT_MS) };

/** Repeats the request, as a device does, until a replica has accepted it. */
async function submitUpload(replicas, { account, platform, rideId }, random) {
  for (;;) {
    const { sendRequest } = createServerClient(
      drawElement(random, replicas).url,
      account.sessionToken,
    );
    const response = await sendRequest(
      'PUT',
      createUploadPath(platform, rideId),
      gzipSync(rideId),
    ).catch(() => null);
    if (response) return assert.equal(response.status, 202);
    await sleep(SUBMISSION_INTERVAL_MS, undefined, timeoutOptions);
  }
}

/** Caps the backoff at 3 s: among 500 uploads, a few fail often enough to wait for many minutes. */
async function waitForDelivery(databaseUrl) {
  do {
    await sleep(1000, undefined, timeoutOptions);
    await queryDatabase(
      databaseUrl,
      `update uploads set next_attempt_at = now() + interval '3 s' where next_attempt_at > now() + interval '3 s'`,
    );
  } while (
    (await queryDatabase(databaseUrl, `select from uploads where status = 'pending'`)).length > 0
  );
}

/** Runs `scenario` against two replicas, killing one at random intervals. Returns the kill count. */
async function runWithKills(random, startReplica, scenario) {
  const replicas = await Promise.all([startReplica(), startReplica()]);
  let isFinished = false;
  let killCount = 0;
  const completion = Promise.allSettled([scenario(replicas).finally(() => (isFinished = true))]);
  try {
    for (; !isFinished; killCount++) {
      await sleep(drawBetween(random, ...KILL_INTERVAL_RANGE_MS));
      const replicaIndex = drawElement(random, [0, 1]);
      assert.equal(
        await replicas[replicaIndex].stopProcess('SIGKILL'),
        null,
        'a replica exited by itself',
      );
      replicas[replicaIndex] = await startReplica();
    }
  } finally {
    await Promise.all(replicas.map(({ stopProcess }) => stopProcess('SIGKILL')));
  }
  assert.ifError((await completion)[0].reason);
  return killCount;
}

async function runSoakTest({ serverDirectory, databaseUrl, mockPlatform, uploadCount, random }) {
  const variables = {
    DATABASE_URL: databaseUrl,
    INTERVALS_URL: mockPlatform.url,
    PUBLIC_URL: 'https://app.test',
    STRAVA_API_URL: `${mockPlatform.url}/api/v3`,
    STRAVA_CLIENT_ID: STRAVA_CLIENT.clientId,
    STRAVA_CLIENT_SECRET: STRAVA_CLIENT.clientSecret,
    STRAVA_URL: mockPlatform.url,
  };
  const { uploaders } = createServices(parseEnvironment({ ...REQUIRED_VARIABLES, ...variables }));
  const accounts = await seedAccounts(
    { databaseUrl, uploaders },
    ACCOUNT_COUNT,
    async (account) => {
      await account.connectPlatform('strava', account.userId, 'activity:write');
      await account.sendRequest('PUT', '/v1/connections/intervals/api-key', {
        apiKey: `key-${account.userId}`,
      });
    },
  );
  const uploads = Array.from({ length: uploadCount }, (_, index) => ({
    account: accounts[index % ACCOUNT_COUNT],
    platform: PLATFORMS[index % PLATFORMS.length],
    rideId: `ride-${index}`,
  }));

  mockPlatform.failureRate = FAILURE_RATE;
  const killCount = await runWithKills(
    random,
    () => startServerProcess(serverDirectory, variables),
    async (replicas) => {
      for (const upload of uploads)
        await Promise.all([submitUpload(replicas, upload, random), sleep(SUBMISSION_INTERVAL_MS)]);
      await waitForDelivery(databaseUrl);
    },
  );

  const activities = PLATFORMS.flatMap((platform) =>
    mockPlatform.apis[platform].activities.map(
      ({ athleteId, fields }) => `${platform} ${athleteId} ${fields.external_id}`,
    ),
  );
  const expectedActivities = uploads.map(
    ({ platform, account, rideId }) => `${platform} ${account.userId} ${rideId}`,
  );
  assert.deepEqual(activities.sort(), expectedActivities.sort());
  const links = await queryDatabase(
    databaseUrl,
    `select distinct activity_url from uploads where status = 'delivered'`,
  );
  assert.equal(links.length, uploadCount);
  console.log(
    `${uploadCount} uploads became ${activities.length} activities, with ${killCount} kills and ` +
      `${mockPlatform.failureCount} of ${mockPlatform.callCount} platform calls failing.`,
  );
}

export async function runUploadSoak({ pointCount: uploadCount = 500, seed }) {
  const random = createRandom(seed);
  const serverDirectory = await mkdtemp(join(tmpdir(), 'cycling-soak-'));
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mockPlatform = await startMockPlatform(random);
  try {
    await buildServer(serverDirectory);
    await runSoakTest({ serverDirectory, databaseUrl, mockPlatform, uploadCount, random });
  } finally {
    mockPlatform.close();
    await Promise.all([dropDatabase(), rm(serverDirectory, { recursive: true })]);
  }
}
