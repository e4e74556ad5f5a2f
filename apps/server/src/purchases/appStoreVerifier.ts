import type { KeyObject } from 'node:crypto';
import { Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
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

const statusResponseSchema = z
  .object({
    bundleId: z.string(),
    environment: z.literal([Environment.PRODUCTION, Environment.SANDBOX]),
    /** Absent in the sandbox. */
    appAppleId: z.number().optional(),
    data: z.array(z.object({ lastTransactions: z.array(transactionSchema) })),
  })
  .transform(({ data, ...app }) => ({
    ...app,
    transactions: data.flatMap((group) => group.lastTransactions),
  }));
type StatusResponse = z.infer<typeof statusResponseSchema>;

const claimsSchema = z.object({ originalTransactionId: z.string().regex(/^\d+$/) });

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

function selectPurchase(statuses: StatusResponse | null): VerifiedPurchase | null {
  return selectBestEntitlement(statuses?.transactions.map(parseTransaction) ?? []) ?? null;
}

/** "Get All Subscription Statuses" of the App Store Server API. */
async function fetchStatuses(
  options: AppStoreOptions,
  transactionId: string,
): Promise<StatusResponse | null> {
  const token = await new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
  const response = await fetchUpstream(
    `${options.apiUrl}/inApps/v1/subscriptions/${transactionId}`,
    {
      headers: { authorization: `Bearer ${token}` },
    },
  );
  if (response.status === 400 || response.status === 404) return null;
  return parseSuccessBody(response, statusResponseSchema);
}

/** Does not check the signature. Null if `signedTransaction` is malformed. */
function decodeTransactionId(signedTransaction: string): string | null {
  try {
    return claimsSchema.parse(decodeJwt(signedTransaction)).originalTransactionId;
  } catch {
    return null;
  }
}

/** Trusts only the root certificates of `statuses`, which came from Apple over TLS. */
function hasValidSignature(
  signedTransaction: string,
  { transactions, environment, bundleId, appAppleId }: StatusResponse,
): Promise<boolean> {
  const rootCertificates = transactions
    .flatMap(
      ({ signedTransactionInfo }) => decodeProtectedHeader(signedTransactionInfo).x5c?.at(-1) ?? [],
    )
    .map((certificate) => Buffer.from(certificate, 'base64'));
  // Online checks would refuse a stored transaction whose certificate has expired since its signing.
  const enableOnlineChecks = false;
  return new SignedDataVerifier(
    rootCertificates,
    enableOnlineChecks,
    environment,
    bundleId,
    appAppleId,
  )
    .verifyAndDecodeTransaction(signedTransaction)
    .then(
      () => true,
      () => false,
    );
}

/** A transaction id can be guessed, so a client must send the JWS that StoreKit gave it. */
export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  return {
    fetchPurchase: (transactionId) => fetchStatuses(options, transactionId).then(selectPurchase),
    async verifyPurchase(signedTransaction) {
      const transactionId = decodeTransactionId(signedTransaction);
      const statuses = transactionId && (await fetchStatuses(options, transactionId));
      if (!statuses || !(await hasValidSignature(signedTransaction, statuses))) return null;
      return selectPurchase(statuses);
    },
  };
}
