import type { Inspector } from './inspector';
import { inspectRide } from './inspectRide';
import { inspectStrength } from './inspectStrength';
import { inspectWeight } from './inspectWeight';
import { inspectWorkout } from './inspectWorkout';

/** In the order in which they are offered a file. */
export const INSPECTORS: readonly Inspector[] = [
  inspectRide,
  inspectWorkout,
  inspectStrength,
  inspectWeight,
];
