import { UserFacingError } from '@cycling/core/errors';
import type { Unsubscribe } from '@cycling/core/observable';
import { type SensorReading, SOURCE_PRIORITIES } from '@cycling/core/recording/readings';
import { decodeBatteryPercent } from '@cycling/formats/gatt/battery';
import {
  BATTERY_LEVEL,
  type GattCharacteristic,
  INDOOR_BIKE_DATA,
  MEASUREMENT_CHARACTERISTICS,
} from '@cycling/formats/gatt/characteristics';
import { createMeasurementReader } from '@cycling/formats/gatt/measurementReader';
import type { Clock } from '../../services/clock';
import type { GattConnection, SensorSource } from '../../services/sensors';

const RETRY_INTERVAL_MS = 10_000;
/** Lets the Bluetooth stack close the previous connection. */
const MIN_RETRY_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 20_000;
/** A sensor can fall silent without a disconnect event. */
const SILENCE_TIMEOUT_MS = 8000;
/** Power with wheel data comes from a hub or a trainer without FTMS, so cranks and pedals precede it. */
const WHEEL_POWER_PRIORITY = 500;

export interface LinkState {
  /** `searching` until the first connection, `lost` from a failure until the next packet. */
  readonly status: 'searching' | 'connected' | 'lost';
  readonly connection: GattConnection | null;
  readonly batteryPercent: number | null;
}

export interface SensorLink {
  getState(): LinkState;
  close(): void;
}

interface LinkOptions {
  readonly sensorId: string;
  /** Orders the sensors of one class. */
  readonly sensorIndex: number;
  readonly wheelCircumferenceM: number;
  readonly onReading: (reading: SensorReading) => void;
  readonly onConnect: (connection: GattConnection) => void;
  readonly onStateChange: () => void;
}

function createPacketHandler(
  { serviceUuids }: GattConnection,
  characteristic: GattCharacteristic,
  { sensorId, sensorIndex, wheelCircumferenceM, onReading }: LinkOptions,
): (bytes: Uint8Array, atMs: number) => void {
  const readMeasurement = createMeasurementReader(characteristic, wheelCircumferenceM);
  const basePriority =
    SOURCE_PRIORITIES[serviceUuids.includes(INDOOR_BIKE_DATA.serviceUuid) ? 'trainer' : 'sensor'] +
    sensorIndex * MEASUREMENT_CHARACTERISTICS.length +
    MEASUREMENT_CHARACTERISTICS.indexOf(characteristic);
  let priority = basePriority;
  return (bytes, atMs) => {
    try {
      const values = readMeasurement(bytes, atMs);
      if (values.powerW !== undefined && values.odometerM !== undefined)
        priority = basePriority + WHEEL_POWER_PRIORITY;
      onReading({ ...values, sourceId: sensorId, priority, atMs });
    } catch (error) {
      // A malformed packet is a gap of one reading.
      if (!(error instanceof UserFacingError)) throw error;
    }
  };
}

/** Keeps one sensor connected, with at most one attempt pending, until the link is closed. */
export function openSensorLink(
  source: SensorSource,
  clock: Clock,
  options: LinkOptions,
): SensorLink {
  let state: LinkState = { status: 'searching', connection: null, batteryPercent: null };
  let attempt: AbortController;
  let cancelTimer: Unsubscribe | undefined;

  function updateState(changes: Partial<LinkState>): void {
    state = { ...state, ...changes };
    options.onStateChange();
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function startAttempt(): void {
    const { signal } = (attempt = new AbortController());
    const startedAtMs = clock.getNowMs();
    let lastPacketAtMs = startedAtMs;

    function failAttempt(): void {
      if (signal.aborted) return;
      attempt.abort();
      restartTimer(
        startAttempt,
        Math.max(MIN_RETRY_DELAY_MS, startedAtMs + RETRY_INTERVAL_MS - clock.getNowMs()),
      );
      updateState({
        status: state.status === 'searching' ? 'searching' : 'lost',
        connection: null,
      });
    }

    function checkSilence(): void {
      const remainingMs = lastPacketAtMs + SILENCE_TIMEOUT_MS - clock.getNowMs();
      if (remainingMs > 0) restartTimer(checkSilence, remainingMs);
      else failAttempt();
    }

    async function attemptConnection(): Promise<void> {
      const connection = await source.connectSensor(options.sensorId, {
        signal,
        onDisconnect: failAttempt,
      });
      for (const characteristic of MEASUREMENT_CHARACTERISTICS) {
        if (signal.aborted || !connection.serviceUuids.includes(characteristic.serviceUuid))
          continue;
        const handlePacket = createPacketHandler(connection, characteristic, options);
        const subscription = connection.subscribe(characteristic, (bytes) => {
          if (signal.aborted) return;
          lastPacketAtMs = clock.getNowMs();
          if (state.status !== 'connected') updateState({ status: 'connected' });
          handlePacket(bytes, lastPacketAtMs);
        });
        // The other services may still work. If none does, the silence timeout retries.
        await subscription.catch(console.warn);
      }
      if (signal.aborted) return;
      lastPacketAtMs = clock.getNowMs();
      checkSilence();
      updateState({ connection, status: state.status === 'lost' ? 'lost' : 'connected' });
      options.onConnect(connection);
      if (!connection.serviceUuids.includes(BATTERY_LEVEL.serviceUuid)) return;
      const batteryPercent = await connection
        .read(BATTERY_LEVEL)
        .then(decodeBatteryPercent)
        .catch(() => null);
      if (!signal.aborted) updateState({ batteryPercent });
    }

    restartTimer(failAttempt, CONNECTION_TIMEOUT_MS);
    attemptConnection().catch(failAttempt);
  }

  startAttempt();
  return {
    getState: () => state,
    close() {
      cancelTimer?.();
      attempt.abort();
    },
  };
}
