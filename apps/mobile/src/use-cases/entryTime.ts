import { UserFacingError } from '@cycling/core/errors';
import {
  createInstant,
  getWallClockTime,
  type Instant,
  resolveWallClockTime,
  type WallClockTime,
} from '@cycling/core/time/instant';
import { getCurrentInstant, type RiderContext } from './riderContext';

/**
 * The instant of a date and time from a form. If they are those of `editedInstant` or of now, that
 * instant keeps its seconds and UTC offset, so an edit abroad moves nothing and order is preserved.
 */
export function resolveEntryTime(
  context: RiderContext,
  time: WallClockTime,
  editedInstant?: Instant,
): Instant {
  const now = getCurrentInstant(context);
  for (const candidate of [editedInstant ?? now, now]) {
    const { localDate, minuteOfDay } = getWallClockTime(candidate);
    if (localDate === time.localDate && minuteOfDay === time.minuteOfDay) {
      return createInstant(Math.floor(candidate.atMs), candidate.utcOffsetMin);
    }
  }
  const instant = resolveWallClockTime(time, context.services.clock);
  if (instant.atMs > now.atMs) {
    throw new UserFacingError(
      `atMs must be at most ${now.atMs}, received ${instant.atMs}`,
      'That time is still to come. Choose now or an earlier time.',
    );
  }
  return instant;
}
