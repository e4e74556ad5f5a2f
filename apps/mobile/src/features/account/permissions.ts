import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { PermissionSource } from '../../services/permission';
import type { Services } from '../../services/services';
import type { IconSource } from '../../ui/Icon';
import { connectHealthStore } from '../../use-cases/health/healthConnection';
import { requestReminderPermission } from '../../use-cases/medication/reminderSettings';
import type { RiderSession } from '../../use-cases/riderSession';

export interface Permission {
  readonly name: string;
  readonly purpose: string;
  readonly icon: IconSource;
  readonly getSource: (services: Services) => PermissionSource | null;
  /** Replaces `requestPermission` where a grant must also start something. */
  readonly request?: (session: RiderSession) => Promise<unknown>;
}

export const PERMISSIONS: readonly Permission[] = [
  {
    name: 'Location',
    purpose: 'The route, speed and distance of outdoor rides.',
    icon: MapPin,
    getSource: (services) => services.locationSource,
  },
  {
    name: 'Bluetooth',
    purpose: 'Heart rate straps, power meters and trainers.',
    icon: Bluetooth,
    getSource: (services) => services.sensorSource,
  },
  {
    name: 'Health data',
    purpose: 'Sleep, vitals, weight and workouts from your watch, ring or other apps.',
    icon: HeartPulse,
    getSource: (services) => services.healthSource,
    request: connectHealthStore,
  },
  {
    name: 'Notifications',
    purpose: 'A ride in progress, dose reminders, and the end of a rest between gym sets.',
    icon: Bell,
    getSource: (services) => services.reminderScheduler,
    request: requestReminderPermission,
  },
];
