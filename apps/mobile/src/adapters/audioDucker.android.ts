import type { AudioDucker } from '../services/coaching';
import { getNativeModule } from './nativeModules';

/** Speech needs no audio focus: without it, a cue mixes with music at full volume. */
export const audioDucker: AudioDucker | null = {
  async acquireAudio({ ducksOthers }) {
    if (ducksOthers) await getNativeModule('AudioFocus').requestFocus();
  },
  releaseAudio: async () => getNativeModule('AudioFocus').abandonFocus(),
};
