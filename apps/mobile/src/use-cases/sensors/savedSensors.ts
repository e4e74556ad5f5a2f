import { UserFacingError } from '@cycling/core/errors';
import type { DiscoveredSensor, SensorSource } from '../../services/sensors';
import { deleteSensor, saveSensor, updateSensor } from '../../storage/sensors/sensorRepository';
import { runTransaction } from '../../storage/store';
import type { RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';
import { getSensorKind } from './sensorKind';

export function getSensorName({ name }: DiscoveredSensor): string {
  return name || 'Unnamed sensor';
}

export async function scanForSensors(
  source: SensorSource,
  onSensor: (sensor: DiscoveredSensor) => void,
  signal: AbortSignal,
): Promise<void> {
  if ((await source.requestPermission()) !== 'granted') {
    throw new UserFacingError(
      'The Bluetooth permission is not granted',
      "The app is not allowed to use Bluetooth. Allow it in your device's settings, then search again.",
    );
  }
  if (!signal.aborted) await source.startScan(onSensor, signal);
}

export async function pairSensor(
  { store, services, sensors }: RiderSession,
  sensor: DiscoveredSensor,
): Promise<void> {
  const name = getSensorName(sensor);
  // A browser may give the same sensor a new id on each visit.
  const replacedSensor = sensors.savedSensors
    .getSnapshot()
    .find(
      (saved) =>
        services.sensorSource?.hasSystemChooser &&
        saved.name === name &&
        saved.status !== 'connected',
    );
  await runTransaction(store, async (transaction) => {
    if (replacedSensor) await deleteSensor(transaction, replacedSensor.id);
    await saveSensor(transaction, {
      id: sensor.id,
      name,
      kind: getSensorKind(sensor.serviceUuids) ?? replacedSensor?.kind ?? null,
      isEnabled: 1,
      lastSeenAtMs: Math.round(services.clock.getNowMs()),
    });
  });
  await sensors.reloadSensors();
}

export function setSensorEnabled(
  { store }: RiderContext,
  sensorId: string,
  isEnabled: boolean,
): Promise<void> {
  return updateSensor(store, sensorId, { isEnabled: isEnabled ? 1 : 0 });
}

export function forgetSensor({ store }: RiderContext, sensorId: string): Promise<void> {
  return deleteSensor(store, sensorId);
}
