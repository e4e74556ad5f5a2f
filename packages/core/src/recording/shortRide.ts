import type { RideType } from '../rides/streams';
import type { RideProgress } from './timeline';

const MIN_MOVING_SEC = 60;
const MIN_OUTDOOR_DISTANCE_M = 100;

/** Whether finishing asks to keep or discard the ride. */
export function isShortRide(
  type: RideType,
  { movingSec, distanceM }: Pick<RideProgress, 'movingSec' | 'distanceM'>,
): boolean {
  return (
    movingSec < MIN_MOVING_SEC ||
    (type === 'outdoor' && distanceM !== null && distanceM < MIN_OUTDOOR_DISTANCE_M)
  );
}
