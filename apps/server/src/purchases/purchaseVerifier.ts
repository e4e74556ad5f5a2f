import type { AccountEntitlement } from '@cycling/api/account';

export interface VerifiedPurchase extends AccountEntitlement {
  /** The same for every renewal of one subscription. */
  readonly reference: string;
}

export interface PurchaseVerifier {
  /** Null if the store has no such purchase for this app. Rejects if the store cannot answer. */
  verifyPurchase(reference: string): Promise<VerifiedPurchase | null>;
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
