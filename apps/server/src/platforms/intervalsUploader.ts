import { z } from 'zod';
import {
  createResponseError,
  encodeBasicAuthorization,
  fetchUpstream,
  parseBody,
  parseSuccessBody,
} from '../http/upstream';
import {
  type ApiKeyAuthenticator,
  createFileForm,
  type Credentials,
  type OAuthAuthenticator,
  type OAuthClient,
  type PlatformUploader,
} from './platformUploader';

const UPLOAD_SCOPE = 'ACTIVITY:WRITE';

const athleteSchema = z.object({ name: z.string().nullish() });
const tokenSchema = z.object({
  access_token: z.string(),
  scope: z.string(),
  athlete: athleteSchema,
});
const uploadBodySchema = z.object({
  id: z.string().nullish(),
  activities: z.array(z.object({ id: z.string() })).nullish(),
  error: z.string().nullish(),
});

const isUnauthorized = ({ status }: Response): boolean => status === 401 || status === 403;
const encodeApiKey = (apiKey: string): string => encodeBasicAuthorization('API_KEY', apiKey);

function createOAuthAuthenticator(siteUrl: string, client: OAuthClient): OAuthAuthenticator {
  return {
    method: 'oauth',
    createAuthorizationUrl({ state, redirectUrl }) {
      const query = { client_id: client.clientId, redirect_uri: redirectUrl, scope: UPLOAD_SCOPE };
      return `${siteUrl}/oauth/authorize?${new URLSearchParams({ ...query, state })}`;
    },
    async exchangeCode(code) {
      const form = { client_id: client.clientId, client_secret: client.clientSecret, code };
      const response = await fetchUpstream(`${siteUrl}/api/oauth/token`, {
        method: 'POST',
        body: new URLSearchParams(form),
      });
      if ([400, 401, 404, 422].includes(response.status)) return null;
      const token = await parseSuccessBody(response, tokenSchema);
      return {
        credentials: { accessToken: token.access_token },
        athleteName: token.athlete.name ?? null,
        canUpload: token.scope.split(',').includes(UPLOAD_SCOPE),
      };
    },
  };
}

function createApiKeyAuthenticator(siteUrl: string): ApiKeyAuthenticator {
  return {
    method: 'apiKey',
    async verifyApiKey(apiKey) {
      const response = await fetchUpstream(`${siteUrl}/api/v1/athlete/0`, {
        headers: { authorization: encodeApiKey(apiKey) },
      });
      if (isUnauthorized(response)) return null;
      const { name } = await parseSuccessBody(response, athleteSchema);
      return {
        credentials: { accessToken: apiKey, isApiKey: true },
        athleteName: name ?? null,
        canUpload: true,
      };
    },
  };
}

/** Without an OAuth `client`, each rider connects with a personal API key. */
export function createIntervalsUploader(siteUrl: string, client?: OAuthClient): PlatformUploader {
  const createHeaders = ({ accessToken, isApiKey }: Credentials): HeadersInit => ({
    authorization: isApiKey ? encodeApiKey(accessToken) : `Bearer ${accessToken}`,
  });
  return {
    authenticator: client
      ? createOAuthAuthenticator(siteUrl, client)
      : createApiKeyAuthenticator(siteUrl),
    async uploadRide(credentials, file) {
      const query = new URLSearchParams({ name: file.title, external_id: file.rideId });
      const response = await fetchUpstream(`${siteUrl}/api/v1/athlete/0/activities?${query}`, {
        method: 'POST',
        headers: createHeaders(credentials),
        body: createFileForm(file),
      });
      const body = await parseBody(response, uploadBodySchema);
      if (isUnauthorized(response)) return { type: 'unauthorized' };
      if ([400, 413, 422].includes(response.status)) {
        return { type: 'rejected', reason: body?.error ?? response.statusText };
      }
      if (!response.ok || !body) throw createResponseError(response);
      // 201 is a new activity; 200 is a file whose hash the platform already has.
      const activityId = body.id ?? body.activities?.[0]?.id;
      const activityUrl = activityId ? `${siteUrl}/activities/${activityId}` : null;
      return { type: 'delivered', activityUrl };
    },
    async revokeCredentials(credentials) {
      // Only its owner can revoke a personal key.
      if (credentials.isApiKey) return;
      const response = await fetchUpstream(`${siteUrl}/api/v1/disconnect-app`, {
        method: 'DELETE',
        headers: createHeaders(credentials),
      });
      if (!response.ok && !isUnauthorized(response)) throw createResponseError(response);
    },
  };
}
