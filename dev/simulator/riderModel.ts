import { clamp } from '@cycling/core/limits';
import type { RideChannel } from '@cycling/core/rides/streams';
import { getCoursePoint } from './course';

const MASS_KG = 84;
const GRAVITY_MS2 = 9.81;
const ROLLING_RESISTANCE = 0.005;
/** Half the air density times the drag area. */
const DRAG_KG_PER_M = 0.2;
const RESTING_HR = 54;
const MAX_HR = 190;
const HR_TIME_CONSTANT_SEC = 35;
const HR_RECOVERY_TIME_CONSTANT_SEC = 150;

/** What the sensors measure in one second. Null: that sensor has no value. */
export type RideFrame = Record<Exclude<RideChannel, 'distanceM'>, number | null>;

export interface RiderControls {
  readonly effortW: number;
  /** Holds `effortW` exactly, instead of varying it with the road. */
  readonly isSteady: boolean;
  readonly isStopped: boolean;
  /** Null lets the model decide. */
  readonly hr: number | null;
  readonly cadenceRpm: number | null;
}

export interface RiderState {
  readonly courseAngleRad: number;
  readonly speedMs: number;
  /** Null starts at the steady heart rate of the effort. */
  readonly hr: number | null;
}

/** A smooth, repeatable value from −1 to 1. */
export function getNoise(position: number): number {
  return (
    (Math.sin(position * 0.071) + Math.sin(position * 0.37 + 1) + Math.sin(position * 1.9 + 2)) / 3
  );
}

export function calculateSpeedMs(
  previousSpeedMs: number,
  powerW: number,
  gradient: number,
): number {
  const resistanceN =
    MASS_KG * GRAVITY_MS2 * (ROLLING_RESISTANCE + gradient) + DRAG_KG_PER_M * previousSpeedMs ** 2;
  const energyJ = (MASS_KG * previousSpeedMs ** 2) / 2 + powerW - resistanceN * previousSpeedMs;
  return Math.sqrt((2 * Math.max(0, energyJ)) / MASS_KG);
}

/** Rides one second. With `ergTargetW`, the trainer sets the power. */
export function advanceRider(
  state: RiderState,
  controls: RiderControls,
  { atSec, ergTargetW }: { atSec: number; ergTargetW: number | null },
): { state: RiderState; frame: RideFrame } {
  const { effortW, isSteady, isStopped } = controls;
  const { gradient, metersPerRadian } = getCoursePoint(state.courseAngleRad);
  const variation = isSteady ? 0 : 5 * gradient + 0.15 * getNoise(atSec);
  const powerW = isStopped ? 0 : Math.round(ergTargetW ?? effortW * (1 + variation));
  const speedMs = isStopped ? 0 : calculateSpeedMs(state.speedMs, powerW, gradient);

  const steadyHr = isStopped ? RESTING_HR : clamp(88 + 0.34 * powerW, RESTING_HR, MAX_HR);
  const timeConstantSec = isStopped ? HR_RECOVERY_TIME_CONSTANT_SEC : HR_TIME_CONSTANT_SEC;
  const previousHr = state.hr ?? steadyHr;
  const hr = controls.hr ?? previousHr + (steadyHr - previousHr) / timeConstantSec;

  const courseAngleRad = state.courseAngleRad + speedMs / metersPerRadian;
  const { latitudeDeg, longitudeDeg, altitudeM } = getCoursePoint(courseAngleRad);
  const cadenceRpm = isStopped ? 0 : (controls.cadenceRpm ?? Math.round(90 - 20 * variation));
  return {
    state: { courseAngleRad, speedMs, hr },
    frame: {
      latitudeDeg,
      longitudeDeg,
      altitudeM,
      speedMs,
      hr: Math.round(hr),
      powerW,
      cadenceRpm,
    },
  };
}
