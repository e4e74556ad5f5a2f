import * as Store from 'expo-iap';
import { beforeEach, expect, test, vi } from 'vitest';
import { createEntitlementSource } from './entitlementSource';

vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-iap', () => ({
  ErrorCode: {
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  initConnection: vi.fn(async () => true),
  purchaseErrorListener: vi.fn(),
  purchaseUpdatedListener: vi.fn(),
  getAvailablePurchases: vi.fn(async () => []),
  fetchProducts: vi.fn(async () => [
    { id: 'pro_yearly', subscriptionOffers: [{ offerTokenAndroid: 'offer' }] },
  ]),
  requestPurchase: vi.fn(),
  finishTransaction: vi.fn(async () => {}),
}));

const PAST_MS = Date.now() - 3_600_000;
const FUTURE_MS = Date.now() + 3_600_000;
const purchase = { productId: 'pro_yearly', purchaseState: 'purchased', transactionDate: 0 };
const applePurchase = { ...purchase, store: 'apple', purchaseToken: 'header.payload.signature' };
const googlePurchase = { ...purchase, store: 'google', purchaseToken: 'token' };

const answerPurchaseRequest = (registerListener, event) =>
  Store.requestPurchase.mockImplementation(async () => registerListener.mock.calls[0][0](event));

beforeEach(() => vi.resetAllMocks());

test.each([
  ['active', { ...applePurchase, expirationDateIOS: FUTURE_MS }],
  ['free', { ...applePurchase, expirationDateIOS: PAST_MS }],
  ['free', { ...applePurchase, expirationDateIOS: FUTURE_MS, revocationDateIOS: PAST_MS }],
  [
    'grace',
    {
      ...applePurchase,
      expirationDateIOS: PAST_MS,
      renewalInfoIOS: { gracePeriodExpirationDate: FUTURE_MS },
    },
  ],
  ['active', googlePurchase],
  ['free', { ...googlePurchase, isSuspendedAndroid: true }],
  ['free', { ...googlePurchase, productId: 'other' }],
  ['pending', { ...googlePurchase, purchaseState: 'pending' }],
])('getEntitlement returns %s for purchase %#', async (expectedStatus, storedPurchase) => {
  Store.getAvailablePurchases.mockResolvedValue([storedPurchase]);
  expect((await createEntitlementSource().getEntitlement()).status).toBe(expectedStatus);
});

test.each([
  ['purchased', 1],
  ['pending', 0],
])(
  'purchaseSubscription finishes a %s transaction %d times',
  async (purchaseState, expectedCallCount) => {
    answerPurchaseRequest(Store.purchaseUpdatedListener, { ...googlePurchase, purchaseState });
    await createEntitlementSource().purchaseSubscription('pro_yearly');
    expect(Store.requestPurchase.mock.calls[0][0].request.google.subscriptionOffers).toEqual([
      { sku: 'pro_yearly', offerToken: 'offer' },
    ]);
    expect(Store.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test.each([
  ['user-cancelled', 'free'],
  ['deferred-payment', 'pending'],
])('purchaseSubscription resolves after %s with status %s', async (code, expectedStatus) => {
  answerPurchaseRequest(Store.purchaseErrorListener, { code });
  const source = createEntitlementSource();
  await source.purchaseSubscription('pro_yearly');
  expect((await source.getEntitlement()).status).toBe(expectedStatus);
});

test('getEntitlement returns the signed transaction as the App Store reference', async () => {
  Store.getAvailablePurchases.mockResolvedValue([
    { ...applePurchase, expirationDateIOS: FUTURE_MS },
  ]);
  expect((await createEntitlementSource().getEntitlement()).purchase).toEqual({
    store: 'apple',
    reference: 'header.payload.signature',
  });
});

test('getEntitlement rejects while the store is unreachable, then connects again', async () => {
  Store.initConnection.mockRejectedValueOnce(new Error('billing-unavailable'));
  const source = createEntitlementSource();
  await expect(source.getEntitlement()).rejects.toThrow('billing-unavailable');
  expect((await source.getEntitlement()).status).toBe('free');
});
