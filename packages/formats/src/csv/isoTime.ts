import { getWallClockMs, type Instant } from '@cycling/core/time/instant';
import { MS_PER_MINUTE } from '@cycling/core/time/localDate';

/** ISO 8601 to the second, with the UTC offset. */
export function formatIsoTime({ atMs, utcOffsetMin }: Omit<Instant, 'localDate'>): string {
  const wallClockText = new Date(getWallClockMs(atMs, utcOffsetMin)).toISOString().slice(0, 19);
  const offsetText = new Date(Math.abs(utcOffsetMin) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${wallClockText}${utcOffsetMin < 0 ? '-' : '+'}${offsetText}`;
}
