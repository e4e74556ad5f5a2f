import type { CheckIn } from '@cycling/core/medication/symptoms';
import type { LocalDate } from '@cycling/core/time/localDate';
import {
  deleteCheckInRow,
  listCheckIns,
  saveCheckIns,
} from '../../storage/medication/checkInRepository';
import type { RiderContext } from '../riderContext';

/** Replaces the check-in of the same date. */
export function saveCheckIn({ store }: RiderContext, checkIn: CheckIn): Promise<void> {
  return saveCheckIns(store, [checkIn]);
}

export function deleteCheckIn({ store }: RiderContext, localDate: LocalDate): Promise<void> {
  return deleteCheckInRow(store, localDate);
}

/** Newest first. */
export function loadCheckIns({ store }: RiderContext, limit: number): Promise<CheckIn[]> {
  return listCheckIns(store, { limit });
}
