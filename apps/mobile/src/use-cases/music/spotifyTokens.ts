import type { Services } from '../../services/services';

const TOKENS_KEY = 'spotifyTokens';

export interface SpotifyTokens {
  readonly accessToken: string;
  readonly refreshToken: string;
  readonly expiresAtMs: number;
}

export async function readSpotifyTokens({ secrets }: Services): Promise<SpotifyTokens | null> {
  const json = await secrets.getItem(TOKENS_KEY);
  return json === null ? null : (JSON.parse(json) as SpotifyTokens);
}

export function writeSpotifyTokens({ secrets }: Services, tokens: SpotifyTokens): Promise<void> {
  return secrets.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteSpotifyTokens({ secrets }: Services): Promise<void> {
  return secrets.removeItem(TOKENS_KEY);
}
