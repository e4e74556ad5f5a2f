import { createObservable, type Observable } from '@cycling/core/observable';
import { type Entitlement, FREE_ENTITLEMENT } from '../../services/entitlement';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';
import { createPurchaseReporter, fetchAccountEntitlement } from './accountEntitlement';

export interface EntitlementMonitor extends Observable<Entitlement>, BackgroundJob {}

/** The last answers of this device's store and of the server. */
type EntitlementCache = Record<'store' | 'account', Entitlement>;

const TRIGGERS = { onForeground: true, onOnline: true };

export function isPaid({ status }: Entitlement): boolean {
  return status === 'active' || status === 'grace';
}

function selectEntitlement({ store, account }: EntitlementCache): Entitlement {
  return isPaid(account) && !isPaid(store) ? account : store;
}

/**
 * Paid when the store or the account says so. Each starts from its cached answer, which only a
 * successful query replaces. They are queried apart, so that a purchase never waits for the server.
 */
export async function startEntitlementMonitor(context: RiderContext): Promise<EntitlementMonitor> {
  const { preferences, entitlementSource } = context.services;
  const cacheKey = `entitlement.${context.store.userId}`;
  const cachedJson = await preferences.getItem(cacheKey);
  const cache: EntitlementCache = cachedJson
    ? JSON.parse(cachedJson)
    : { store: FREE_ENTITLEMENT, account: FREE_ENTITLEMENT };
  const entitlement = createObservable(selectEntitlement(cache));
  const reportPurchase = createPurchaseReporter(context);

  async function updateCache(
    source: keyof EntitlementCache,
    query?: Promise<Entitlement>,
  ): Promise<void> {
    const fetchedEntitlement = await query?.catch(() => null);
    if (!fetchedEntitlement) return;
    cache[source] = fetchedEntitlement;
    entitlement.setValue(selectEntitlement(cache));
    await preferences.setItem(cacheKey, JSON.stringify(cache));
  }

  const accountJob = startBackgroundJob(context, TRIGGERS, async (signal) => {
    await reportPurchase(cache.store, signal);
    await updateCache('account', fetchAccountEntitlement(context, signal));
  });
  const storeJob = startBackgroundJob(context, TRIGGERS, async () => {
    const previousJson = JSON.stringify(cache.store);
    await updateCache('store', entitlementSource?.getEntitlement());
    if (JSON.stringify(cache.store) !== previousJson) void accountJob.run();
  });
  const unsubscribe = entitlementSource?.onChange(storeJob.run);

  return {
    getSnapshot: entitlement.getSnapshot,
    subscribe: entitlement.subscribe,
    run: entitlementSource ? storeJob.run : accountJob.run,
    async stop() {
      unsubscribe?.();
      await Promise.all([storeJob.stop(), accountJob.stop()]);
    },
  };
}
