import type { PurchaseVerifier } from '@cycling/server/purchases/purchaseVerifier';

const PERIOD_MS = 30 * 86_400_000;

/** Confirms every reference as an active subscription. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: async (reference) => ({
    reference,
    status: 'active',
    expiresAtMs: Date.now() + PERIOD_MS,
  }),
};
