import type { KeyObject } from 'node:crypto';
import type { AccountEntitlement } from '@cycling/api/account';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { fetchUpstream, parseSuccessBody } from '../http/upstream';
import type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

interface GooglePlayOptions {
  readonly packageName: string;
  /** Of the service account. */
  readonly clientEmail: string;
  readonly privateKey: KeyObject;
}

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';

const tokenSchema = z.object({ access_token: z.string() });
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ expiryTime: z.string().optional() })),
});

async function requestAccessToken(options: GooglePlayOptions): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(options.clientEmail)
    .setAudience(TOKEN_URL)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
  const response = await fetchUpstream(TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return (await parseSuccessBody(response, tokenSchema)).access_token;
}

function getStatus(state: string, expiresAtMs: number | null): AccountEntitlement['status'] {
  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'active';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'grace';
    case 'SUBSCRIPTION_STATE_PENDING':
      return 'pending';
    // Renewal is off, but the paid period may still run.
    case 'SUBSCRIPTION_STATE_CANCELED':
      return (expiresAtMs ?? 0) > Date.now() ? 'active' : 'free';
    default:
      return 'free';
  }
}

/** Uses `purchases.subscriptionsv2.get` of the Google Play Developer API. */
export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const tokensUrl = `${API_URL}/applications/${options.packageName}/purchases/subscriptionsv2/tokens`;
  async function fetchPurchase(reference: string): Promise<VerifiedPurchase | null> {
    const response = await fetchUpstream(`${tokensUrl}/${encodeURIComponent(reference)}`, {
      headers: { authorization: `Bearer ${await requestAccessToken(options)}` },
    });
    // 410: the subscription expired more than 60 days ago.
    if ([400, 404, 410].includes(response.status)) return null;
    const { subscriptionState, lineItems } = await parseSuccessBody(response, subscriptionSchema);
    const expiriesMs = lineItems.flatMap(({ expiryTime }) =>
      expiryTime ? [Date.parse(expiryTime)] : [],
    );
    const expiresAtMs = expiriesMs.length > 0 ? Math.max(...expiriesMs) : null;
    return { reference, status: getStatus(subscriptionState, expiresAtMs), expiresAtMs };
  }
  // A purchase token cannot be guessed, so it serves as both proof and reference.
  return { fetchPurchase, verifyPurchase: fetchPurchase };
}
