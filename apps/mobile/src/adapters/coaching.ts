import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { speak, stop } from 'expo-speech';
import type { HapticOutput, HapticPattern, SpeechOutput } from '../services/coaching';

const FEEDBACK_TYPES: Record<HapticPattern, NotificationFeedbackType> = {
  notice: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Error,
};

/** On the web, expo-speech uses the Web Speech API. */
export const speech: SpeechOutput = {
  speakText: (text) =>
    new Promise((resolve, reject) =>
      speak(text, {
        language: 'en',
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),
  stopSpeaking: stop,
};

/** On the web, expo-haptics uses the Vibration API. */
export const haptics: HapticOutput = {
  playPattern: (pattern) => notificationAsync(FEEDBACK_TYPES[pattern]),
};
