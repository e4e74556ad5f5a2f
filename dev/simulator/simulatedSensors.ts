import {
  CSC_MEASUREMENT,
  CYCLING_POWER_MEASUREMENT,
  type GattCharacteristic,
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
  TICKS_PER_SEC,
} from '@cycling/formats/gatt/characteristics';
import { encodePacket } from '@cycling/formats/gatt/fields';
import { encodeHeartRateMeasurement } from '@cycling/formats/gatt/heartRate';
import {
  CSC_LAYOUT,
  CYCLING_POWER_LAYOUT,
  INDOOR_BIKE_LAYOUT,
} from '@cycling/formats/gatt/layouts';
import type { DiscoveredSensor } from '@cycling/mobile/src/services/sensors';
import { WHEEL_CIRCUMFERENCE_SETTING } from '@cycling/mobile/src/storage/sensors/sensorRepository';
import type { RiderSession } from '@cycling/mobile/src/use-cases/riderSession';
import { pairSensor } from '@cycling/mobile/src/use-cases/sensors/savedSensors';
import { getNoise, type RideFrame } from './riderModel';

/** Called once a second. Null: the sensor has nothing to send. */
type PacketEncoder = (frame: RideFrame) => Uint8Array | null;

/** Returns a function that turns a crank or wheel for one second, and gives its last whole revolution. */
function createRevolutionCounter(): (ratePerSec: number) => { count: number; eventTicks: number } {
  let elapsedSec = 0;
  let revolutions = 0;
  let eventSec = 0;
  return (ratePerSec) => {
    const previousCount = Math.floor(revolutions);
    elapsedSec++;
    revolutions += ratePerSec;
    const count = Math.floor(revolutions);
    if (count > previousCount) eventSec = elapsedSec - (revolutions - count) / ratePerSec;
    return { count, eventTicks: eventSec * TICKS_PER_SEC };
  };
}

function createStrapEncoder(): PacketEncoder {
  let beatCount = 0;
  let unreportedSec = 0;
  return ({ hr }) => {
    const rrIntervalTicks: number[] = [];
    if (hr) unreportedSec++;
    while (hr && unreportedSec >= 60 / hr) {
      // Beat-to-beat variation is tens of milliseconds at rest, and fades as the rate rises.
      const intervalSec = 60 / hr + 0.08 * Math.min(1, 60 / hr) ** 3 * getNoise(beatCount++);
      rrIntervalTicks.push(intervalSec * TICKS_PER_SEC);
      unreportedSec -= intervalSec;
    }
    return encodeHeartRateMeasurement({
      heartRateBpm: hr ?? 0,
      contactDetected: Boolean(hr),
      rrIntervalTicks,
    });
  };
}

function createPowerMeterEncoder(): PacketEncoder {
  const turnCrank = createRevolutionCounter();
  return ({ powerW, cadenceRpm }) => {
    const { count, eventTicks } = turnCrank((cadenceRpm ?? 0) / 60);
    return powerW === null
      ? null
      : encodePacket(CYCLING_POWER_LAYOUT, {
          powerW,
          crankRevolutions: count,
          crankEventTicks: eventTicks,
        });
  };
}

function createSpeedSensorEncoder(): PacketEncoder {
  const turnWheel = createRevolutionCounter();
  return ({ speedMs }) => {
    const { count, eventTicks } = turnWheel(
      (speedMs ?? 0) / WHEEL_CIRCUMFERENCE_SETTING.defaultValue,
    );
    return encodePacket(CSC_LAYOUT, { wheelRevolutions: count, wheelEventTicks: eventTicks });
  };
}

function createTrainerEncoder(): PacketEncoder {
  return ({ speedMs, cadenceRpm, powerW }) =>
    encodePacket(INDOOR_BIKE_LAYOUT, {
      speedKmh: (speedMs ?? 0) * 3.6,
      cadenceRpm: cadenceRpm ?? undefined,
      powerW: powerW ?? undefined,
    });
}

interface SimulatedSensor {
  readonly name: string;
  readonly characteristic: GattCharacteristic;
  readonly batteryPercent?: number;
  readonly createEncoder: () => PacketEncoder;
}

export const SIMULATED_SENSOR_IDS = ['strap', 'powerMeter', 'speedSensor', 'trainer'] as const;
export type SimulatedSensorId = (typeof SIMULATED_SENSOR_IDS)[number];

export const SIMULATED_SENSORS: Record<SimulatedSensorId, SimulatedSensor> = {
  strap: {
    name: 'Simulated strap',
    characteristic: HEART_RATE_MEASUREMENT,
    batteryPercent: 85,
    createEncoder: createStrapEncoder,
  },
  powerMeter: {
    name: 'Simulated pedals',
    characteristic: CYCLING_POWER_MEASUREMENT,
    batteryPercent: 60,
    createEncoder: createPowerMeterEncoder,
  },
  speedSensor: {
    name: 'Simulated speed sensor',
    characteristic: CSC_MEASUREMENT,
    batteryPercent: 12,
    createEncoder: createSpeedSensorEncoder,
  },
  trainer: {
    name: 'Simulated trainer',
    characteristic: INDOOR_BIKE_DATA,
    createEncoder: createTrainerEncoder,
  },
};

export function getAdvertisement(id: SimulatedSensorId): DiscoveredSensor {
  const { name, characteristic } = SIMULATED_SENSORS[id];
  return { id, name, serviceUuids: [characteristic.serviceUuid] };
}

export async function pairSimulatedSensors(
  session: RiderSession,
  sensorIds: readonly SimulatedSensorId[],
): Promise<void> {
  for (const sensorId of sensorIds) await pairSensor(session, getAdvertisement(sensorId));
}
