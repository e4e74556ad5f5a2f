import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useSetting } from '../../context/useSetting';
import { SwitchRow } from '../../ui/ListRow';
import { ERG_SETTING } from '../../use-cases/workouts/workoutRunner';

export function ErgSwitch(): ReactNode {
  const [isEnabled = ERG_SETTING.defaultValue, setIsEnabled] = useSetting(ERG_SETTING);
  return (
    <SwitchRow
      icon={Zap}
      title="ERG mode"
      subtitle="A smart trainer holds the target power"
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
