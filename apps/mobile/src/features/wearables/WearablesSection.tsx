import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { SYSTEM_SETTING_QUERY_OPTIONS } from '../../context/systemSettingQuery';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { useSetting } from '../../context/useSetting';
import type { WatchInstallation } from '../../services/watch';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import type { RiderContext } from '../../use-cases/riderContext';
import { setEarbudHrEnabled, USES_EARBUD_HR } from '../../use-cases/sensors/earbudHr';
import { USES_WATCH } from '../../use-cases/watch/watchContext';

async function loadWatchInstallation({ services }: RiderContext): Promise<WatchInstallation> {
  return services.watchLink?.getInstallation() ?? 'unpaired';
}

function WatchRow(): ReactNode {
  const [usesWatch = USES_WATCH.defaultValue, setUsesWatch] = useSetting(USES_WATCH);
  const { data: installation = 'unpaired' } = useRiderQuery(
    loadWatchInstallation,
    [],
    SYSTEM_SETTING_QUERY_OPTIONS,
  );
  if (installation === 'unpaired') return null;
  if (installation === 'notInstalled')
    return (
      <ListRow
        icon={Watch}
        title="Apple Watch"
        subtitle="To use it, install Cycling in your iPhone's Watch app"
      />
    );
  return (
    <SwitchRow
      icon={Watch}
      title="Apple Watch"
      subtitle={
        usesWatch
          ? 'Starts with your ride, in place of any other watch workout'
          : 'Turn on for its heart rate and power, or start the ride on the watch'
      }
      value={usesWatch}
      onChange={setUsesWatch}
    />
  );
}

function EarbudRow(): ReactNode {
  const [usesEarbuds = USES_EARBUD_HR.defaultValue] = useSetting(USES_EARBUD_HR);
  const change = useRiderMutation(setEarbudHrEnabled);
  return (
    <SwitchRow
      icon={Headphones}
      title="Heart rate from earbuds"
      subtitle="AirPods Pro 3 or Powerbeats Pro 2"
      value={usesEarbuds}
      onChange={change.run}
    />
  );
}

export function WearablesSection(): ReactNode {
  const { navigate } = useNavigation();
  const { watchLink, earbudHrSource } = useSession().services;
  return (
    <Section title="Wearables" gap="none">
      {watchLink && <WatchRow />}
      {earbudHrSource && <EarbudRow />}
      <ListRow
        icon={HeartPulse}
        title="Watches, bands and rings"
        subtitle="How to get heart rate from yours"
        onPress={() => navigate('Wearables')}
      />
    </Section>
  );
}
