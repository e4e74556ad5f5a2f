import type { ServerServices } from './context';
import type { Environment } from './environment';
import { createSmtpMailSender } from './mail/smtpMailSender';
import { createIntervalsUploader } from './platforms/intervalsUploader';
import type { OAuthClient } from './platforms/platformUploader';
import { createStravaUploader } from './platforms/stravaUploader';
import { createAppStoreVerifier } from './purchases/appStoreVerifier';
import { createGooglePlayVerifier } from './purchases/googlePlayVerifier';

function createOAuthClient(clientId?: string, clientSecret?: string): OAuthClient | undefined {
  return clientId && clientSecret ? { clientId, clientSecret } : undefined;
}

function createUploaders(environment: Environment): ServerServices['uploaders'] {
  const { INTERVALS_CLIENT_ID, INTERVALS_CLIENT_SECRET, INTERVALS_URL } = environment;
  const { STRAVA_CLIENT_ID, STRAVA_CLIENT_SECRET, STRAVA_URL, STRAVA_API_URL } = environment;
  const intervalsClient = createOAuthClient(INTERVALS_CLIENT_ID, INTERVALS_CLIENT_SECRET);
  const stravaClient = createOAuthClient(STRAVA_CLIENT_ID, STRAVA_CLIENT_SECRET);
  return {
    intervals: createIntervalsUploader(INTERVALS_URL, intervalsClient),
    ...(stravaClient && {
      strava: createStravaUploader({
        ...stravaClient,
        siteUrl: STRAVA_URL,
        apiUrl: STRAVA_API_URL,
      }),
    }),
  };
}

/** `parseEnvironment` has checked that a private key comes with the rest of its group. */
function createPurchaseVerifiers(environment: Environment): ServerServices['purchaseVerifiers'] {
  return {
    apple:
      environment.APPLE_PRIVATE_KEY &&
      createAppStoreVerifier({
        apiUrl: environment.APPLE_API_URL,
        bundleId: environment.APPLE_BUNDLE_ID!,
        issuerId: environment.APPLE_ISSUER_ID!,
        keyId: environment.APPLE_KEY_ID!,
        privateKey: environment.APPLE_PRIVATE_KEY,
      }),
    google:
      environment.GOOGLE_PRIVATE_KEY &&
      createGooglePlayVerifier({
        clientEmail: environment.GOOGLE_CLIENT_EMAIL!,
        packageName: environment.GOOGLE_PACKAGE_NAME!,
        privateKey: environment.GOOGLE_PRIVATE_KEY,
      }),
  };
}

/** The real services. One that lacks its keys is left out. */
export function createServices(environment: Environment): ServerServices {
  return {
    mailSender: createSmtpMailSender(environment.SMTP_URL, environment.MAIL_FROM),
    purchaseVerifiers: createPurchaseVerifiers(environment),
    uploaders: createUploaders(environment),
  };
}
