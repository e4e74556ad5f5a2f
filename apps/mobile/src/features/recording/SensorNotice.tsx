import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { Banner } from '../../ui/Banner';

export function SensorNotice(): ReactNode {
  const navigation = useNavigation();
  const { sensors, services } = useSession();
  const savedSensors = useObservable(sensors.savedSensors);
  const lostNames = savedSensors
    .flatMap(({ status, name }) => (status === 'lost' ? name : []))
    .join(' and ');
  if (lostNames) {
    return (
      <Banner
        tone="warning"
        icon={BluetoothOff}
        message={`No signal from ${lostNames}. Reconnecting…`}
      />
    );
  }
  // After a page load, most browsers connect a sensor only once the rider has chosen it again.
  const statuses = savedSensors.map(({ status }) => status);
  const isWaiting = statuses.includes('searching') && !statuses.includes('connected');
  if (!isWaiting || !services.sensorSource?.hasSystemChooser) return null;
  return (
    <Banner
      tone="warning"
      icon={BluetoothOff}
      message="Your sensors are not connected."
      action={{ label: 'Connect', onPress: () => navigation.navigate('Sensors') }}
    />
  );
}
