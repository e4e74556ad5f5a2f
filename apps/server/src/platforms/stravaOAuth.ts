import { z } from 'zod';
import {
  createResponseError,
  encodeBasicAuthorization,
  fetchUpstream,
  parseBody,
  parseSuccessBody,
} from '../http/upstream';
import type { Credentials, OAuthClient, PlatformUploader } from './platformUploader';

export interface StravaOptions extends OAuthClient {
  /** Hosts OAuth and the activity pages. */
  readonly siteUrl: string;
  readonly apiUrl: string;
}

const UPLOAD_SCOPE = 'activity:write';

const tokenSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
  scope: z.string().nullish(),
  athlete: z.object({ firstname: z.string().nullish(), lastname: z.string().nullish() }).nullish(),
});
type Token = z.infer<typeof tokenSchema>;

const faultSchema = z.object({ errors: z.array(z.object({ resource: z.string() })) });

function createCredentials(token: Token): Credentials {
  return {
    accessToken: token.access_token,
    refreshToken: token.refresh_token,
    expiresAtMs: token.expires_at * 1000,
  };
}

export function createStravaOAuth({
  clientId,
  clientSecret,
  siteUrl,
}: StravaOptions): Omit<PlatformUploader, 'uploadRide'> {
  async function requestToken(parameters: Record<string, string>): Promise<Token | null> {
    const response = await fetchUpstream(`${siteUrl}/oauth/token`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        ...parameters,
      }),
    });
    if (response.status !== 400 && response.status !== 401) {
      return parseSuccessBody(response, tokenSchema);
    }
    // A fault of the resource "Application" means a wrong client secret, not a revoked grant.
    const fault = await parseBody(response, faultSchema);
    if (fault?.errors.every(({ resource }) => resource !== 'Application')) return null;
    throw createResponseError(response);
  }

  return {
    authenticator: {
      method: 'oauth',
      createAuthorizationUrl({ state, redirectUrl, isNative }) {
        const query = new URLSearchParams({
          approval_prompt: 'force',
          client_id: clientId,
          redirect_uri: redirectUrl,
          response_type: 'code',
          scope: UPLOAD_SCOPE,
          state,
        });
        return `${siteUrl}/oauth/${isNative ? 'mobile/' : ''}authorize?${query}`;
      },
      async exchangeCode(code, scope) {
        const token = await requestToken({ grant_type: 'authorization_code', code });
        if (!token) return null;
        const nameParts = [token.athlete?.firstname, token.athlete?.lastname];
        return {
          credentials: createCredentials(token),
          athleteName: nameParts.filter(Boolean).join(' ') || null,
          canUpload: (token.scope ?? scope ?? '').split(/[ ,]/).includes(UPLOAD_SCOPE),
        };
      },
    },
    async refreshCredentials({ refreshToken = '' }) {
      const token = await requestToken({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      return token && createCredentials(token);
    },
    async revokeCredentials({ accessToken, refreshToken }) {
      const response = await fetchUpstream(`${siteUrl}/oauth/revoke`, {
        method: 'POST',
        headers: { authorization: encodeBasicAuthorization(clientId, clientSecret) },
        body: new URLSearchParams({ token: refreshToken ?? accessToken }),
      });
      if (!response.ok) throw createResponseError(response);
    },
  };
}
