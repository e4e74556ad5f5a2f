import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Platform } from '@cycling/api/connections';
import { UPLOAD_CONTENT_TYPE } from '@cycling/api/uploads';

interface ServerResponse {
  readonly status: number;
  readonly headers: Headers;
  readonly body: Record<string, unknown>;
}

interface ServerClient {
  sendRequest(method: string, path: string, body?: object): Promise<ServerResponse>;
  /** Requests a sign-in code and reads it from the dev server. */
  requestCode(email: string): Promise<string>;
}

export interface AccountClient extends ServerClient {
  readonly email: string;
  readonly sessionToken: string;
  readonly userId: string;
  /** Starts an OAuth authorization. */
  requestState(platform: Platform, returnUrl?: string): Promise<string>;
  connectPlatform(platform: Platform, code: string, scope?: string): Promise<ServerResponse>;
  putUpload(platform: Platform, rideId: string, content?: Buffer): Promise<ServerResponse>;
}

export const createTestEmail = (): string => `${randomUUID()}@example.com`;

/** Each client has its own forwarded address, and so its own per-IP limit. */
export function createServerClient(url: string, sessionToken?: string): ServerClient {
  const forwardedAddress = `2001:db8::${randomBytes(4).toString('hex').replace(/.{4}/, '$&:')}`;
  const sendRequest: ServerClient['sendRequest'] = async (method, path, body) => {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        'x-forwarded-for': forwardedAddress,
        ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
        ...(body && { 'content-type': isFile ? UPLOAD_CONTENT_TYPE : 'application/json' }),
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const { status, headers } = response;
    const text = await response.text();
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : { text },
    };
  };
  return {
    sendRequest,
    async requestCode(email) {
      await sendRequest('POST', '/v1/auth/codes', { email });
      const { body } = await sendRequest('GET', `/dev/mail?${new URLSearchParams({ email })}`);
      return String(body.code);
    },
  };
}

export function createUploadPath(platform: Platform, rideId: string): string {
  return `/v1/uploads/${platform}/${rideId}?title=Morning+ride&isIndoor=true`;
}

export async function signInAccount(
  url: string,
  email = createTestEmail(),
): Promise<AccountClient> {
  const anonymousClient = createServerClient(url);
  const code = await anonymousClient.requestCode(email);
  const { body } = await anonymousClient.sendRequest('POST', '/v1/auth/sessions', { email, code });
  const sessionToken = String(body.sessionToken);
  const account: AccountClient = {
    ...createServerClient(url, sessionToken),
    email,
    sessionToken,
    userId: String(body.userId),
    async requestState(platform, returnUrl = url) {
      const path = `/v1/connections/${platform}/authorizations`;
      const response = await account.sendRequest('POST', path, { returnUrl });
      return new URL(String(response.body.authorizationUrl)).searchParams.get('state')!;
    },
    async connectPlatform(platform, authorizationCode, scope = 'upload') {
      const grant = { code: authorizationCode, scope, state: await account.requestState(platform) };
      return account.sendRequest('PUT', `/v1/connections/${platform}/grant`, grant);
    },
    putUpload: (platform, rideId, content = gzipSync(rideId)) =>
      account.sendRequest('PUT', createUploadPath(platform, rideId), content),
  };
  return account;
}
