import type { AudioDucker } from '../services/coaching';

/** A web page cannot lower other apps, and expo-audio takes Android's audio focus only for a player. */
export const audioDucker: AudioDucker | null = null;
