import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const BLUETOOTH_DEVICES = {
  'Chest straps and armbands': 'Polar H10, OH1, Verity Sense and most others.',
  'Garmin watches':
    'Turn on Broadcast Heart Rate. Older models that send only ANT+ cannot connect.',
  WHOOP: 'Turn on heart rate broadcast in the WHOOP app.',
  'Fitbit Charge 6, recent Pixel Watches':
    'Share heart rate with equipment, and accept the request on your wrist.',
  'Powerbeats Pro 2': 'Put them in the pairing mode for gym equipment.',
};

const HEALTH_STORE_DEVICES = {
  'Oura, Ultrahuman and other rings':
    'Sleep and resting heart rate for your recovery, and HRV where their app shares it.',
  'Other watches and bands':
    'Record the ride on the watch. It joins the ride that you recorded here, and counts once.',
};

function DeviceList({ devices }: { readonly devices: Record<string, string> }): ReactNode {
  return (
    <Stack gap="none">
      {Object.entries(devices).map(([title, subtitle]) => (
        <ListRow key={title} title={title} subtitle={subtitle} />
      ))}
    </Stack>
  );
}

export function WearableGuide(): ReactNode {
  const { navigate } = useNavigation();
  const { watchLink, earbudHrSource, healthSource } = useSession().services;
  const appleDevices = {
    'Apple Watch': watchLink
      ? 'Install Cycling in the Watch app. Start there, or turn on Apple Watch before you ride. A power meter paired with the watch is recorded too.'
      : 'Needs this app on an iPhone.',
    'AirPods Pro 3': earbudHrSource
      ? 'Turn on Heart rate from earbuds before you ride. Powerbeats Pro 2 work this way too.'
      : 'Need this app on an iPhone with iOS 26 or later.',
  };
  return (
    <>
      <Section title="Live, by Bluetooth">
        <Text color="muted">
          These can broadcast heart rate, and are then added like any sensor.
        </Text>
        <DeviceList devices={BLUETOOTH_DEVICES} />
        <Button
          variant="secondary"
          label="Add a sensor"
          onPress={() => navigate('Sensors', undefined, { pop: true })}
        />
      </Section>
      <Section title="Live, on iPhone">
        <DeviceList devices={appleDevices} />
      </Section>
      <Section title="Later, as health data">
        <Text color="muted">
          {healthSource
            ? `If a search does not find your device, let its own app write to ${healthSource.name}.`
            : 'On a phone, other devices arrive through Apple Health or Health Connect. Here, import their ride files.'}
        </Text>
        <DeviceList devices={HEALTH_STORE_DEVICES} />
        {healthSource && (
          <Button
            variant="secondary"
            label="Set up health data"
            onPress={() => navigate('HealthData')}
          />
        )}
      </Section>
    </>
  );
}
