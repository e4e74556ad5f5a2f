import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
  type WritableObservable,
} from '@cycling/core/observable';
import { RIDE_CHANNELS, type RideStreams } from '@cycling/core/rides/streams';
import type { Clock } from '@cycling/mobile/src/services/clock';
import { startTicker } from '@cycling/mobile/src/use-cases/recording/rideInputs';
import type { FakeLocationSource } from '@cycling/test/fakes/locationSource';
import type { FakePeripheral, FakeSensorSource } from '@cycling/test/fakes/sensorSource';
import {
  attachTrainerControlPoint,
  type FakeTrainerControlPoint,
} from '@cycling/test/fakes/trainerControlPoint';
import type { StartWatchSensors } from '@cycling/test/fakes/watch';
import { advanceRider, type RideFrame, type RiderControls, type RiderState } from './riderModel';
import {
  getAdvertisement,
  SIMULATED_SENSOR_IDS,
  SIMULATED_SENSORS,
  type SimulatedSensorId,
} from './simulatedSensors';

interface RideControls extends RiderControls {
  readonly offSensorIds: readonly SimulatedSensorId[];
  readonly gpsAccuracyM: number;
}

const INITIAL_CONTROLS: RideControls = {
  effortW: 170,
  isSteady: false,
  isStopped: false,
  hr: null,
  cadenceRpm: null,
  offSensorIds: [],
  gpsAccuracyM: 5,
};

export interface RideSimulator {
  readonly controls: Observable<RideControls>;
  readonly peripherals: Record<SimulatedSensorId, FakePeripheral>;
  readonly trainerControlPoint: FakeTrainerControlPoint;
  readonly isReplaying: Observable<boolean>;
  /** What a watch or earbuds measure on the rider. */
  readonly startWearable: StartWatchSensors;
  updateControls(changes: Partial<RideControls>): void;
  /** Plays one sample a second in place of the generated ride, then stops the rider. Null cancels. */
  replayRide(streams: RideStreams | null): void;
}

interface SimulatedServices {
  readonly clock: Clock;
  readonly sensorSource: FakeSensorSource;
  readonly locationSource: FakeLocationSource;
}

function* readFrames({ offsetsSec, channels }: RideStreams): Generator<RideFrame, undefined> {
  for (let index = 0; index < offsetsSec.length; index++) {
    const entries = RIDE_CHANNELS.map((channel) => {
      const value = channels[channel]?.[index] ?? NaN;
      return [channel, Number.isNaN(value) ? null : value];
    });
    yield Object.fromEntries(entries) as RideFrame;
  }
}

/** A rider whose sensors send GATT bytes and whose phone gets location fixes, once a second. */
export function createRideSimulator(
  { clock, sensorSource, locationSource }: SimulatedServices,
  createState: <T>(name: string, initialValue: T) => WritableObservable<T> = (_, value) =>
    createObservable(value),
): RideSimulator {
  const controls = createState('rideControls', INITIAL_CONTROLS);
  const riderState = createState<RiderState>('rider', { courseAngleRad: 0, speedMs: 7, hr: null });
  const isReplaying = createObservable(false);
  const frames = createEmitter<RideFrame>();
  const wearableCount = createObservable(0);
  const sensors = SIMULATED_SENSOR_IDS.map((id) => {
    const { characteristic, batteryPercent, createEncoder } = SIMULATED_SENSORS[id];
    const peripheral = sensorSource.addPeripheral({ ...getAdvertisement(id), batteryPercent });
    return { id, peripheral, characteristic, encodeFrame: createEncoder() };
  });
  let ergTargetW: number | null = null;
  let replayedFrames: Generator<RideFrame, undefined> | null = null;
  let stopTicker: Unsubscribe | null = null;

  function updateControls(changes: Partial<RideControls>): void {
    controls.setValue({ ...INITIAL_CONTROLS, ...controls.getSnapshot(), ...changes });
    for (const { id, peripheral } of sensors)
      peripheral.setPowered(!controls.getSnapshot().offSensorIds.includes(id));
  }

  function replayRide(streams: RideStreams | null): void {
    replayedFrames = streams && readFrames(streams);
    isReplaying.setValue(streams !== null);
  }

  function takeNextFrame(): RideFrame {
    const replayedFrame = replayedFrames?.next().value;
    if (replayedFrame) return replayedFrame;
    if (replayedFrames) {
      replayRide(null);
      updateControls({ isStopped: true });
    }
    const { state, frame } = advanceRider(riderState.getSnapshot(), controls.getSnapshot(), {
      atSec: clock.getNowMs() / 1000,
      ergTargetW,
    });
    riderState.setValue(state);
    return frame;
  }

  function emitFrame(): void {
    const frame = takeNextFrame();
    frames.emit(frame);
    for (const { peripheral, characteristic, encodeFrame } of sensors) {
      const bytes = peripheral.isConnected.getSnapshot() && encodeFrame(frame);
      if (bytes) peripheral.notify(characteristic, bytes);
    }
    const { latitudeDeg, longitudeDeg, altitudeM, speedMs } = frame;
    if (latitudeDeg === null || longitudeDeg === null) return;
    const accuracyM = controls.getSnapshot().gpsAccuracyM;
    locationSource.emitFixes([
      { atMs: clock.getNowMs(), latitudeDeg, longitudeDeg, altitudeM, speedMs, accuracyM },
    ]);
  }

  // The ticker runs only while the app listens, so that moving the clock by days stays cheap.
  const listenerFlags = [
    locationSource.isUpdating,
    wearableCount,
    ...sensors.map(({ peripheral }) => peripheral.isConnected),
  ];
  function updateTicker(): void {
    if (listenerFlags.some((flag) => flag.getSnapshot())) {
      stopTicker ??= startTicker(clock, emitFrame);
      return;
    }
    stopTicker?.();
    stopTicker = null;
    riderState.setValue({ ...riderState.getSnapshot(), hr: null });
  }
  for (const flag of listenerFlags) flag.subscribe(updateTicker);
  updateControls({});

  return {
    controls,
    peripherals: Object.fromEntries(
      sensors.map(({ id, peripheral }) => [id, peripheral]),
    ) as RideSimulator['peripherals'],
    isReplaying,
    startWearable(onSample) {
      let distanceM = 0;
      const unsubscribe = frames.subscribe(({ hr, powerW, cadenceRpm, speedMs }) => {
        distanceM += speedMs ?? 0;
        const atMs = Math.round(clock.getNowMs() / 1000) * 1000;
        onSample({ atMs, hr, powerW, cadenceRpm, distanceM });
      });
      wearableCount.setValue(wearableCount.getSnapshot() + 1);
      return () => {
        unsubscribe();
        wearableCount.setValue(wearableCount.getSnapshot() - 1);
      };
    },
    updateControls,
    trainerControlPoint: attachTrainerControlPoint(
      sensors.find(({ id }) => id === 'trainer')!.peripheral,
      (powerW) => void (ergTargetW = powerW),
    ),
    replayRide,
  };
}
