import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createQueryOptions, type UseCase } from './riderQueries';
import { useSession } from './runtimeContext';

/** False inside a screen that another one covers. Its queries reload when it is shown again. */
export const ScreenFocusContext = createContext(true);

interface RiderQueryOptions {
  /** Shows the last result while new `args` load, as a chart does when its range changes. */
  readonly keepsPreviousData?: boolean;
  /** For a result that depends on the server or the time of day: reloads this often and on each mount. */
  readonly refetchIntervalMs?: number;
}

/**
 * The result of `load(session, ...args)`, reloaded when a table that it reads changes, and at midnight.
 * `load` is a module-level function that resolves to null rather than undefined; `args` are JSON values.
 */
export function useRiderQuery<Args extends unknown[], Result>(
  load: UseCase<Args, Result>,
  args: NoInfer<Args>,
  { keepsPreviousData, refetchIntervalMs }: RiderQueryOptions = {},
): UseQueryResult<Result> {
  return useQuery({
    ...createQueryOptions(useSession(), load, args),
    subscribed: use(ScreenFocusContext),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
    ...(refetchIntervalMs && { refetchInterval: refetchIntervalMs, staleTime: 0 }),
  });
}
