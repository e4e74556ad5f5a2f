import type { AccountEntitlement } from '@cycling/api/account';

export interface VerifiedPurchase extends AccountEntitlement {
  /** The same for every renewal of one subscription. */
  readonly reference: string;
}

/** Methods return null if the store has no such purchase, and reject if it cannot answer. */
export interface PurchaseVerifier {
  /** `purchaseToken` comes from a client. Only the buyer's devices can obtain a valid one. */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
  /** The current state of a purchase, by the `reference` that `verifyPurchase` returned. */
  fetchPurchase(reference: string): Promise<VerifiedPurchase | null>;
}

const STATUS_PRECEDENCE: AccountEntitlement['status'][] = ['active', 'grace', 'pending', 'free'];

export function selectBestEntitlement<T extends AccountEntitlement>(
  candidates: T[],
): T | undefined {
  const getRank = ({ status }: T): number => STATUS_PRECEDENCE.indexOf(status);
  return [...candidates].sort(
    (left, right) =>
      getRank(left) - getRank(right) || (right.expiresAtMs ?? 0) - (left.expiresAtMs ?? 0),
  )[0];
}
