import type { DateRange } from '@cycling/core/time/localDate';

/** What `loadDemoRider` passes to the loader of each feature. */
export interface DemoPlan {
  readonly seed: number;
  readonly dayCount: number;
  /** The `dayCount` days that end today. */
  readonly range: DateRange;
}
