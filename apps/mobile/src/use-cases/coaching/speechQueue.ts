import type { Services } from '../../services/services';

/** Far above the time that slow speech takes. */
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 150;

export type CueKind = 'interval' | 'message' | 'distance' | 'hr';

interface SpeechQueue {
  /** A cue replaces one of the same kind that is still waiting, so speech never falls behind. */
  enqueueCue(kind: CueKind, text: string): void;
  clearCues(): void;
}

export function createSpeechQueue(
  { speech, audioDucker, clock }: Pick<Services, 'speech' | 'audioDucker' | 'clock'>,
  shouldDuckMusic: () => boolean,
): SpeechQueue {
  const pendingTexts = new Map<CueKind, string>();
  let isDraining = false;

  function speakWithTimeout(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const timeoutMs = BASE_TIMEOUT_MS + TIMEOUT_PER_CHARACTER_MS * text.length;
      const cancelTimeout = clock.startTimer(() => resolve(speech.stopSpeaking()), timeoutMs);
      void speech.speakText(text).then(resolve, reject).then(cancelTimeout);
    });
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (pendingTexts.size > 0) {
      await audioDucker?.acquireAudio({ ducksOthers: shouldDuckMusic() }).catch(console.warn);
      for (const [kind, text] of pendingTexts) {
        pendingTexts.delete(kind);
        await speakWithTimeout(text).catch(console.warn);
      }
      await audioDucker?.releaseAudio().catch(console.warn);
    }
    isDraining = false;
  }

  return {
    enqueueCue(kind, text) {
      pendingTexts.set(kind, text);
      if (!isDraining) void drainQueue();
    },
    clearCues: () => pendingTexts.clear(),
  };
}
