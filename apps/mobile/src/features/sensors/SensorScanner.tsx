import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import type { DiscoveredSensor, SensorSource } from '../../services/sensors';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { getSensorName, pairSensor, scanForSensors } from '../../use-cases/sensors/savedSensors';
import { getSensorKind } from '../../use-cases/sensors/sensorKind';
import { getKindStyle } from './sensorKinds';

const SCAN_DURATION_MS = 30_000;

function ScanControls({ source }: { readonly source: SensorSource }): ReactNode {
  const { muted } = useColors();
  const savedSensors = useObservable(useSession().sensors.savedSensors);
  const pairing = useRiderMutation(pairSensor);
  const [scan, setScan] = useState<AbortController | null>(null);
  const [sensorsById, setSensorsById] = useState<Record<string, DiscoveredSensor> | null>(null);
  const [error, setError] = useState<unknown>(null);
  const foundSensors = Object.values(sensorsById ?? {});

  useEffect(() => {
    if (!scan) return;
    const timeoutId = setTimeout(() => setScan(null), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      scan.abort();
    };
  }, [scan]);

  function startScan(): void {
    const controller = new AbortController();
    setError(null);
    if (!source.hasSystemChooser) {
      setScan(controller);
      setSensorsById({});
    }
    const listSensor = (sensor: DiscoveredSensor): void =>
      setSensorsById((previous) => ({ ...previous, [sensor.id]: sensor }));
    scanForSensors(
      source,
      source.hasSystemChooser ? pairing.run : listSensor,
      controller.signal,
    ).catch((failure: unknown) => {
      setScan(null);
      setSensorsById(null);
      setError(failure);
    });
  }

  return (
    <>
      {foundSensors
        .filter(({ id }) => !savedSensors.some((saved) => saved.id === id))
        .map((sensor) => {
          const name = getSensorName(sensor);
          const { label, icon } = getKindStyle(getSensorKind(sensor.serviceUuids));
          return (
            <ListRow
              key={sensor.id}
              icon={icon}
              title={name}
              subtitle={label}
              trailing={
                <Button
                  variant="secondary"
                  size="small"
                  label="Add"
                  accessibleLabel={`Add ${name}`}
                  onPress={() => pairing.run(sensor)}
                />
              }
            />
          );
        })}
      <Stack style={{ paddingTop: SPACE.md }}>
        <ErrorBanner error={error} />
        {!scan && sensorsById && foundSensors.length === 0 && (
          <Banner message="No sensor was found. Wear the strap or turn the cranks, and disconnect it from other devices." />
        )}
        {scan ? (
          <Row role="status">
            <ActivityIndicator aria-hidden color={muted} />
            <Text variant="caption" color="muted" style={{ flex: 1 }}>
              Searching. Wear or move a sensor to wake it.
            </Text>
            <Button
              variant="quiet"
              label="Stop"
              accessibleLabel="Stop searching"
              onPress={() => setScan(null)}
            />
          </Row>
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon={BluetoothSearching}
            label="Search for sensors"
            onPress={startScan}
          />
        )}
      </Stack>
    </>
  );
}

/** Follows a list of saved sensors, and continues it with those that a scan finds. */
export function SensorScanner(): ReactNode {
  const { sensorSource } = useSession().services;
  if (sensorSource) return <ScanControls source={sensorSource} />;
  return (
    <Stack style={{ paddingTop: SPACE.md }}>
      <Banner message="This browser can't connect to Bluetooth sensors. Use Chrome, Edge or the phone app, or ride without them." />
    </Stack>
  );
}
