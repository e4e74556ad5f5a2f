import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plug from 'lucide-react-native/icons/plug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useRecorderState } from '../context/useRecorderState';
import { useRider } from '../context/useRider';
import { useRiderMutation } from '../context/useRiderMutation';
import { AccountSection } from '../features/account/AccountSection';
import { PersonalRow } from '../features/account/PersonalRow';
import { UnitChoices } from '../features/account/UnitChoices';
import { RecordsSection } from '../features/backup/RecordsSection';
import { BroadcastRow } from '../features/broadcast/BroadcastRow';
import { MedicationSwitch } from '../features/medication/MedicationSwitch';
import { CurrentWeightRow } from '../features/weight/AddWeight';
import { LegalLinks } from '../ui/LegalLinks';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { changeProfile } from '../use-cases/account/profile';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const profileChange = useRiderMutation(changeProfile);
  const isRiding = useRecorderState(({ status }) => status !== 'idle');
  return (
    <Screen title="Settings">
      <Section title="Profile" gap="none">
        <PersonalRow />
        <CurrentWeightRow />
        <ListRow
          icon={Gauge}
          title="Thresholds and zones"
          subtitle="FTP, heart rates and zone method"
          onPress={() => navigate('Zones')}
        />
        <ListRow icon={Star} title="Subscription" onPress={() => navigate('Subscription')} />
        <MedicationSwitch />
      </Section>
      <Section title="Units">
        <UnitChoices units={useRider()} onChange={profileChange.run} />
      </Section>
      <Section title="Devices and services" gap="none">
        <ListRow
          icon={Bluetooth}
          title="Sensors"
          subtitle="Straps, power meters, trainers and wheel size"
          onPress={() => navigate('Sensors')}
        />
        <BroadcastRow />
        <ListRow
          icon={Plug}
          title="Connected platforms"
          subtitle="Uploads, route privacy, music and nutrition"
          onPress={() => navigate('Platforms')}
        />
        <ListRow icon={HeartPulse} title="Health data" onPress={() => navigate('HealthData')} />
        <ListRow icon={Volume} title="Voice and alerts" onPress={() => navigate('Coaching')} />
        <ListRow icon={ShieldCheck} title="Permissions" onPress={() => navigate('Permissions')} />
      </Section>
      <RecordsSection />
      <AccountSection
        blockedReason={
          isRiding ? 'Finish your ride before you sign out or delete your data.' : undefined
        }
      />
      <LegalLinks />
    </Screen>
  );
}
