import {
  calculateHaversineM,
  isPlausibleStep,
  isValidPosition,
  MAX_PLAUSIBLE_SPEED_MS,
} from '../rides/geo';

const MAX_ACCURACY_M = 30;
/** After this many consecutive implausible fixes, the earlier position was the wrong one. */
const MAX_OUTLIER_COUNT = 3;
/** Below this speed, a change of position is jitter. */
const MIN_MOVING_SPEED_MS = 0.5;
/** Satellite altitude jitters by metres, which would add up to ascent on a flat road. */
const ALTITUDE_TIME_CONSTANT_SEC = 6;

export interface LocationFix {
  readonly atMs: number;
  readonly latitudeDeg: number;
  readonly longitudeDeg: number;
  readonly altitudeM: number | null;
  /** Negative on iOS when the position is invalid. */
  readonly accuracyM: number | null;
  /** When unknown it is null in a browser, −1 on iOS and 0 on Android. */
  readonly speedMs: number | null;
}

export interface GpsState {
  /** The last accepted fix, with smoothed altitude and a speed that is null or valid. */
  readonly fix: LocationFix;
  /** Where distance was last counted. */
  readonly anchor: LocationFix;
  readonly odometerM: number;
  readonly isSpeedDerived: boolean;
  readonly outlierCount: number;
}

export function isAccurateFix({ accuracyM, latitudeDeg, longitudeDeg }: LocationFix): boolean {
  return (
    isValidPosition(latitudeDeg, longitudeDeg) &&
    (accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M))
  );
}

function measureStepM(from: LocationFix, to: LocationFix): number {
  return calculateHaversineM(from.latitudeDeg, from.longitudeDeg, to.latitudeDeg, to.longitudeDeg);
}

function getReportedSpeedMs({ speedMs }: LocationFix): number | null {
  return speedMs !== null && speedMs >= 0 && speedMs <= MAX_PLAUSIBLE_SPEED_MS ? speedMs : null;
}

function smoothAltitudeM(
  previousM: number | null,
  altitudeM: number | null,
  elapsedSec: number,
): number | null {
  if (previousM === null || altitudeM === null) return altitudeM;
  return altitudeM + (previousM - altitudeM) * Math.exp(-elapsedSec / ALTITUDE_TIME_CONSTANT_SEC);
}

function startTrack(fix: LocationFix, odometerM: number): GpsState {
  return {
    fix: { ...fix, speedMs: getReportedSpeedMs(fix) },
    anchor: fix,
    odometerM,
    isSpeedDerived: false,
    outlierCount: 0,
  };
}

/** Adds an accurate fix to a track, or starts one where `state` is null. */
export function addFix(state: GpsState | null, fix: LocationFix): GpsState {
  if (!state) return startTrack(fix, 0);
  const elapsedSec = (fix.atMs - state.fix.atMs) / 1000;
  if (elapsedSec <= 0) return state;
  const stepM = measureStepM(state.fix, fix);
  if (!isPlausibleStep(stepM, elapsedSec)) {
    const outlierCount = state.outlierCount + 1;
    return outlierCount < MAX_OUTLIER_COUNT
      ? { ...state, outlierCount }
      : startTrack(fix, state.odometerM);
  }

  const displacementM = measureStepM(state.anchor, fix);
  const derivedSpeedMs = stepM / elapsedSec;
  const reportedSpeedMs = getReportedSpeedMs(fix);
  const isZeroContradicted =
    reportedSpeedMs === 0 &&
    derivedSpeedMs >= MIN_MOVING_SPEED_MS &&
    (state.isSpeedDerived || displacementM > MAX_ACCURACY_M);
  const isSpeedDerived = reportedSpeedMs === null || isZeroContradicted;
  const speedMs = isSpeedDerived ? derivedSpeedMs : reportedSpeedMs;
  const isMoving = speedMs >= MIN_MOVING_SPEED_MS;
  return {
    fix: {
      ...fix,
      speedMs,
      altitudeM: smoothAltitudeM(state.fix.altitudeM, fix.altitudeM, elapsedSec),
    },
    anchor: isMoving ? fix : state.anchor,
    odometerM: state.odometerM + (isMoving ? displacementM : 0),
    isSpeedDerived,
    outlierCount: 0,
  };
}
