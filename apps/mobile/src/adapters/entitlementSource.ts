import { createEmitter } from '@cycling/core/observable';
import Constants from 'expo-constants';
import * as Store from 'expo-iap';
import {
  type Entitlement,
  type EntitlementSource,
  FREE_ENTITLEMENT,
  type SubscriptionOffer,
} from '../services/entitlement';

const PRODUCT_PERIODS: Record<string, SubscriptionOffer['period']> = {
  pro_yearly: 'year',
  pro_monthly: 'month',
};
const PRODUCT_IDS = Object.keys(PRODUCT_PERIODS);

function createEntitlement(purchase: Store.Purchase, nowMs: number): Entitlement {
  if (purchase.purchaseState === 'pending') return { ...FREE_ENTITLEMENT, status: 'pending' };
  if (purchase.purchaseState !== 'purchased') return FREE_ENTITLEMENT;
  if (purchase.store !== 'apple') {
    // Google Play lists a subscription during its grace period, and reports no expiry.
    const { isSuspendedAndroid, purchaseToken } = purchase as Store.PurchaseAndroid;
    if (isSuspendedAndroid || !purchaseToken) return FREE_ENTITLEMENT;
    return {
      status: 'active',
      expiresAtMs: null,
      purchase: { store: 'google', reference: purchaseToken },
    };
  }
  const transaction = purchase as Store.PurchaseIOS;
  const paidUntilMs = transaction.expirationDateIOS ?? 0;
  const expiresAtMs = Math.max(
    paidUntilMs,
    transaction.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  if (transaction.revocationDateIOS || expiresAtMs <= nowMs) return FREE_ENTITLEMENT;
  // On iOS, purchaseToken is the transaction's JWS.
  const reference = transaction.purchaseToken;
  return {
    status: paidUntilMs > nowMs ? 'active' : 'grace',
    expiresAtMs,
    purchase: reference ? { store: 'apple', reference } : null,
  };
}

async function fetchSubscriptions(): Promise<Store.ProductSubscription[]> {
  return ((await Store.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ??
    []) as Store.ProductSubscription[];
}

/** An unfinished purchase is refunded after three days on Android and replayed at each launch on iOS. */
async function finishPurchase(purchase: Store.Purchase): Promise<void> {
  if (purchase.purchaseState === 'purchased')
    await Store.finishTransaction({ purchase, isConsumable: false });
}

export function createEntitlementSource(): EntitlementSource | null {
  const changes = createEmitter();
  const purchaseResults = createEmitter<Error | null>();
  let connection: Promise<unknown> | null = null;
  let areListenersRegistered = false;
  /** StoreKit lists no transaction for a purchase that awaits approval. */
  let isPurchaseDeferred = false;

  function handlePurchaseError(error: Error & { code?: string }): void {
    isPurchaseDeferred =
      error.code === Store.ErrorCode.DeferredPayment || error.code === Store.ErrorCode.Pending;
    purchaseResults.emit(
      isPurchaseDeferred || error.code === Store.ErrorCode.UserCancelled ? null : error,
    );
  }

  function connectStore(): Promise<unknown> {
    if (!areListenersRegistered) {
      areListenersRegistered = true;
      Store.purchaseErrorListener(handlePurchaseError);
      Store.purchaseUpdatedListener((purchase) => {
        isPurchaseDeferred = false;
        changes.emit();
        purchaseResults.emit(null);
        finishPurchase(purchase).catch(console.error);
      });
    }
    return (connection ??= Store.initConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    }));
  }

  return {
    onChange: changes.subscribe,
    async getEntitlement() {
      await connectStore();
      // expo-iap's "active" filter compares only the expiry date, which drops a subscription in grace.
      const purchases = (
        await Store.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false })
      ).filter(({ productId }) => PRODUCT_IDS.includes(productId));
      for (const purchase of purchases as Store.PurchaseAndroid[]) {
        if (purchase.isAcknowledgedAndroid === false) finishPurchase(purchase).catch(console.error);
      }
      const entitlements = purchases
        .sort((left, right) => right.transactionDate - left.transactionDate)
        .map((purchase) => createEntitlement(purchase, Date.now()));
      for (const status of ['active', 'grace', 'pending']) {
        const entitlement = entitlements.find((candidate) => candidate.status === status);
        if (entitlement) return entitlement;
      }
      return { ...FREE_ENTITLEMENT, status: isPurchaseDeferred ? 'pending' : 'free' };
    },
    async getOffers() {
      await connectStore();
      return (await fetchSubscriptions()).map(({ id, displayPrice }) => ({
        productId: id,
        period: PRODUCT_PERIODS[id]!,
        displayPrice,
      }));
    },
    async purchaseSubscription(sku) {
      await connectStore();
      const product = (await fetchSubscriptions()).find(({ id }) => id === sku);
      const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
      await new Promise<void>((resolve, reject) => {
        const unsubscribe = purchaseResults.subscribe((error) => {
          unsubscribe();
          if (error) reject(error);
          else resolve();
        });
        Store.requestPurchase({
          type: 'subs',
          request: {
            apple: { sku },
            google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : null },
          },
        }).catch(handlePurchaseError);
      });
    },
    async restorePurchases() {
      await connectStore();
      await Store.restorePurchases();
    },
    async openSubscriptionSettings() {
      await connectStore();
      const [purchase] = await Store.getAvailablePurchases();
      await Store.deepLinkToSubscriptions({
        packageNameAndroid: Constants.expoConfig?.android?.package,
        skuAndroid: purchase?.productId ?? PRODUCT_IDS[0],
      });
    },
  };
}
