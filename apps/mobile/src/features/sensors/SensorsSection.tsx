import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, use, useEffect, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import { ScreenFocusContext } from '../../context/useRiderQuery';
import type { SensorKind } from '../../storage/sensors/schema';
import { IconButton } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Row, Stack } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { forgetSensor, setSensorEnabled } from '../../use-cases/sensors/savedSensors';
import type { SensorState } from '../../use-cases/sensors/sensorManager';
import { getKindStyle } from './sensorKinds';
import { SensorScanner } from './SensorScanner';
import { useSensorStatusText } from './useSensorStatusText';

function SensorSwitch({ sensor }: { readonly sensor: SensorState }): ReactNode {
  const change = useRiderMutation(setSensorEnabled);
  return (
    <SwitchRow
      icon={getKindStyle(sensor.kind).icon}
      title={sensor.name}
      subtitle={useSensorStatusText(sensor)}
      value={sensor.isEnabled === 1}
      onChange={(isEnabled) => change.run(sensor.id, isEnabled)}
    />
  );
}

function ForgetButton({ sensor: { id, name } }: { readonly sensor: SensorState }): ReactNode {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="muted"
        label={`Forget ${name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Forget ${name}?`}
          message="The app stops connecting to it. Your rides keep what it recorded."
          confirmLabel="Forget"
          onConfirm={() => forgetSensor(session, id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface SensorsSectionProps {
  readonly title: string;
  /** The kinds that stay connected while the screen is shown; all by default. */
  readonly kinds?: readonly SensorKind[];
  readonly canForget?: boolean;
}

export function SensorsSection({ title, kinds, canForget }: SensorsSectionProps): ReactNode {
  const { sensors } = useSession();
  const savedSensors = useObservable(sensors.savedSensors);
  const isFocused = use(ScreenFocusContext);
  useEffect(
    () => (isFocused ? sensors.acquireSensors(kinds) : undefined),
    [sensors, kinds, isFocused],
  );
  return (
    <Section title={title} gap="none">
      {savedSensors.length === 0 && (
        <Text color="muted">
          A heart rate strap, power meter or smart trainer adds zones and training load to your
          rides.
        </Text>
      )}
      {savedSensors.map((sensor) => (
        <Row key={sensor.id} gap="sm">
          <Stack fill>
            <SensorSwitch sensor={sensor} />
          </Stack>
          {canForget && <ForgetButton sensor={sensor} />}
        </Row>
      ))}
      <SensorScanner />
    </Section>
  );
}
