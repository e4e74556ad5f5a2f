import { backendHandlers, FAKE_SIGN_IN_CODE } from '@cycling/test/fakes/backendHandlers';
import { createOnboardingInput } from '@cycling/test/support/testRider';
import { createTestServices, TEST_API_URL } from '@cycling/test/support/testServices';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { completeOnboarding, loadCurrentRider } from '../use-cases/account/profile';
import { createRuntime } from './createRuntime';

const backend = setupServer(
  ...backendHandlers,
  http.all('*', () => HttpResponse.error()),
);
beforeAll(() => backend.listen());
afterEach(() => backend.resetHandlers());
afterAll(() => backend.close());

const disconnectBackend = () =>
  backend.use(http.all(`${TEST_API_URL}/*`, () => HttpResponse.error()));
const loadProfile = async (runtime) => loadCurrentRider(await runtime.getSession());

async function createOnboardedRuntime() {
  const runtime = createRuntime(createTestServices());
  await runtime.signIn('ada@example.com', FAKE_SIGN_IN_CODE);
  await completeOnboarding(await runtime.getSession(), createOnboardingInput({ birthYear: 1970 }));
  return runtime;
}

test('signIn stays signed out after a wrong code and after a failed request', async () => {
  const runtime = createRuntime(createTestServices());
  await expect(runtime.signIn('ada@example.com', '000000')).rejects.toMatchObject({
    userMessage: expect.stringContaining('wrong'),
  });
  disconnectBackend();
  await expect(runtime.signIn('ada@example.com', FAKE_SIGN_IN_CODE)).rejects.toMatchObject({
    status: null,
  });
  expect(runtime.state.getSnapshot().status).toBe('signedOut');
});

test('a relaunch restores the session without the server', async () => {
  const { services } = await createOnboardedRuntime();
  disconnectBackend();
  expect(await loadProfile(createRuntime(services))).toMatchObject({ birthYear: 1970 });
});

test('records are hidden from another account and return to their address under a new server id', async () => {
  const runtime = await createOnboardedRuntime();
  await runtime.signOut();
  expect(await runtime.services.secrets.getItem('sessionToken')).toBeNull();
  await runtime.signIn('other@example.com', FAKE_SIGN_IN_CODE);
  expect(await loadProfile(runtime)).toBeNull();
  await runtime.deleteAccount();
  await runtime.signIn(' ADA@example.com', FAKE_SIGN_IN_CODE);
  expect(await loadProfile(runtime)).toMatchObject({ birthYear: 1970 });
});

test('signOut succeeds offline', async () => {
  const runtime = await createOnboardedRuntime();
  disconnectBackend();
  await runtime.signOut();
  expect(await runtime.getSession()).toBeNull();
});

test('deleteAccount keeps the records until the server confirms', async () => {
  const runtime = await createOnboardedRuntime();
  disconnectBackend();
  await expect(runtime.deleteAccount()).rejects.toThrow('no response');
  expect(await loadProfile(runtime)).not.toBeNull();
  backend.resetHandlers();
  await runtime.deleteAccount();
  await runtime.signIn('ada@example.com', FAKE_SIGN_IN_CODE);
  expect(await loadProfile(runtime)).toBeNull();
});
