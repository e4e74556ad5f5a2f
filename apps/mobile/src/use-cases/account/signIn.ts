import { emailSchema, sessionResponseSchema } from '@cycling/api/auth';
import { UserFacingError } from '@cycling/core/errors';
import type { Services } from '../../services/services';
import { findOrCreateAccount } from '../../storage/account/accountRepository';
import type { Store } from '../../storage/store';
import { type ApiClient, ApiError } from '../apiClient';
import { deleteSpotifyTokens } from '../music/spotifyTokens';

const USER_ID_KEY = 'signedInUserId';
const SESSION_TOKEN_KEY = 'sessionToken';

export function readSignedInUserId(services: Services): Promise<string | null> {
  return services.preferences.getItem(USER_ID_KEY);
}

export function readSessionToken(services: Services): Promise<string | null> {
  return services.secrets.getItem(SESSION_TOKEN_KEY);
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest('POST', '/v1/auth/codes', { body: { email } });
}

/** Exchanges `code` for a session token, and stores it with the local user id of `email`. */
export async function verifySignInCode(
  { api, services, db }: { api: ApiClient; services: Services; db: Store['db'] },
  email: string,
  code: string,
): Promise<void> {
  const response = await api
    .sendRequest('POST', '/v1/auth/sessions', { body: { email, code } })
    .catch((cause: unknown) => {
      if (!(cause instanceof ApiError) || cause.status !== 401) throw cause;
      throw new UserFacingError(
        'The server rejected the sign-in code',
        'That code is wrong or has expired. Check it, or send a new one.',
        { cause },
      );
    });
  const { userId: serverUserId, sessionToken } = sessionResponseSchema.parse(response);
  const userId = await findOrCreateAccount(db, emailSchema.parse(email), serverUserId);
  await saveCredentials(services, userId, sessionToken);
}

export async function saveCredentials(
  services: Services,
  userId: string,
  sessionToken: string,
): Promise<void> {
  await services.secrets.setItem(SESSION_TOKEN_KEY, sessionToken);
  await services.preferences.setItem(USER_ID_KEY, userId);
}

export async function clearCredentials(services: Services): Promise<void> {
  await services.preferences.removeItem(USER_ID_KEY);
  await services.secrets.removeItem(SESSION_TOKEN_KEY);
  await deleteSpotifyTokens(services);
}
