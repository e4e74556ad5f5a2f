import { createObservable, type Observable } from '@cycling/core/observable';
import type { SpotifyGateway } from '@cycling/mobile/src/services/spotify';

export type SpotifyCondition =
  'normal' | 'noDevice' | 'noPremium' | 'notAllowed' | 'rateLimited' | 'expired';

interface SpotifyState {
  readonly condition: SpotifyCondition;
  readonly isPlaying: boolean;
  readonly trackNumber: number;
  /** Only the tokens with this number are valid. */
  readonly tokenNumber: number;
}

export const INITIAL_SPOTIFY_STATE: SpotifyState = {
  condition: 'normal',
  isPlaying: true,
  trackNumber: 1,
  tokenNumber: 0,
};

export interface FakeSpotify extends SpotifyGateway {
  readonly state: Observable<SpotifyState>;
  readonly setCondition: (condition: SpotifyCondition) => void;
}

function createJsonResponse(status: number, body: object, headers?: HeadersInit): Response {
  return new Response(JSON.stringify(body), { status, headers });
}

function createErrorResponse(status: number, message: string, reason?: string): Response {
  return createJsonResponse(
    status,
    { error: { status, message, reason } },
    status === 429 ? { 'Retry-After': '30' } : {},
  );
}

/** Spotify's consent page, token endpoint and player endpoints. Consent is given at once. */
export function createFakeSpotify(
  hashText: SpotifyGateway['hashText'],
  state = createObservable(INITIAL_SPOTIFY_STATE),
): FakeSpotify {
  const updateState = (changes: Partial<SpotifyState>): void =>
    state.setValue({ ...state.getSnapshot(), ...changes });
  let codeChallenge = '';

  async function isValidGrant(form: URLSearchParams): Promise<boolean> {
    const { condition, tokenNumber } = state.getSnapshot();
    if (form.get('grant_type') === 'refresh_token') {
      return condition !== 'expired' && form.get('refresh_token') === `refresh-${tokenNumber}`;
    }
    const expectedDigest = `${codeChallenge.replaceAll('-', '+').replaceAll('_', '/')}=`;
    return (
      /^[\w-]{43}$/.test(codeChallenge) &&
      (await hashText(form.get('code_verifier') ?? '')) === expectedDigest
    );
  }

  async function issueTokens(form: URLSearchParams): Promise<Response> {
    if (!(await isValidGrant(form))) return createJsonResponse(400, { error: 'invalid_grant' });
    const tokenNumber = state.getSnapshot().tokenNumber + 1;
    updateState({ tokenNumber });
    return createJsonResponse(200, {
      token_type: 'Bearer',
      access_token: `access-${tokenNumber}`,
      refresh_token: `refresh-${tokenNumber}`,
      expires_in: 3600,
    });
  }

  function getPlayback(): Response {
    const { condition, isPlaying, trackNumber } = state.getSnapshot();
    if (condition === 'noDevice') return new Response(null, { status: 204 });
    const item = { name: `Demo track ${trackNumber}`, artists: [{ name: 'Simulator' }] };
    return createJsonResponse(200, {
      is_playing: isPlaying,
      currently_playing_type: 'track',
      item,
    });
  }

  function runCommand(route: string): Response {
    const { condition, isPlaying, trackNumber } = state.getSnapshot();
    const changesByRoute: Record<string, Partial<SpotifyState> | false> = {
      'PUT /v1/me/player/play': !isPlaying && { isPlaying: true },
      'PUT /v1/me/player/pause': isPlaying && { isPlaying: false },
      'POST /v1/me/player/next': { isPlaying: true, trackNumber: trackNumber + 1 },
    };
    const changes = changesByRoute[route];
    if (changes === undefined) return createErrorResponse(405, 'Method not allowed');
    if (condition === 'noDevice')
      return createErrorResponse(
        404,
        'Player command failed: No active device found',
        'NO_ACTIVE_DEVICE',
      );
    if (condition === 'noPremium')
      return createErrorResponse(
        403,
        'Player command failed: Premium required',
        'PREMIUM_REQUIRED',
      );
    if (!changes)
      return createErrorResponse(403, 'Player command failed: Restriction violated', 'UNKNOWN');
    updateState(changes);
    return new Response(null, { status: 204 });
  }

  return {
    clientId: 'stand-in',
    returnUrl: 'https://app.test/oauth.html',
    hashText,
    state,
    setCondition: (condition) => updateState({ condition }),
    async requestAuthorization(createUrl) {
      const query = new URL(await createUrl()).searchParams;
      codeChallenge = query.get('code_challenge') ?? '';
      if (state.getSnapshot().condition === 'expired') updateState({ condition: 'normal' });
      return new URLSearchParams({ code: 'code', state: query.get('state') ?? '' });
    },
    async sendRequest(url, { method, headers, body }) {
      if (url === 'https://accounts.spotify.com/api/token')
        return issueTokens(new URLSearchParams(String(body)));
      const { condition, tokenNumber } = state.getSnapshot();
      if (
        condition === 'expired' ||
        new Headers(headers).get('Authorization') !== `Bearer access-${tokenNumber}`
      ) {
        return createErrorResponse(401, 'The access token expired');
      }
      if (condition === 'notAllowed')
        return new Response('The user is not registered for this application.', { status: 403 });
      if (condition === 'rateLimited') return createErrorResponse(429, 'API rate limit exceeded');
      const route = `${method} ${new URL(url).pathname}`;
      return route === 'GET /v1/me/player' ? getPlayback() : runCommand(route);
    },
  };
}
