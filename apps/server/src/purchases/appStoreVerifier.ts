import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { fetchUpstream, parseSuccessBody } from '../http/upstream';
import {
  type PurchaseVerifier,
  selectBestEntitlement,
  type VerifiedPurchase,
} from './purchaseVerifier';

interface AppStoreOptions {
  readonly apiUrl: string;
  readonly bundleId: string;
  readonly issuerId: string;
  readonly keyId: string;
  readonly privateKey: KeyObject;
}

/** The other statuses give no access: 2 is expired, 3 is billing retry and 5 is revoked. */
const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(transactionSchema) })),
});

/** The signatures are not checked: the payloads come straight from Apple over TLS. */
function parseTransaction(transaction: z.infer<typeof transactionSchema>): VerifiedPurchase {
  const reference = transaction.originalTransactionId;
  if (transaction.status === GRACE_PERIOD_STATUS) {
    const renewal = decodeJwt<{ gracePeriodExpiresDate?: number }>(transaction.signedRenewalInfo);
    return { reference, status: 'grace', expiresAtMs: renewal.gracePeriodExpiresDate ?? null };
  }
  const { expiresDate } = decodeJwt<{ expiresDate?: number }>(transaction.signedTransactionInfo);
  const status = transaction.status === ACTIVE_STATUS ? 'active' : 'free';
  return { reference, status, expiresAtMs: expiresDate ?? null };
}

/** Uses "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  return {
    async verifyPurchase(transactionId) {
      const token = await new SignJWT({ bid: options.bundleId })
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
        .setIssuer(options.issuerId)
        .setAudience('appstoreconnect-v1')
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(options.privateKey);
      const response = await fetchUpstream(
        `${options.apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
        { headers: { authorization: `Bearer ${token}` } },
      );
      if (response.status === 400 || response.status === 404) return null;
      const { data } = await parseSuccessBody(response, statusResponseSchema);
      const purchases = data.flatMap((group) => group.lastTransactions).map(parseTransaction);
      return selectBestEntitlement(purchases) ?? null;
    },
  };
}
