import {
  createServerClient,
  createTestEmail,
  signInAccount,
} from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { afterAll, expect, test } from 'vitest';

const logLines = [];
const server = await startTestServer({
  logging: { level: 'debug', stream: { write: (line) => logLines.push(line) } },
});
afterAll(server.close);

const requestCode = (email) => createServerClient(server.url).requestCode(email);
const postCodeRequest = (email) =>
  createServerClient(server.url).sendRequest('POST', '/v1/auth/codes', { email });
const submitCode = async (email, code) =>
  (await createServerClient(server.url).sendRequest('POST', '/v1/auth/sessions', { email, code }))
    .status;
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const runConcurrently = (count, run) => Promise.all(Array.from({ length: count }, run));
const countStatus = (statuses, expected) => statuses.filter((status) => status === expected).length;

test('sign-in returns the same userId for any spelling of an address', async () => {
  const first = await signInAccount(server.url, 'rider@example.com');
  const second = await signInAccount(server.url, '  Rider@Example.COM ');
  expect(second.sessionToken).not.toBe(first.sessionToken);
  expect((await second.sendRequest('GET', '/v1/account')).body).toMatchObject({
    userId: first.userId,
    email: 'rider@example.com',
  });
});

test.each(['', 'rider', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 5])(
  'POST /v1/auth/codes refuses email %j',
  async (email) => {
    expect(await postCodeRequest(email)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  },
);

test('a code yields one session under 8 concurrent submissions', async () => {
  const email = createTestEmail();
  const code = await requestCode(email);
  const statuses = await runConcurrently(8, () => submitCode(email, code));
  expect([countStatus(statuses, 201), countStatus(statuses, 401)]).toEqual([1, 7]);
});

test.each([
  [4, 201],
  [5, 401],
])('after %d wrong attempts the correct code returns %d', async (attemptCount, expectedStatus) => {
  const email = createTestEmail();
  const code = await requestCode(email);
  await runConcurrently(attemptCount, () => submitCode(email, getWrongCode(code)));
  expect(await submitCode(email, code)).toBe(expectedStatus);
});

test.each([
  [9, 201],
  [10, 401],
])('a code that is %d minutes old returns %d', async (ageMin, expectedStatus) => {
  const email = createTestEmail();
  const code = await requestCode(email);
  await server.runSql(
    'update sign_in_codes set expires_at = expires_at - make_interval(mins => $1)',
    ageMin,
  );
  expect(await submitCode(email, code)).toBe(expectedStatus);
});

test('a new code replaces the previous one', async () => {
  const email = createTestEmail();
  const previousCode = await requestCode(email);
  const code = await requestCode(email);
  expect([await submitCode(email, previousCode), await submitCode(email, code)]).toEqual([
    401, 201,
  ]);
});

test('an address gets 5 of 12 concurrently requested codes', async () => {
  const email = createTestEmail();
  const responses = await runConcurrently(12, () => postCodeRequest(email));
  const refusals = responses.filter(({ status }) => status === 429);
  expect(refusals).toHaveLength(7);
  expect(Number(refusals[0].headers.get('retry-after'))).toBeGreaterThan(3000);
});

test('an address allows 10 failures across resends, addresses and concurrent guesses', async () => {
  const email = createTestEmail();
  const wrongCode = getWrongCode(await requestCode(email));
  const statuses = await runConcurrently(25, () => submitCode(email, wrongCode));
  expect([countStatus(statuses, 401), countStatus(statuses, 429)]).toEqual([10, 15]);
  expect(await submitCode(email, await requestCode(email))).toBe(429);
});

test('an IP address gets 60 sign-in requests a minute', async () => {
  const { sendRequest } = createServerClient(server.url);
  const statuses = await runConcurrently(
    63,
    async () => (await sendRequest('POST', '/v1/auth/codes', { email: createTestEmail() })).status,
  );
  expect([countStatus(statuses, 204), countStatus(statuses, 429)]).toEqual([60, 3]);
});

test('signing out ends only the current session', async () => {
  const currentSession = await signInAccount(server.url);
  const otherSession = await signInAccount(server.url, currentSession.email);
  expect((await currentSession.sendRequest('DELETE', '/v1/auth/sessions/current')).status).toBe(
    204,
  );
  expect((await currentSession.sendRequest('GET', '/v1/account')).body.code).toBe('unauthorized');
  expect((await otherSession.sendRequest('GET', '/v1/account')).status).toBe(200);
});

test('a session is renewed by use and expires after 90 idle days', async () => {
  const account = await signInAccount(server.url);
  const getStatusAfter = async (dayCount) => {
    await server.runSql(
      'update sessions set last_used_at = last_used_at - make_interval(hours => $1) where user_id = $2',
      dayCount * 24,
      account.userId,
    );
    return (await account.sendRequest('GET', '/v1/account')).status;
  };
  expect([await getStatusAfter(89), await getStatusAfter(89), await getStatusAfter(90)]).toEqual([
    200, 200, 401,
  ]);
});

test('neither the database nor the log holds a code or a token', async () => {
  const { email, sessionToken, sendRequest } = await signInAccount(server.url);
  const code = await requestCode(email);
  await sendRequest('GET', '/v1/oauth/callback?code=authorization-code');
  const rows = await server.runSql(
    `select code_hash as text from sign_in_codes union select encode(token_hash, 'escape') from sessions`,
  );
  const text = JSON.stringify(rows) + logLines.join('');
  expect(text).toContain('/v1/oauth/callback');
  expect(text).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b|authorization-code`));
  expect(text).not.toContain(sessionToken);
  expect(text).not.toContain(email);
});
