import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  type Query,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { createQueryOptions, type UseCase } from './riderQueries';
import { useSession } from './runtimeContext';

/** False inside a screen that another one covers. */
export const ScreenFocusContext = createContext(true);

/**
 * A query's `enabled` option: on a covered screen it waits, and reloads when the screen is shown again.
 * Unlike `ScreenFocusContext`, it renders nothing again when the focus changes.
 */
export function useFocusPredicate(): () => boolean {
  const navigation = use(NavigationContext);
  const queryClient = useQueryClient();
  useEffect(() => {
    const predicate = (query: Query): boolean => query.isStaleByTime(Infinity);
    return navigation?.addListener('focus', () => {
      void queryClient.refetchQueries({ type: 'active', fetchStatus: 'idle', predicate });
    });
  }, [navigation, queryClient]);
  return () => navigation?.isFocused() ?? true;
}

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
    enabled: useFocusPredicate(),
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
    ...(refetchIntervalMs && {
      subscribed: use(ScreenFocusContext),
      refetchInterval: refetchIntervalMs,
      staleTime: 0,
    }),
  });
}
