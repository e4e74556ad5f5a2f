import { createFakeEntitlementSource } from '@cycling/test/fakes/entitlementSource';
import { mockNetwork } from '@cycling/test/support/mockNetwork';
import { TEST_API_URL } from '@cycling/test/support/testServices';
import { createTestSession } from '@cycling/test/support/testSession';
import { http, HttpResponse } from 'msw';
import { expect, test } from 'vitest';

const network = mockNetwork([]);

function serveAccount(status) {
  const account = {
    userId: '1',
    email: 'rider@example.com',
    entitlement: { status, expiresAtMs: null },
  };
  network.use(http.get(`${TEST_API_URL}/v1/account`, () => HttpResponse.json(account)));
}

async function fetchStatus({ entitlement }) {
  await entitlement.run();
  return entitlement.getSnapshot().status;
}

test("without a store, the account's entitlement is cached until the server answers otherwise", async () => {
  serveAccount('active');
  const session = await createTestSession({ entitlementSource: null });
  expect(await fetchStatus(session)).toBe('active');
  await session.stop();

  network.resetHandlers();
  const relaunchedSession = await createTestSession(session.services);
  expect(await fetchStatus(relaunchedSession)).toBe('active');
  serveAccount('free');
  expect(await fetchStatus(relaunchedSession)).toBe('free');
});

test('a phone repeats a failed purchase report, and stays paid when the server refuses it', async () => {
  const purchase = { store: 'apple', reference: '1000' };
  const reports = [];
  serveAccount('free');
  network.use(
    http.put(`${TEST_API_URL}/v1/account/purchase`, async ({ request }) =>
      reports.push(await request.json()) === 1
        ? HttpResponse.error()
        : HttpResponse.json({ code: 'purchase_in_use' }, { status: 409 }),
    ),
  );
  const getEntitlement = async () => ({ status: 'active', expiresAtMs: null, purchase });
  const session = await createTestSession({
    entitlementSource: { ...createFakeEntitlementSource(), getEntitlement },
  });
  await expect
    .poll(
      () => {
        session.services.lifecycle.emitOnline();
        return reports;
      },
      { timeout: 20_000 },
    )
    .toEqual([purchase, purchase]);
  expect(await fetchStatus(session)).toBe('active');
  await session.stop();
});
