import { UserFacingError } from '@cycling/core/errors';
import type { SpotifyGateway } from '../../services/spotify';

const REQUEST_TIMEOUT_MS = 8000;

/** Short enough for two lines on Live Ride. */
const PROBLEM_MESSAGES = {
  expired: 'Connect Spotify again in Settings.',
  noDevice: 'Play something in Spotify first.',
  noPremium: 'The controls need Spotify Premium.',
  notAllowed: 'Spotify does not allow this account in this app.',
  rateLimited: 'Spotify is busy. The controls will be back.',
  unreachable: "Can't reach Spotify.",
};

export class SpotifyError extends UserFacingError {
  readonly problem: keyof typeof PROBLEM_MESSAGES;

  constructor(problem: SpotifyError['problem'], options?: ErrorOptions) {
    super(`The Spotify request failed with problem ${problem}`, PROBLEM_MESSAGES[problem], options);
    this.problem = problem;
  }
}

export interface SpotifyResponse {
  readonly status: number;
  readonly headers: Headers;
  /** Null unless the body is JSON. */
  readonly body: unknown;
}

export async function sendSpotifyRequest(
  gateway: SpotifyGateway,
  url: string,
  init: RequestInit,
): Promise<SpotifyResponse> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await gateway.sendRequest(url, { ...init, signal: abortController.signal });
    const { status, headers } = response;
    return { status, headers, body: await response.json().catch(() => null) };
  } catch (cause) {
    throw new SpotifyError('unreachable', { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}
