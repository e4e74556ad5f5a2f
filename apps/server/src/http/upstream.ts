import type { z } from 'zod';

const UPSTREAM_TIMEOUT_MS = 20_000;

/** A transient failure of an external service. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';
}

/** Errors name only the host, because paths and query strings can hold tokens. */
export async function fetchUpstream(url: string, init: RequestInit): Promise<Response> {
  try {
    return await fetch(url, { ...init, signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS) });
  } catch (cause) {
    throw new UpstreamError(`${new URL(url).host} is unreachable`, { cause });
  }
}

/** Undefined unless the body is JSON that matches `schema`. */
export async function parseBody<T>(
  response: Response,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return schema.safeParse(await response.json().catch(() => undefined)).data;
}

export function createResponseError(response: Response): UpstreamError {
  const { host } = new URL(response.url);
  return new UpstreamError(`${host} sent an unexpected response with status ${response.status}`);
}

export async function parseSuccessBody<T>(response: Response, schema: z.ZodType<T>): Promise<T> {
  const body = await parseBody(response, schema);
  if (!response.ok || body === undefined) throw createResponseError(response);
  return body;
}

export function encodeBasicAuthorization(username: string, password: string): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}
