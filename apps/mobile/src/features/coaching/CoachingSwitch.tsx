import Milestone from 'lucide-react-native/icons/milestone';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useSetting } from '../../context/useSetting';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { COACHING_SETTING } from '../../use-cases/coaching/coachingSetting';

const SWITCH_LABELS = {
  isVoiceEnabled: {
    icon: Volume,
    title: 'Voice coaching',
    subtitle: 'Spoken cues and alerts while you ride',
  },
  speaksIntervals: {
    icon: Timer,
    title: 'Interval cues',
    subtitle: 'The length and target of each step',
  },
  speaksDistance: {
    icon: Milestone,
    title: 'Distance cues',
    subtitle: 'Each kilometre or mile, with your time',
  },
  ducksMusic: { icon: Music, title: 'Lower the music', subtitle: 'Only while a cue is spoken' },
  hasHaptics: {
    icon: Vibrate,
    title: 'Vibrate',
    subtitle: 'At each new step and heart rate alert',
  },
};

export function CoachingSwitch({ name }: { readonly name: keyof typeof SWITCH_LABELS }): ReactNode {
  const [preferences, setPreferences] = useSetting(COACHING_SETTING);
  const { audioDucker } = useSession().services;
  if (!preferences) return null;
  if (name === 'ducksMusic' && !audioDucker)
    return <ListRow {...SWITCH_LABELS[name]} subtitle="Not available on this device" />;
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
