import { UserFacingError } from '@cycling/core/errors';

const DEFAULT_TIMEOUT_MS = 20_000;

const USER_MESSAGES: Record<number, string> = {
  401: 'Your sign-in has expired. Sign out and sign in again; your records stay on this device.',
  429: 'Too many attempts. Wait a while, then try again.',
};

export class ApiError extends UserFacingError {
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The `code` field of the server's error body. */
  readonly code: string | null;

  constructor(message: string, status: number | null, code: string | null, options?: ErrorOptions) {
    const userMessage =
      status === null
        ? "Can't reach the server. Check your connection and try again."
        : (USER_MESSAGES[status] ?? 'The server could not do that. Please try again.');
    super(message, userMessage, options);
    this.status = status;
    this.code = code;
  }
}

interface RequestOptions {
  /** Sent as JSON, or as application/octet-stream where it is a `Uint8Array`. */
  readonly body?: object;
  readonly signal?: AbortSignal;
  readonly timeoutMs?: number;
}

export interface ApiClient {
  /** Resolves to the JSON body, or undefined for status 204. Rejects with an `ApiError`. */
  sendRequest(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    options?: RequestOptions,
  ): Promise<unknown>;
}

export function createApiClient(
  baseUrl: string,
  getToken: () => Promise<string | null>,
): ApiClient {
  return {
    async sendRequest(method, path, { body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const token = await getToken();
      const isBinary = body instanceof Uint8Array;
      const abortController = new AbortController();
      const abortRequest = (): void => abortController.abort();
      const timeoutId = setTimeout(abortRequest, timeoutMs);
      signal?.addEventListener('abort', abortRequest);
      if (signal?.aborted) abortRequest();
      try {
        const response = await fetch(baseUrl + path, {
          method,
          headers: {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(body && {
              'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
            }),
          },
          body: isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
          signal: abortController.signal,
        });
        if (response.ok) return response.status === 204 ? undefined : await response.json();
        const errorBody: { code?: string } | null = await response.json().catch(() => null);
        throw new ApiError(
          `${method} ${path} returned ${response.status}`,
          response.status,
          errorBody?.code ?? null,
        );
      } catch (cause) {
        throw cause instanceof ApiError
          ? cause
          : new ApiError(`${method} ${path} received no response`, null, null, { cause });
      } finally {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
