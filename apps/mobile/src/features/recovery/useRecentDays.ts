import { BASELINE_DAY_COUNT } from '@cycling/core/recovery/baseline';
import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { loadRecoveryDays, type RecoveryDay } from '../../use-cases/recovery/recoveryDays';

/** The days that end today: at least `dayCount`, and enough for the normal range of a score. */
export function useRecentDays(dayCount = 1): UseQueryResult<RecoveryDay[]> {
  return useRiderQuery(loadRecoveryDays, [useToday(), Math.max(dayCount, BASELINE_DAY_COUNT + 1)], {
    keepsPreviousData: true,
  });
}
