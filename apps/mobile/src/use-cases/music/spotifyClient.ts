import { z } from 'zod';
import type { Services } from '../../services/services';
import type { SpotifyGateway } from '../../services/spotify';
import { refreshSpotifyTokens } from './spotifyAuth';
import { sendSpotifyRequest, SpotifyError, type SpotifyResponse } from './spotifyRequest';
import { readSpotifyTokens, type SpotifyTokens, writeSpotifyTokens } from './spotifyTokens';

const PLAYER_URL = 'https://api.spotify.com/v1/me/player';
const DEFAULT_RETRY_AFTER_SEC = 60;
const COMMAND_METHODS = { play: 'PUT', pause: 'PUT', next: 'POST' };

export type MusicCommand = keyof typeof COMMAND_METHODS;

export interface Playback {
  readonly isPlaying: boolean;
  /** Null during an advertisement. */
  readonly title: string | null;
  readonly artist: string | null;
}

interface SpotifyClient {
  /** Null while no device is active. */
  getPlayback(): Promise<Playback | null>;
  sendCommand(command: MusicCommand): Promise<void>;
}

const namedSchema = z.object({ name: z.string() });
const playbackSchema = z.object({
  is_playing: z.boolean(),
  item: namedSchema
    .extend({ artists: z.array(namedSchema).optional(), show: namedSchema.optional() })
    .nullish(),
});
const errorSchema = z.object({ error: z.object({ reason: z.string() }) });

function assertSuccess({ status, body }: SpotifyResponse): void {
  if (status < 300) return;
  if (status === 404) throw new SpotifyError('noDevice');
  if (status === 429) throw new SpotifyError('rateLimited');
  if (status !== 403) throw new SpotifyError('unreachable');
  const reason = errorSchema.safeParse(body).data?.error.reason;
  if (reason === 'PREMIUM_REQUIRED') throw new SpotifyError('noPremium');
  // Any other reason is a command without effect, such as pausing a paused player.
  if (!reason) throw new SpotifyError('notAllowed');
}

/** Methods reject with a `SpotifyError`. Callers run them one at a time, because refresh tokens rotate. */
export function createSpotifyClient(services: Services, gateway: SpotifyGateway): SpotifyClient {
  const { clock } = services;
  let resumeAtMs = 0;

  async function sendAuthorizedRequest(method: string, url: string): Promise<SpotifyResponse> {
    const sendWithTokens = ({ accessToken }: SpotifyTokens): Promise<SpotifyResponse> =>
      sendSpotifyRequest(gateway, url, {
        method,
        headers: { Authorization: `Bearer ${accessToken}` },
      });
    const tokens = await readSpotifyTokens(services);
    if (!tokens) throw new SpotifyError('expired');
    const response = tokens.expiresAtMs > clock.getNowMs() ? await sendWithTokens(tokens) : null;
    if (response && response.status !== 401) return response;
    const refreshedTokens = await refreshSpotifyTokens(services, gateway, tokens);
    await writeSpotifyTokens(services, refreshedTokens);
    return sendWithTokens(refreshedTokens);
  }

  async function callPlayer(method: string, path: string): Promise<unknown> {
    if (clock.getNowMs() < resumeAtMs) throw new SpotifyError('rateLimited');
    const response = await sendAuthorizedRequest(method, PLAYER_URL + path);
    if (response.status === 429) {
      const retryAfterSec = Number(response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SEC;
      resumeAtMs = clock.getNowMs() + retryAfterSec * 1000;
    }
    assertSuccess(response);
    return response.body;
  }

  return {
    async getPlayback() {
      const { data } = playbackSchema.safeParse(
        await callPlayer('GET', '?additional_types=episode'),
      );
      if (!data) return null;
      const { is_playing: isPlaying, item } = data;
      const artist = item?.show?.name ?? item?.artists?.map(({ name }) => name).join(', ');
      return { isPlaying, title: item?.name ?? null, artist: artist ?? null };
    },
    async sendCommand(command) {
      await callPlayer(COMMAND_METHODS[command], `/${command}`);
    },
  };
}
