import { createObservable, type Observable } from '@cycling/core/observable';
import { createTaskQueue } from '@cycling/core/taskQueue';
import type { Services } from '../../services/services';
import { authorizeSpotify } from './spotifyAuth';
import { createSpotifyClient, type MusicCommand, type Playback } from './spotifyClient';
import { SpotifyError } from './spotifyRequest';
import { deleteSpotifyTokens, readSpotifyTokens, writeSpotifyTokens } from './spotifyTokens';

/** Spotify reports the old state for a moment after it has accepted a command. */
const COMMAND_LATENCY_MS = 800;

interface MusicState {
  readonly isConnected: boolean;
  readonly playback: Playback | null;
  readonly error: SpotifyError | null;
}

export interface MusicPlayer extends Observable<MusicState> {
  readonly connectAccount: () => Promise<void>;
  readonly disconnectAccount: () => Promise<void>;
  /** Never rejects: a failure becomes the state's `error`. */
  readonly refreshPlayback: () => Promise<void>;
  /** Never rejects: a failure becomes the state's `error`. */
  readonly sendCommand: (command: MusicCommand) => Promise<void>;
  stop(): Promise<void>;
}

const DISCONNECTED_STATE: MusicState = { isConnected: false, playback: null, error: null };

/** Null in a build without Spotify. It makes no request until it is asked to. */
export function createMusicPlayer(services: Services): MusicPlayer | null {
  const gateway = services.spotify;
  if (!gateway) return null;
  const client = createSpotifyClient(services, gateway);
  const { getSnapshot, setValue, subscribe } = createObservable(DISCONNECTED_STATE);
  const updateState = (changes: Partial<MusicState>): void =>
    setValue({ ...getSnapshot(), ...changes });
  const enqueueTask = createTaskQueue();
  let cancelRefresh: (() => void) | undefined;

  async function deleteConnection(): Promise<void> {
    await deleteSpotifyTokens(services);
    setValue(DISCONNECTED_STATE);
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (!(error instanceof SpotifyError)) throw error;
    if (error.problem === 'expired') await deleteConnection();
    updateState({ error });
  }

  function enqueueRequest(sendRequest: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (getSnapshot().isConnected) await sendRequest().catch(handleFailure);
    }).catch(console.error);
  }

  const refreshPlayback = (): Promise<void> =>
    enqueueRequest(async () => {
      const playback = await client.getPlayback();
      // Reading works without Premium, so it does not show that the controls work again.
      const { error } = getSnapshot();
      updateState({ playback, error: error?.problem === 'noPremium' ? error : null });
    });

  enqueueTask(async () =>
    updateState({ isConnected: (await readSpotifyTokens(services)) !== null }),
  ).catch(console.error);

  return {
    getSnapshot,
    subscribe,
    refreshPlayback,
    async connectAccount() {
      const tokens = await authorizeSpotify(services, gateway);
      if (!tokens) return;
      await enqueueTask(() => writeSpotifyTokens(services, tokens));
      setValue({ ...DISCONNECTED_STATE, isConnected: true });
    },
    disconnectAccount: () => enqueueTask(deleteConnection),
    sendCommand: (command) =>
      enqueueRequest(async () => {
        await client.sendCommand(command);
        const { playback } = getSnapshot();
        updateState({
          error: null,
          playback: playback && { ...playback, isPlaying: command !== 'pause' },
        });
        cancelRefresh?.();
        cancelRefresh = services.clock.startTimer(refreshPlayback, COMMAND_LATENCY_MS);
      }),
    stop: () =>
      enqueueTask(async () => {
        cancelRefresh?.();
        setValue(DISCONNECTED_STATE);
      }),
  };
}
