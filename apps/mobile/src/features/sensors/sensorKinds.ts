import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Fan from 'lucide-react-native/icons/fan';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';
import type { SensorKind } from '../../storage/sensors/schema';
import type { IconSource } from '../../ui/Icon';

interface KindStyle {
  readonly label: string;
  readonly icon: IconSource;
}

const KIND_STYLES: Record<SensorKind, KindStyle> = {
  hr: { label: 'Heart rate', icon: HeartPulse },
  power: { label: 'Power meter', icon: Zap },
  cadence: { label: 'Speed or cadence', icon: RotateCw },
  trainer: { label: 'Smart trainer or bike', icon: Fan },
};

export function getKindStyle(kind: SensorKind | null): KindStyle {
  return kind ? KIND_STYLES[kind] : { label: 'Sensor', icon: Bluetooth };
}
