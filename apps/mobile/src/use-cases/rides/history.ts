import type { RideType } from '@cycling/core/rides/streams';
import { compareNewestFirst, PAGE_SIZE, type PageCursor } from '../../storage/paging';
import { findLatestRide, listRidePage } from '../../storage/rides/rideRepository';
import type { RideSummary } from '../../storage/rides/schema';
import {
  listStrengthPage,
  type StrengthWorkoutSummary,
} from '../../storage/strength/summaryRepository';
import type { RiderContext } from '../riderContext';

export type HistoryFilter = 'all' | RideType | 'strength';
export type HistoryEntry = RideSummary | StrengthWorkoutSummary;

export interface HistoryPage {
  readonly entries: readonly HistoryEntry[];
  /** Null on the last page. */
  readonly nextCursor: PageCursor | null;
}

export async function loadHistoryPage(
  { store }: RiderContext,
  filter: HistoryFilter,
  cursor: PageCursor | null,
): Promise<HistoryPage> {
  const rides =
    filter === 'strength'
      ? []
      : await listRidePage(store, filter === 'all' ? null : filter, cursor);
  const workouts =
    filter === 'all' || filter === 'strength' ? await listStrengthPage(store, cursor) : [];
  const entries = [...rides, ...workouts].sort(compareNewestFirst).slice(0, PAGE_SIZE);
  const lastEntry = entries[PAGE_SIZE - 1];
  const nextCursor = lastEntry
    ? { localDate: lastEntry.localDate, atMs: lastEntry.atMs, id: lastEntry.id }
    : null;
  return { entries, nextCursor };
}

export function loadLatestRide({ store }: RiderContext): Promise<RideSummary | null> {
  return findLatestRide(store);
}
