import { NATIVE_OAUTH_RETURN_URL } from '@cycling/api/connections';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthorizationBrowser } from '../services/authorization';

export const authorizationBrowser: AuthorizationBrowser = {
  returnUrl: NATIVE_OAUTH_RETURN_URL,
  async requestAuthorization(createUrl) {
    const result = await openAuthSessionAsync(await createUrl(), NATIVE_OAUTH_RETURN_URL);
    return result.type === 'success' ? new URL(result.url).searchParams : null;
  },
};
