import { UserFacingError } from '@cycling/core/errors';
import type { Unsubscribe } from '@cycling/core/observable';
import { resolveWallClockTime } from '@cycling/core/time/instant';
import { addDays } from '@cycling/core/time/localDate';
import {
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { trackReadTables } from '../storage/tableTracking';
import { getToday } from '../use-cases/riderContext';
import type { RiderSession } from '../use-cases/riderSession';

export type UseCase<Args extends unknown[], Result> = (
  session: RiderSession,
  ...args: Args
) => Promise<Result>;

/** A query's key starts with the index of its loader here. */
const loaders: { readonly load: unknown; readonly readTables: Set<string> }[] = [];

export function createQueryOptions<Args extends unknown[], Result>(
  session: RiderSession,
  load: UseCase<Args, Result>,
  args: Args,
): { queryKey: QueryKey; queryFn: () => Promise<Result> } {
  let loaderIndex = loaders.findIndex((loader) => loader.load === load);
  if (loaderIndex < 0) loaderIndex = loaders.push({ load, readTables: new Set() }) - 1;
  const { readTables } = loaders[loaderIndex]!;
  return {
    queryKey: [loaderIndex, ...args],
    queryFn: () => load({ ...session, store: trackReadTables(session.store, readTables) }, ...args),
  };
}

function logUnexpectedError(error: unknown): void {
  if (!(error instanceof UserFacingError)) console.error(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logUnexpectedError }),
    mutationCache: new MutationCache({ onError: logUnexpectedError }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reloads a query when a table that its loader has read changes, and every query when the date does. */
export function startQueryInvalidation(
  session: RiderSession,
  queryClient: QueryClient,
): Unsubscribe {
  const { clock, lifecycle } = session.services;
  let today = getToday(session);
  let cancelMidnightTimer: Unsubscribe | undefined;

  async function reloadQueries(filters: QueryFilters): Promise<void> {
    // Invalidation alone would join a first fetch that is in flight and may have read the old rows.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  function checkDate(): void {
    if (getToday(session) !== today) void reloadQueries({});
    today = getToday(session);
    const midnight = resolveWallClockTime({ localDate: addDays(today, 1), minuteOfDay: 0 }, clock);
    cancelMidnightTimer?.();
    cancelMidnightTimer = clock.startTimer(checkDate, midnight.atMs - clock.getNowMs());
  }

  checkDate();
  const subscriptions = [
    () => cancelMidnightTimer?.(),
    lifecycle.onForeground(checkDate),
    session.onTablesChanged((changedTables) => {
      const predicate = ({ queryKey }: Query): boolean =>
        [...changedTables].some((table) => loaders[queryKey[0] as number]?.readTables.has(table));
      void reloadQueries({ predicate });
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
