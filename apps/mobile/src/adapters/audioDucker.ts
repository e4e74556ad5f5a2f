import type { AudioDucker } from '../services/coaching';

/** A web page cannot lower other apps. */
export const audioDucker: AudioDucker | null = null;
