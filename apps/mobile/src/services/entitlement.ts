import type { Unsubscribe } from '@cycling/core/observable';

/** `grace` is paid access while the store retries a failed renewal; `pending` awaits payment. */
export type EntitlementStatus = 'free' | 'pending' | 'active' | 'grace';

/** Proves a purchase to the server: a signed transaction (JWS) or a purchase token. */
export interface PurchaseReference {
  readonly store: 'apple' | 'google';
  readonly reference: string;
}

export interface Entitlement {
  readonly status: EntitlementStatus;
  /** Null where the store does not report it. */
  readonly expiresAtMs: number | null;
  readonly purchase: PurchaseReference | null;
}

export interface SubscriptionOffer {
  readonly productId: string;
  readonly period: 'month' | 'year';
  /** Localized by the store. */
  readonly displayPrice: string;
}

/** The platform store. Every method rejects while the store is unreachable. */
export interface EntitlementSource {
  getEntitlement(): Promise<Entitlement>;
  getOffers(): Promise<SubscriptionOffer[]>;
  /** Resolves when the store's purchase sheet has closed, also after a cancel. */
  purchaseSubscription(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  /** Fires when a purchase changes, such as a renewal or an approved pending payment. */
  onChange(listener: () => void): Unsubscribe;
}

export const FREE_ENTITLEMENT: Entitlement = { status: 'free', expiresAtMs: null, purchase: null };
