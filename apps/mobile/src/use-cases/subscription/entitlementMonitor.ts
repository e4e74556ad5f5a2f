import { createObservable, type Observable } from '@cycling/core/observable';
import { type Entitlement, FREE_ENTITLEMENT } from '../../services/entitlement';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';

export interface EntitlementMonitor extends Observable<Entitlement>, BackgroundJob {}

export function isPaid({ status }: Entitlement): boolean {
  return status === 'active' || status === 'grace';
}

async function fetchEntitlement({ services }: RiderContext): Promise<Entitlement> {
  return services.entitlementSource?.getEntitlement() ?? FREE_ENTITLEMENT;
}

/** Starts from the cached entitlement, which only a successful query replaces. */
export async function startEntitlementMonitor(context: RiderContext): Promise<EntitlementMonitor> {
  const { preferences, entitlementSource } = context.services;
  const cacheKey = `entitlement.${context.store.userId}`;
  const cachedJson = await preferences.getItem(cacheKey);
  const entitlement = createObservable<Entitlement>(
    cachedJson ? JSON.parse(cachedJson) : FREE_ENTITLEMENT,
  );

  const job = startBackgroundJob(context, { onForeground: true, onOnline: true }, async () => {
    const fetchedEntitlement = await fetchEntitlement(context).catch(() => null);
    if (!fetchedEntitlement) return;
    entitlement.setValue(fetchedEntitlement);
    await preferences.setItem(cacheKey, JSON.stringify(fetchedEntitlement));
  });
  const unsubscribe = entitlementSource?.onChange(job.run);

  return {
    getSnapshot: entitlement.getSnapshot,
    subscribe: entitlement.subscribe,
    run: job.run,
    stop() {
      unsubscribe?.();
      return job.stop();
    },
  };
}
