import { resolveThresholds, type RiderThresholds } from '@cycling/core/rider/thresholds';
import type { LocalDate } from '@cycling/core/time/localDate';
import { createContext, use, useMemo } from 'react';
import { createUnitFormatters, type UnitFormatters } from '../ui/format/units';
import type { CurrentRider } from '../use-cases/account/profile';

/** Null during onboarding. */
export const CurrentRiderContext = createContext<CurrentRider | null>(null);

export function useHasProfile(): boolean {
  return use(CurrentRiderContext) !== null;
}

/** Available on every screen after onboarding. */
export function useRider(): CurrentRider {
  return use(CurrentRiderContext)!;
}

export function useToday(): LocalDate {
  return useRider().today;
}

export function useCurrentThresholds(): RiderThresholds {
  const rider = useRider();
  return useMemo(() => resolveThresholds(rider, rider.today), [rider]);
}

export function useUnits(): UnitFormatters {
  const { distanceUnit, weightUnit } = useRider();
  return useMemo(
    () => createUnitFormatters({ distanceUnit, weightUnit }),
    [distanceUnit, weightUnit],
  );
}
