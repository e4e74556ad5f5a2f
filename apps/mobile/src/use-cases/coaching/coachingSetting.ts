import type { Setting } from '../../storage/account/settingRepository';

interface CoachingPreferences {
  readonly isVoiceEnabled: boolean;
  readonly speaksIntervals: boolean;
  readonly speaksDistance: boolean;
  readonly ducksMusic: boolean;
  readonly hasHaptics: boolean;
  /** The heart rate zone to stay in or below. Null turns the alert off. */
  readonly hrAlertZoneIndex: number | null;
}

export const COACHING_SETTING: Setting<CoachingPreferences> = {
  key: 'coaching',
  defaultValue: {
    isVoiceEnabled: true,
    speaksIntervals: true,
    speaksDistance: true,
    ducksMusic: true,
    hasHaptics: true,
    hrAlertZoneIndex: null,
  },
};
