import {
  authorizationResponseSchema,
  type Connection,
  connectionListSchema,
  grantRequestSchema,
  type Platform,
  PLATFORM_NAMES,
} from '@cycling/api/connections';
import { UserFacingError } from '@cycling/core/errors';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import { deleteUndeliveredUploads } from '../../storage/uploads/uploadRepository';
import { ApiError } from '../apiClient';
import type { RiderContext } from '../riderContext';

/** The server's last response, which selects the platforms of a ride that ends offline. */
const CONNECTIONS_SETTING: Setting<Connection[]> = { key: 'connections', defaultValue: [] };

export function loadConnections({ store }: Pick<RiderContext, 'store'>): Promise<Connection[]> {
  return readSetting(store, CONNECTIONS_SETTING);
}

export async function refreshConnections(
  context: RiderContext,
  signal?: AbortSignal,
): Promise<Connection[]> {
  const response = await context.api.sendRequest('GET', '/v1/connections', { signal });
  const { connections } = connectionListSchema.parse(response);
  if (JSON.stringify(connections) !== JSON.stringify(await loadConnections(context))) {
    await writeSetting(context.store, CONNECTIONS_SETTING, connections);
  }
  return connections;
}

async function submitCredentials(
  context: RiderContext,
  platform: Platform,
  resource: 'grant' | 'api-key',
  body: object,
): Promise<void> {
  const name = PLATFORM_NAMES[platform];
  const userMessages: Record<string, string> = {
    invalid_credentials:
      resource === 'grant'
        ? `${name} refused the sign-in. Try again.`
        : `${name} does not know this key. Copy it again.`,
    invalid_state: 'The sign-in took too long. Try again.',
    missing_scope: `Connect again, and leave ${name}'s permission to upload activities ticked.`,
    unavailable: `${name} is not answering. Try again later.`,
  };
  await context.api
    .sendRequest('PUT', `/v1/connections/${platform}/${resource}`, { body })
    .catch((cause: unknown) => {
      const userMessage = cause instanceof ApiError && userMessages[cause.code ?? ''];
      throw userMessage
        ? new UserFacingError(`Connecting ${platform} failed`, userMessage, { cause })
        : cause;
    });
  await refreshConnections(context);
}

/** Does nothing if the rider cancels. Call it directly from a press handler. */
export async function connectWithOAuth(context: RiderContext, platform: Platform): Promise<void> {
  const { authorizationBrowser } = context.services;
  const query = await authorizationBrowser.requestAuthorization(async () => {
    const response = await context.api.sendRequest(
      'POST',
      `/v1/connections/${platform}/authorizations`,
      {
        body: { returnUrl: authorizationBrowser.returnUrl },
      },
    );
    return authorizationResponseSchema.parse(response).authorizationUrl;
  });
  const grant = query && grantRequestSchema.safeParse(Object.fromEntries(query)).data;
  if (grant) await submitCredentials(context, platform, 'grant', grant);
}

export function connectWithApiKey(
  context: RiderContext,
  platform: Platform,
  apiKey: string,
): Promise<void> {
  return submitCredentials(context, platform, 'api-key', { apiKey });
}

export async function setAutoUpload(
  context: RiderContext,
  platform: Platform,
  autoUpload: boolean,
): Promise<void> {
  await context.api.sendRequest('PATCH', `/v1/connections/${platform}`, { body: { autoUpload } });
  await refreshConnections(context);
}

export async function disconnectPlatform(context: RiderContext, platform: Platform): Promise<void> {
  await context.api.sendRequest('DELETE', `/v1/connections/${platform}`);
  await deleteUndeliveredUploads(context.store, platform);
  await refreshConnections(context);
}
