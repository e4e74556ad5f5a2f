import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { http, type HttpHandler, HttpResponse } from 'msw';
import { createAppStoreSigner, type PayloadSigner } from './appStoreSigner';

const APP_ID = 'test.cycling.app';
const APPLE_APP = { bundleId: APP_ID, environment: 'Production' };
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const GOOGLE_APP_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}`;

interface AppleSubscription {
  readonly originalTransactionId: string;
  readonly status: number;
  readonly expiresDate: number;
  readonly gracePeriodExpiresDate?: number;
}

interface StoreApis {
  readonly handlers: HttpHandler[];
  /** The server's environment variables that these stores accept. */
  readonly variables: Record<string, string>;
  /** By transaction id. */
  readonly appleSubscriptions: Map<string, AppleSubscription>;
  /** Signs a transaction of this app, as StoreKit hands it to a phone. */
  readonly signApplePayload: PayloadSigner;
  /** By purchase token. */
  readonly googleSubscriptions: Map<string, { subscriptionState: string; expiryTime?: string }>;
}

/** The App Store Server API and the Google Play Developer API. Both verify the caller's JWT. */
export function createStoreApis(): StoreApis {
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const appleSubscriptions: StoreApis['appleSubscriptions'] = new Map();
  const googleSubscriptions: StoreApis['googleSubscriptions'] = new Map();
  const variables = {
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_ISSUER_ID: 'issuer-id',
    APPLE_KEY_ID: 'KEYID',
    APPLE_PRIVATE_KEY: String(appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    GOOGLE_CLIENT_EMAIL: 'service@example.com',
    GOOGLE_PACKAGE_NAME: APP_ID,
    GOOGLE_PRIVATE_KEY: String(googleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  };
  const signPayload = createAppStoreSigner();
  const signApplePayload: PayloadSigner = (payload) => signPayload({ ...APPLE_APP, ...payload });

  const handlers = [
    http.get(
      'https://api.storekit.apple.com/inApps/v1/subscriptions/:id',
      async ({ request, params }) => {
        const token = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
        const claims = {
          audience: 'appstoreconnect-v1',
          issuer: variables.APPLE_ISSUER_ID,
          maxTokenAge: '1h',
        };
        const jwt = await jwtVerify(token, appleKeys.publicKey, claims).catch(() => null);
        if (jwt?.payload.bid !== APP_ID || jwt.protectedHeader.kid !== variables.APPLE_KEY_ID) {
          return new HttpResponse(null, { status: 401 });
        }
        const subscription = appleSubscriptions.get(String(params.id));
        if (!subscription) {
          return HttpResponse.json(
            { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
            { status: 404 },
          );
        }
        const { expiresDate, gracePeriodExpiresDate, ...fields } = subscription;
        const transaction = {
          ...fields,
          signedTransactionInfo: await signApplePayload({ expiresDate }),
          signedRenewalInfo: await signApplePayload({ gracePeriodExpiresDate }),
        };
        const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [transaction] }];
        return HttpResponse.json({ ...APPLE_APP, appAppleId: 1234, data });
      },
    ),

    http.post(GOOGLE_TOKEN_URL, async ({ request }) => {
      const assertion = new URLSearchParams(await request.text()).get('assertion') ?? '';
      const claims = { audience: GOOGLE_TOKEN_URL, issuer: variables.GOOGLE_CLIENT_EMAIL };
      const jwt = await jwtVerify(assertion, googleKeys.publicKey, claims).catch(() => null);
      return jwt?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
        ? HttpResponse.json({
            access_token: 'google-token',
            token_type: 'Bearer',
            expires_in: 3599,
          })
        : HttpResponse.json({ error: 'invalid_grant' }, { status: 400 });
    }),

    http.get(`${GOOGLE_APP_URL}/purchases/subscriptionsv2/tokens/:token`, ({ request, params }) => {
      if (request.headers.get('authorization') !== 'Bearer google-token') {
        return HttpResponse.json(
          { error: { code: 401, status: 'UNAUTHENTICATED' } },
          { status: 401 },
        );
      }
      const subscription = googleSubscriptions.get(String(params.token));
      if (!subscription) {
        return HttpResponse.json(
          { error: { code: 400, message: 'Invalid Value' } },
          { status: 400 },
        );
      }
      return HttpResponse.json({
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: subscription.subscriptionState,
        lineItems: [{ productId: 'subscription', expiryTime: subscription.expiryTime }],
      });
    }),
  ];
  return { handlers, variables, appleSubscriptions, signApplePayload, googleSubscriptions };
}
