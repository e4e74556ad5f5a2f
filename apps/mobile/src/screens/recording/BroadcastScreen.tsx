import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import {
  BroadcastButton,
  BroadcastPanel,
  BroadcastUnavailable,
} from '../../features/broadcast/BroadcastPanel';
import { SensorsSection } from '../../features/sensors/SensorsSection';
import { WearablesSection } from '../../features/wearables/WearablesSection';
import { Screen } from '../../ui/Screen';

const SENSOR_KINDS = ['hr'] as const;

export function BroadcastScreen(): ReactNode {
  const isAvailable = useSession().services.hrPeripheral !== null;
  return (
    <Screen title="Broadcast HR" footer={isAvailable ? <BroadcastButton /> : undefined}>
      {isAvailable ? <BroadcastPanel /> : <BroadcastUnavailable />}
      {isAvailable && <SensorsSection title="Sensors" kinds={SENSOR_KINDS} />}
      {isAvailable && <WearablesSection />}
    </Screen>
  );
}
