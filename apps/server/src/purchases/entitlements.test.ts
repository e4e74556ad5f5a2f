import { createAppStoreSigner } from '@cycling/test/fakes/appStoreSigner';
import { createStoreApis } from '@cycling/test/fakes/storeApis';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { signInAccount } from '@cycling/test/support/serverClient';
import { REQUIRED_VARIABLES } from '@cycling/test/support/serverProcess';
import { startTestServer } from '@cycling/test/support/testServer';
import { decodeJwt } from 'jose';
import { http, HttpResponse } from 'msw';
import { afterAll, expect, test } from 'vitest';
import { createServices } from '../createServices';
import { parseEnvironment } from '../environment';

const FUTURE_MS = Date.now() + 86_400_000;
const PAST_MS = Date.now() - 86_400_000;
const FREE = { status: 'free', expiresAtMs: null };
const ACTIVE = { status: 'active', expiresAtMs: FUTURE_MS };
const GRACE = { status: 'grace', expiresAtMs: FUTURE_MS };

const { handlers, variables, appleSubscriptions, signApplePayload, googleSubscriptions } =
  createStoreApis();
const network = mockNetwork(handlers);
const { purchaseVerifiers } = createServices(
  parseEnvironment({ ...REQUIRED_VARIABLES, ...variables }),
);
const server = await startTestServer({ purchaseVerifiers });
afterAll(server.close);

const putPurchase = (account, store, reference) =>
  account.sendRequest('PUT', '/v1/account/purchase', { store, reference });
const getEntitlement = async (account) =>
  (await account.sendRequest('GET', '/v1/account')).body.entitlement;

async function subscribeWithApple(fields = { status: 1, expiresDate: FUTURE_MS }) {
  const account = await signInAccount(server.url);
  const subscription = { originalTransactionId: String(1000 + appleSubscriptions.size), ...fields };
  appleSubscriptions.set(subscription.originalTransactionId, subscription);
  const { originalTransactionId } = subscription;
  const response = await putPurchase(
    account,
    'apple',
    await signApplePayload({ originalTransactionId }),
  );
  expect(response.status).toBe(200);
  return { account, subscription };
}

test.each([
  [1, { expiresDate: FUTURE_MS }, ACTIVE],
  [2, { expiresDate: PAST_MS }, FREE],
  [3, { expiresDate: PAST_MS }, FREE],
  [4, { expiresDate: PAST_MS, gracePeriodExpiresDate: FUTURE_MS }, GRACE],
  [5, { expiresDate: FUTURE_MS }, FREE],
])('App Store status %d sets the entitlement', async (status, dates, expected) => {
  const { account } = await subscribeWithApple({ status, ...dates });
  expect(await getEntitlement(account)).toEqual(expected);
});

test.each([
  ['ACTIVE', FUTURE_MS, ACTIVE],
  ['CANCELED', FUTURE_MS, ACTIVE],
  ['CANCELED', PAST_MS, FREE],
  ['IN_GRACE_PERIOD', FUTURE_MS, GRACE],
  ['ON_HOLD', PAST_MS, FREE],
  ['PAUSED', PAST_MS, FREE],
  ['PENDING', undefined, { status: 'pending', expiresAtMs: null }],
])('Google Play state %s sets the entitlement', async (state, expiryMs, expected) => {
  const account = await signInAccount(server.url);
  googleSubscriptions.set(account.userId, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    expiryTime: expiryMs && new Date(expiryMs).toISOString(),
  });
  expect((await putPurchase(account, 'google', account.userId)).body).toEqual(expected);
});

test.each(['apple', 'google'])('a reference that %s does not know is refused', async (store) => {
  const account = await signInAccount(server.url);
  expect((await putPurchase(account, store, '404')).body.code).toBe('invalid_purchase');
  expect((await putPurchase(account, store, '../404')).body.code).toBe('invalid_request');
});

test.each([
  ['a bare transaction id', ({ originalTransactionId }) => originalTransactionId],
  ['a transaction under another root certificate', createAppStoreSigner()],
  ["another app's transaction", (claims) => signApplePayload({ ...claims, bundleId: 'other.app' })],
  ['a sandbox transaction', (claims) => signApplePayload({ ...claims, environment: 'Sandbox' })],
  ['an unknown transaction', () => signApplePayload({ originalTransactionId: '404' })],
  [
    'a transaction with the signature of another',
    async (claims) => {
      const [header, payload] = (await signApplePayload(claims)).split('.');
      return [header, payload, (await signApplePayload({})).split('.')[2]].join('.');
    },
  ],
])('%s binds no App Store subscription', async (_name, createReference) => {
  const originalTransactionId = '8000';
  appleSubscriptions.set('8000', { originalTransactionId, status: 1, expiresDate: FUTURE_MS });
  const reference = await createReference(
    decodeJwt(await signApplePayload({ originalTransactionId })),
  );
  const account = await signInAccount(server.url);
  expect((await putPurchase(account, 'apple', reference)).body.code).toBe('invalid_purchase');
});

test('a subscription belongs to one account under any of its transaction ids', async () => {
  const { account, subscription } = await subscribeWithApple();
  appleSubscriptions.set('9000', subscription);
  const otherAccount = await signInAccount(server.url);
  const transaction = await signApplePayload({ originalTransactionId: '9000' });
  expect((await putPurchase(otherAccount, 'apple', transaction)).body.code).toBe('purchase_in_use');
  await account.sendRequest('DELETE', '/v1/account');
  expect((await putPurchase(otherAccount, 'apple', transaction)).body).toEqual(ACTIVE);
});

test('an entitlement outlasts a store outage and ends after a confirmed refund', async () => {
  const { account, subscription } = await subscribeWithApple();
  subscription.status = 5;
  expect(await getEntitlement(account)).toEqual(ACTIVE);

  network.use(
    http.get('https://api.storekit.apple.com/*', () => new HttpResponse(null, { status: 500 }), {
      once: true,
    }),
  );
  for (const expected of [ACTIVE, FREE]) {
    await server.runSql('update purchases set next_check_at = now()');
    expect(await getEntitlement(account)).toEqual(expected);
  }
});
