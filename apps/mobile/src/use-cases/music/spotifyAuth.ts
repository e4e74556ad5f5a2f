import { z } from 'zod';
import type { Services } from '../../services/services';
import type { SpotifyGateway } from '../../services/spotify';
import { sendSpotifyRequest, SpotifyError } from './spotifyRequest';
import type { SpotifyTokens } from './spotifyTokens';

const ACCOUNTS_URL = 'https://accounts.spotify.com';
const SCOPES = 'user-read-playback-state user-modify-playback-state';

const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
});
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

async function requestTokens(
  { clock }: Services,
  gateway: SpotifyGateway,
  parameters: Record<string, string>,
): Promise<SpotifyTokens> {
  const { body } = await sendSpotifyRequest(gateway, `${ACCOUNTS_URL}/api/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ ...parameters, client_id: gateway.clientId }).toString(),
  });
  const token = tokenSchema.safeParse(body).data;
  if (!token)
    throw new SpotifyError(invalidGrantSchema.safeParse(body).success ? 'expired' : 'unreachable');
  return {
    accessToken: token.access_token,
    // A refresh returns a refresh token only when it rotates it.
    refreshToken: token.refresh_token ?? parameters.refresh_token ?? '',
    expiresAtMs: clock.getNowMs() + token.expires_in * 1000,
  };
}

/** The authorization code flow with PKCE. Null if the rider cancels. */
export async function authorizeSpotify(
  services: Services,
  gateway: SpotifyGateway,
): Promise<SpotifyTokens | null> {
  const state = services.generateId();
  const codeVerifier = services.generateId() + services.generateId();
  const query = await gateway.requestAuthorization(async () => {
    const digest = await gateway.hashText(codeVerifier);
    const parameters = new URLSearchParams({
      client_id: gateway.clientId,
      code_challenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', ''),
      code_challenge_method: 'S256',
      redirect_uri: gateway.returnUrl,
      response_type: 'code',
      scope: SCOPES,
      state,
    });
    return `${ACCOUNTS_URL}/authorize?${parameters}`;
  });
  const code = query?.get('state') === state && query.get('code');
  if (!code) return null;
  return requestTokens(services, gateway, {
    code,
    code_verifier: codeVerifier,
    grant_type: 'authorization_code',
    redirect_uri: gateway.returnUrl,
  });
}

export function refreshSpotifyTokens(
  services: Services,
  gateway: SpotifyGateway,
  { refreshToken }: SpotifyTokens,
): Promise<SpotifyTokens> {
  return requestTokens(services, gateway, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
}
