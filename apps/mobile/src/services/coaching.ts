export interface SpeechOutput {
  /** Resolves when the utterance ends or is stopped. Some engines never report either. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

/** Lowers and restores the volume of other apps. */
export interface AudioDucker {
  duckAudio(): Promise<void>;
  restoreAudio(): Promise<void>;
}

export type HapticPattern = 'notice' | 'warning';

export interface HapticOutput {
  playPattern(pattern: HapticPattern): Promise<void>;
}
