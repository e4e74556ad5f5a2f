import { createInstantInZone, type Instant } from '@cycling/core/time/instant';
import type { LocalDate } from '@cycling/core/time/localDate';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import type { Store } from '../storage/store';
import type { ApiClient } from './apiClient';

/** The first parameter of every use case. */
export interface RiderContext {
  readonly email: string;
  readonly store: Store;
  readonly services: Services;
  readonly api: ApiClient;
  readonly onTablesChanged: Database['onTablesChanged'];
}

export function getCurrentInstant({ services: { clock } }: RiderContext): Instant {
  return createInstantInZone(clock.getNowMs(), clock);
}

export function getToday(context: RiderContext): LocalDate {
  return getCurrentInstant(context).localDate;
}
