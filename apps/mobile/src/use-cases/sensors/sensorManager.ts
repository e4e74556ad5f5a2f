import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '@cycling/core/observable';
import {
  createReadingTable,
  type SensorMetric,
  type SensorReading,
} from '@cycling/core/recording/readings';
import type { GattConnection } from '../../services/sensors';
import { readSetting } from '../../storage/account/settingRepository';
import { type SavedSensor, SENSOR_KINDS, type SensorKind } from '../../storage/sensors/schema';
import {
  listSensors,
  updateSensor,
  WHEEL_CIRCUMFERENCE_SETTING,
} from '../../storage/sensors/sensorRepository';
import { startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';
import { getSensorKind } from './sensorKind';
import { type LinkState, openSensorLink, type SensorLink } from './sensorLink';

/** Keeps connections open from one screen to the next, and for a last command to a trainer. */
const RELEASE_DELAY_MS = 5000;

export interface SensorState extends SavedSensor, Pick<LinkState, 'batteryPercent'> {
  readonly status: LinkState['status'] | 'off';
}

export interface SensorManager {
  readonly savedSensors: Observable<readonly SensorState[]>;
  /** The connected FTMS trainer. Each reconnection gives a new object. */
  readonly trainer: Observable<GattConnection | null>;
  /** Keeps the enabled sensors of `kinds` connected until the returned function is called. */
  acquireSensors(kinds?: readonly SensorKind[]): Unsubscribe;
  onReadings(listener: (readings: readonly SensorReading[]) => void): Unsubscribe;
  /** For a source other than Bluetooth, such as a watch. Readings may be late, repeated or reordered. */
  addReadings(readings: readonly SensorReading[]): void;
  /** From `sourceId`, or else from the preferred source. Null once the reading has expired. */
  getCurrentValue(metric: SensorMetric, sourceId?: string): number | null;
  /** Resolves when changes to the saved sensors have taken effect. */
  reloadSensors(): Promise<void>;
  stop(): Promise<void>;
}

export function startSensorManager(context: RiderContext): SensorManager {
  const { store } = context;
  const { clock, sensorSource } = context.services;
  const savedSensors = createObservable<readonly SensorState[]>([]);
  const trainer = createObservable<GattConnection | null>(null);
  const readingEmitter = createEmitter<readonly SensorReading[]>();
  const readingTable = createReadingTable();
  const leases = new Set<{ readonly kinds: readonly SensorKind[] }>();
  const links = new Map<string, SensorLink>();
  const sensorIndexes = new Map<string, number>();
  let sensors: readonly SavedSensor[] = [];
  let wheelCircumferenceM = WHEEL_CIRCUMFERENCE_SETTING.defaultValue;

  function addReadings(readings: readonly SensorReading[]): void {
    for (const reading of readings) readingTable.addReading(reading, clock.getNowMs());
    readingEmitter.emit(readings);
  }

  function publishStates(): void {
    savedSensors.setValue(
      sensors.map((sensor) => {
        const linkState = links.get(sensor.id)?.getState();
        return {
          ...sensor,
          status: linkState?.status ?? 'off',
          batteryPercent: linkState?.batteryPercent ?? null,
        };
      }),
    );
    const connections = [...links.values()].flatMap((link) => link.getState().connection ?? []);
    trainer.setValue(
      connections.find(({ serviceUuids }) => getSensorKind(serviceUuids) === 'trainer') ?? null,
    );
  }

  function openLink(sensorId: string): void {
    if (!sensorSource || links.has(sensorId)) return;
    const sensorIndex = sensorIndexes.get(sensorId) ?? sensorIndexes.size;
    sensorIndexes.set(sensorId, sensorIndex);
    const link = openSensorLink(sensorSource, clock, {
      sensorId,
      sensorIndex,
      wheelCircumferenceM,
      onReading: (reading) => addReadings([reading]),
      onStateChange: publishStates,
      onConnect({ serviceUuids }) {
        const changes = {
          kind: getSensorKind(serviceUuids),
          lastSeenAtMs: Math.round(clock.getNowMs()),
        };
        updateSensor(store, sensorId, changes).catch(console.warn);
      },
    });
    links.set(sensorId, link);
  }

  function closeLinks(keptSensorIds: readonly string[]): void {
    for (const [sensorId, link] of links) {
      if (keptSensorIds.includes(sensorId)) continue;
      links.delete(sensorId);
      link.close();
    }
  }

  function reconcileLinks(): void {
    const requiredSensorIds = sensors
      .filter(
        ({ kind, isEnabled }) =>
          isEnabled && [...leases].some(({ kinds }) => kind === null || kinds.includes(kind)),
      )
      .map(({ id }) => id);
    closeLinks(requiredSensorIds);
    requiredSensorIds.forEach(openLink);
    publishStates();
  }

  const reloadJob = startBackgroundJob(context, { tables: ['sensor', 'setting'] }, async () => {
    sensors = await listSensors(store);
    const storedCircumferenceM = await readSetting(store, WHEEL_CIRCUMFERENCE_SETTING);
    if (storedCircumferenceM !== wheelCircumferenceM) closeLinks([]);
    wheelCircumferenceM = storedCircumferenceM;
    reconcileLinks();
  });

  return {
    savedSensors,
    trainer,
    acquireSensors(kinds = SENSOR_KINDS) {
      const lease = { kinds };
      leases.add(lease);
      reconcileLinks();
      return () =>
        void clock.startTimer(() => leases.delete(lease) && reconcileLinks(), RELEASE_DELAY_MS);
    },
    onReadings: readingEmitter.subscribe,
    addReadings,
    getCurrentValue: (metric, sourceId) =>
      readingTable.findReading(metric, clock.getNowMs(), sourceId)?.[metric] ?? null,
    reloadSensors: reloadJob.run,
    async stop() {
      await reloadJob.stop();
      sensors = [];
      reconcileLinks();
    },
  };
}
