import { NATIVE_OAUTH_RETURN_URL } from '@cycling/api/connections';
import { createIntervalsApi } from '@cycling/test/fakes/intervalsApi';
import { createStravaApi, STRAVA_CLIENT } from '@cycling/test/fakes/stravaApi';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { signInAccount } from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { afterAll, expect, test, vi } from 'vitest';
import { createIntervalsUploader } from '../platforms/intervalsUploader';
import { createStravaUploader } from '../platforms/stravaUploader';

const POLL_OPTIONS = { timeout: 30_000 };
const SCOPE = 'read,activity:write';
const siteUrl = 'https://platform.test';
const strava = createStravaApi(siteUrl);
mockNetwork([...strava.handlers, ...createIntervalsApi(siteUrl).handlers]);
const stravaUploader = createStravaUploader({
  ...STRAVA_CLIENT,
  siteUrl,
  apiUrl: `${siteUrl}/api/v3`,
});
const server = await startTestServer({
  corsOrigins: ['https://app.test'],
  uploaders: { strava: stravaUploader, intervals: createIntervalsUploader(siteUrl) },
});
afterAll(server.close);

const getConnections = async (account) =>
  (await account.sendRequest('GET', '/v1/connections')).body.connections;
const putGrant = (account, state) =>
  account.sendRequest('PUT', '/v1/connections/strava/grant', {
    code: account.userId,
    scope: SCOPE,
    state,
  });

async function getStatusesWithoutBackoff(account) {
  await server.runSql('update uploads set next_attempt_at = now()');
  return (await account.sendRequest('GET', '/v1/uploads')).body.uploads.map(({ status }) => status);
}

test.each([NATIVE_OAUTH_RETURN_URL, 'https://app.test/oauth.html'])(
  'the callback redirects to %s',
  async (returnUrl) => {
    const account = await signInAccount(server.url);
    const query = `?code=abc&state=${await account.requestState('strava', returnUrl)}&scope=read`;
    const { headers } = await account.sendRequest('GET', `/v1/oauth/callback${query}`);
    expect(headers.get('location')).toBe(returnUrl + query);
  },
);

test.each(['https://other.test/', 'https://app.test.other.test/', 'otherapp://oauth'])(
  'returnUrl %s is refused',
  async (returnUrl) => {
    const account = await signInAccount(server.url);
    const response = await account.sendRequest('POST', '/v1/connections/strava/authorizations', {
      returnUrl,
    });
    expect(response.status).toBe(400);
  },
);

test('state works once, for the account that requested it, until it expires', async () => {
  const [account, otherAccount] = [
    await signInAccount(server.url),
    await signInAccount(server.url),
  ];
  const state = await account.requestState('strava');
  expect((await putGrant(otherAccount, state)).body.code).toBe('invalid_state');
  const responses = await Promise.all([putGrant(account, state), putGrant(account, state)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);

  const expiredState = await account.requestState('strava');
  await server.runSql('update oauth_states set expires_at = now()');
  expect((await putGrant(account, expiredState)).body.code).toBe('invalid_state');
  expect(
    (await account.sendRequest('GET', `/v1/oauth/callback?state=${expiredState}`)).status,
  ).toBe(410);
});

test('a grant without the upload scope is refused and revoked', async () => {
  const account = await signInAccount(server.url);
  expect((await account.connectPlatform('strava', account.userId, 'read')).body.code).toBe(
    'missing_scope',
  );
  expect((await getConnections(account))[0].status).toBe('disconnected');
  await expect.poll(() => strava.grants.has(account.userId), POLL_OPTIONS).toBe(false);
});

test('connections are listed, stored encrypted and revoked on disconnect', async () => {
  const account = await signInAccount(server.url);
  const putApiKey = (apiKey) =>
    account.sendRequest('PUT', '/v1/connections/intervals/api-key', { apiKey });
  await account.connectPlatform('strava', account.userId, SCOPE);
  expect((await putApiKey('wrong')).body.code).toBe('invalid_credentials');
  await putApiKey(' key-personal ');
  await account.sendRequest('PATCH', '/v1/connections/intervals', { autoUpload: false });
  const expectedFields = { status: 'connected', athleteName: 'Test Athlete' };
  expect(await getConnections(account)).toEqual([
    { ...expectedFields, platform: 'strava', authMethod: 'oauth', autoUpload: true },
    { ...expectedFields, platform: 'intervals', authMethod: 'apiKey', autoUpload: false },
  ]);

  const storedText = JSON.stringify(await server.runSql('select * from connections'));
  for (const secret of ['key-personal', ...Object.values(strava.grants.get(account.userId))]) {
    expect(storedText).not.toContain(secret);
  }
  await account.sendRequest('DELETE', '/v1/connections/strava');
  expect((await getConnections(account)).map(({ status }) => status)).toEqual([
    'disconnected',
    'connected',
  ]);
  await expect.poll(() => strava.grants.has(account.userId), POLL_OPTIONS).toBe(false);
});

test('concurrent uploads refresh an expired token once', async () => {
  const refreshSpy = vi.spyOn(stravaUploader, 'refreshCredentials');
  const account = await signInAccount(server.url);
  await account.connectPlatform('strava', `expired-${account.userId}`, SCOPE);
  await Promise.all(['a', 'b', 'c', 'd', 'e'].map((rideId) => account.putUpload('strava', rideId)));
  await expect
    .poll(() => getStatusesWithoutBackoff(account), POLL_OPTIONS)
    .toEqual(Array(5).fill('delivered'));
  expect(refreshSpy).toHaveBeenCalledOnce();
});

test('an upload waits under a revoked grant and arrives after reconnecting', async () => {
  const account = await signInAccount(server.url);
  await account.connectPlatform('strava', account.userId, SCOPE);
  strava.grants.delete(account.userId);
  await account.putUpload('strava', 'ride');
  await expect
    .poll(async () => (await getConnections(account))[0].status, POLL_OPTIONS)
    .toBe('revoked');
  expect(await getStatusesWithoutBackoff(account)).toEqual(['pending']);
  await account.connectPlatform('strava', account.userId, SCOPE);
  await expect.poll(() => getStatusesWithoutBackoff(account), POLL_OPTIONS).toEqual(['delivered']);
});
