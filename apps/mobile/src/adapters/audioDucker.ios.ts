import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import type { AudioDucker } from '../services/coaching';

/** Speech uses the app's audio session, so this mode also lets it sound on a locked or muted phone. */
export const audioDucker: AudioDucker | null = {
  async acquireAudio({ ducksOthers }) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: ducksOthers ? 'duckOthers' : 'mixWithOthers',
    });
    await setIsAudioActiveAsync(true);
  },
  releaseAudio: () => setIsAudioActiveAsync(false),
};
