import {
  CSC_MEASUREMENT,
  CYCLING_POWER_MEASUREMENT,
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
} from '@cycling/formats/gatt/characteristics';
import type { SensorKind } from '../../storage/sensors/schema';

/** Trainers also offer power and heart rate, and some straps offer cadence, so the first match decides. */
const KINDS_BY_CHARACTERISTIC = [
  [INDOOR_BIKE_DATA, 'trainer'],
  [CYCLING_POWER_MEASUREMENT, 'power'],
  [HEART_RATE_MEASUREMENT, 'hr'],
  [CSC_MEASUREMENT, 'cadence'],
] as const;

export function getSensorKind(serviceUuids: readonly number[]): SensorKind | null {
  return (
    KINDS_BY_CHARACTERISTIC.find(([{ serviceUuid }]) => serviceUuids.includes(serviceUuid))?.[1] ??
    null
  );
}
