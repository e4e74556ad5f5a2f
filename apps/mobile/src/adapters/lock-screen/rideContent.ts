import type { RideActivity } from '../../services/lockScreen';
import { formatDuration, formatNumber, type Quantity } from '../../ui/format/numbers';
import { createUnitFormatters } from '../../ui/format/units';

export const LIVE_RIDE_URL = 'cyclingtracker://live-ride';

const TITLES: Record<RideActivity['status'], string> = {
  recording: 'Recording your ride',
  autoPaused: 'Ride auto-paused',
  paused: 'Ride paused',
};

export interface RideContent {
  readonly title: string;
  readonly duration: string;
  /** The system counts up from this instant between updates. Absent during a pause. */
  readonly timerStartAtMs?: number;
  readonly distance: Quantity;
  readonly hr: Quantity;
  readonly power: Quantity;
}

export function createRideContent(ride: RideActivity): RideContent {
  return {
    title: TITLES[ride.status],
    duration: formatDuration(ride.movingSec),
    timerStartAtMs: ride.status === 'recording' ? ride.atMs - ride.movingSec * 1000 : undefined,
    distance: createUnitFormatters(ride.units).distance.getQuantity(ride.distanceM),
    hr: { value: formatNumber(ride.hr), unit: 'bpm' },
    power: { value: formatNumber(ride.powerW), unit: 'W' },
  };
}
