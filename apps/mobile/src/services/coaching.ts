export interface SpeechOutput {
  /** Resolves when the utterance ends or is stopped. Some engines never report either. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

/** Holds the audio session while cues are spoken. Releasing it restores the volume of other apps. */
export interface AudioDucker {
  acquireAudio(options: { readonly ducksOthers: boolean }): Promise<void>;
  releaseAudio(): Promise<void>;
}

export type HapticPattern = 'notice' | 'warning';

export interface HapticOutput {
  playPattern(pattern: HapticPattern): Promise<void>;
}
