import type { PurchaseVerifier } from '@cycling/server/purchases/purchaseVerifier';

const PERIOD_MS = 30 * 86_400_000;

const fetchPurchase: PurchaseVerifier['fetchPurchase'] = async (reference) => ({
  reference,
  status: 'active',
  expiresAtMs: Date.now() + PERIOD_MS,
});

/** Confirms every reference as an active subscription. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  fetchPurchase,
  verifyPurchase: fetchPurchase,
};
