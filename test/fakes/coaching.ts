import type {
  AudioDucker,
  HapticOutput,
  HapticPattern,
  SpeechOutput,
} from '@cycling/mobile/src/services/coaching';

export interface CoachingFakes {
  readonly speech: SpeechOutput & { readonly spokenTexts: string[] };
  readonly haptics: HapticOutput & { readonly playedPatterns: HapticPattern[] };
}

interface FakeAudioDucker extends AudioDucker {
  isDucked: boolean;
}

/** Records every cue, and passes it on to `outputs` where a developer should hear and feel it. */
export function createCoachingFakes(outputs?: {
  readonly speech: SpeechOutput;
  readonly haptics: HapticOutput;
}): CoachingFakes {
  const spokenTexts: string[] = [];
  const playedPatterns: HapticPattern[] = [];
  return {
    speech: {
      spokenTexts,
      async speakText(text) {
        spokenTexts.push(text);
        // Not awaited: real speech takes real time, which a fast simulated clock would outrun.
        outputs?.speech.speakText(text).catch(console.warn);
      },
      stopSpeaking: async () => outputs?.speech.stopSpeaking(),
    },
    haptics: {
      playedPatterns,
      async playPattern(pattern) {
        playedPatterns.push(pattern);
        await outputs?.haptics.playPattern(pattern);
      },
    },
  };
}

export function createFakeAudioDucker(): FakeAudioDucker {
  const ducker: FakeAudioDucker = {
    isDucked: false,
    acquireAudio: async ({ ducksOthers }) => void (ducker.isDucked = ducksOthers),
    releaseAudio: async () => void (ducker.isDucked = false),
  };
  return ducker;
}
