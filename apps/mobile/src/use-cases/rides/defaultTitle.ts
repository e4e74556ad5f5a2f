import type { RideType } from '@cycling/core/rides/streams';
import { getWallClockTime, type Instant } from '@cycling/core/time/instant';

const RIDE_NOUNS: Record<RideType, string> = {
  outdoor: 'ride',
  indoor: 'trainer ride',
  spin: 'spin class',
};

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export function createDefaultTitle(type: RideType, start: Instant): string {
  return `${getDayPeriod(getWallClockTime(start).minuteOfDay / 60)} ${RIDE_NOUNS[type]}`;
}
