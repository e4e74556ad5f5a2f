import {
  addAltitude,
  type AscentState,
  INITIAL_ASCENT_STATE,
  skipAltitudeChange,
} from '../rides/ascent';
import { isPlausibleStep } from '../rides/geo';
import { addFix, type GpsState, type LocationFix } from './gpsFilter';
import { isFresh, READING_LIFETIME_MS } from './readings';
import type { RecordedSample } from './sample';

const AUTO_PAUSE_SPEED_MS = 1;
const AUTO_PAUSE_DELAY_SEC = 5;
const AUTO_RESUME_SPEED_MS = 1.5;

/** What was measured during one second. */
export interface MotionInput {
  readonly atMs: number;
  /** True for the first second after the start or a manual pause. */
  readonly startsSegment: boolean;
  readonly fixes: readonly LocationFix[];
  readonly sensorSpeedMs: number | null;
  readonly odometerM: number | null;
  readonly sample: Pick<RecordedSample, 'powerW' | 'cadenceRpm'>;
}

/** The state at the end of a second. */
export interface MotionState {
  /** False for a second inside an auto-pause, which gets no sample. */
  readonly isRecorded: boolean;
  readonly isAutoPaused: boolean;
  readonly slowSec: number;
  readonly gps: GpsState | null;
  /** The last fix, until it expires. */
  readonly position: LocationFix | null;
  readonly speedMs: number | null;
  /** Null until the ride has had a source of distance. */
  readonly distanceM: number | null;
  readonly odometerM: number | null;
  /** Counted by a wheel sensor since the last fix, so the next fix must not count it again. */
  readonly sensorDistanceSinceFixM: number;
  readonly ascent: AscentState;
  readonly lastAltitudeM: number | null;
  readonly hasPauseSinceAltitude: boolean;
}

export const INITIAL_MOTION_STATE: MotionState = {
  isRecorded: false,
  isAutoPaused: false,
  slowSec: 0,
  gps: null,
  position: null,
  speedMs: null,
  distanceM: null,
  odometerM: null,
  sensorDistanceSinceFixM: 0,
  ascent: INITIAL_ASCENT_STATE,
  lastAltitudeM: null,
  hasPauseSinceAltitude: true,
};

type AscentFields = Pick<MotionState, 'ascent' | 'lastAltitudeM' | 'hasPauseSinceAltitude'>;

export function advanceAscent(
  state: AscentFields,
  altitudeM: number | null,
  followsPause: boolean,
): AscentFields {
  const { ascent, lastAltitudeM } = state;
  const hasPauseSinceAltitude = state.hasPauseSinceAltitude || followsPause;
  if (altitudeM === null) return { ascent, lastAltitudeM, hasPauseSinceAltitude };
  const skippedM = hasPauseSinceAltitude ? altitudeM - (lastAltitudeM ?? altitudeM) : 0;
  return {
    ascent: addAltitude(skipAltitudeChange(ascent, skippedM), altitudeM),
    lastAltitudeM: altitudeM,
    hasPauseSinceAltitude: false,
  };
}

function getSensorStepM(state: MotionState, odometerM: number | null, speedMs: number): number {
  const stepM = (odometerM ?? NaN) - (state.odometerM ?? NaN);
  return isPlausibleStep(stepM, READING_LIFETIME_MS / 1000) ? stepM : speedMs;
}

function getGpsStepM(state: MotionState, gps: GpsState | null, speedMs: number): number {
  // The first second of a track or after an auto-pause has no previous position to measure from.
  if (!gps || !state.gps || state.isAutoPaused) return speedMs;
  return Math.max(0, gps.odometerM - state.gps.odometerM - state.sensorDistanceSinceFixM);
}

/** Without a speed, as in a tunnel after a red light, pedalling shows that the ride goes on. */
function endsAutoPause(speedMs: number | null, { sample }: MotionInput): boolean {
  return speedMs === null
    ? Boolean(sample.powerW || sample.cadenceRpm)
    : speedMs > AUTO_RESUME_SPEED_MS;
}

export function advanceMotion(
  previousState: MotionState,
  input: MotionInput,
  hasAutoPause: boolean,
): MotionState {
  const { distanceM, ascent, lastAltitudeM } = previousState;
  const state = input.startsSegment
    ? { ...INITIAL_MOTION_STATE, distanceM, ascent, lastAltitudeM }
    : previousState;
  const gps = input.fixes.reduce<GpsState | null>(addFix, state.gps);
  const position = gps && isFresh(gps.fix.atMs, input.atMs + 1000) ? gps.fix : null;

  // A wheel sensor at 0 yields to the fixes: a slipped magnet must not pause the ride.
  const usesSensor = Boolean(input.sensorSpeedMs);
  const speedMs = usesSensor ? input.sensorSpeedMs : (position?.speedMs ?? input.sensorSpeedMs);
  const isRecorded = !state.isAutoPaused || endsAutoPause(speedMs, input);
  const slowSec = speedMs !== null && speedMs < AUTO_PAUSE_SPEED_MS ? state.slowSec + 1 : 0;

  let stepM: number | null = null;
  if (isRecorded && speedMs !== null) {
    stepM = usesSensor
      ? getSensorStepM(state, input.odometerM, speedMs)
      : getGpsStepM(state, gps, speedMs);
  }
  const hasNewFix = gps?.fix !== state.gps?.fix;
  return {
    isRecorded,
    isAutoPaused: !isRecorded || (hasAutoPause && slowSec >= AUTO_PAUSE_DELAY_SEC),
    slowSec,
    gps,
    position,
    speedMs,
    distanceM: stepM === null ? distanceM : (distanceM ?? 0) + stepM,
    odometerM: input.odometerM,
    sensorDistanceSinceFixM: hasNewFix ? 0 : state.sensorDistanceSinceFixM + (stepM ?? 0),
    ...advanceAscent(state, isRecorded ? (position?.altitudeM ?? null) : null, !isRecorded),
  };
}
