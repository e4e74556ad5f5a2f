import type { ReactNode } from 'react';
import { useSetting } from '../../context/useSetting';
import { SwitchRow } from '../../ui/ListRow';
import { COACHING_SETTING } from '../../use-cases/coaching/coachingSetting';

const SWITCH_LABELS = {
  isVoiceEnabled: { title: 'Voice coaching', subtitle: 'Spoken cues and alerts while you ride' },
  speaksIntervals: { title: 'Interval cues', subtitle: 'The length and target of each step' },
  speaksDistance: { title: 'Distance cues', subtitle: 'Each kilometre or mile, with your time' },
  ducksMusic: { title: 'Lower the music', subtitle: 'Only while a cue is spoken' },
  hasHaptics: { title: 'Vibrate', subtitle: 'At each new step and heart rate alert' },
};

export function CoachingSwitch({ name }: { readonly name: keyof typeof SWITCH_LABELS }): ReactNode {
  const [preferences, setPreferences] = useSetting(COACHING_SETTING);
  if (!preferences) return null;
  const dependsOnVoice = name !== 'isVoiceEnabled' && name !== 'hasHaptics';
  return (
    <SwitchRow
      {...SWITCH_LABELS[name]}
      value={preferences[name]}
      isDisabled={dependsOnVoice && !preferences.isVoiceEnabled}
      onChange={(value) => setPreferences({ ...preferences, [name]: value })}
    />
  );
}
