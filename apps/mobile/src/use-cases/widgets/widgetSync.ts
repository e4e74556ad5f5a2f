import { createObservable, type Observable, type Unsubscribe } from '@cycling/core/observable';
import type { WidgetSnapshot } from '../../services/widgets';
import type { TableName } from '../../storage/database';
import { startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';
import { type EntitlementMonitor, isPaid } from '../subscription/entitlementMonitor';
import { loadWidgetSnapshot } from './widgetSnapshot';

const SOURCE_TABLES: readonly TableName[] = ['ride', 'dailyMetrics', 'setting'];
/** An import commits many times a second, and iOS rate-limits widget reloads. */
const THROTTLE_INTERVAL_MS = 2000;

export interface WidgetSync {
  /** Undefined until the first calculation, and on platforms without widgets. Null after `stop`. */
  readonly snapshot: Observable<WidgetSnapshot | null | undefined>;
  /** Clears the widgets. */
  stop(): Promise<void>;
}

export function startWidgetSync(
  context: RiderContext,
  entitlement: EntitlementMonitor,
): WidgetSync {
  const { widgetPublisher, clock } = context.services;
  const snapshot = createObservable<WidgetSnapshot | null | undefined>(undefined);
  if (!widgetPublisher) return { snapshot, stop: async () => snapshot.setValue(null) };

  const job = startBackgroundJob(context, { onForeground: true }, async () => {
    const value = await loadWidgetSnapshot(context, isPaid(entitlement.getSnapshot()));
    if (JSON.stringify(value) === JSON.stringify(snapshot.getSnapshot())) return;
    await widgetPublisher.publishSnapshot(value);
    snapshot.setValue(value);
  });

  let cancelThrottle: Unsubscribe | null = null;
  let hasPendingChange = false;

  function requestUpdate(): void {
    hasPendingChange = cancelThrottle !== null;
    if (hasPendingChange) return;
    void job.run();
    cancelThrottle = clock.startTimer(() => {
      cancelThrottle = null;
      if (hasPendingChange) requestUpdate();
    }, THROTTLE_INTERVAL_MS);
  }

  const subscriptions = [
    entitlement.subscribe(requestUpdate),
    context.onTablesChanged((tables) => {
      if (SOURCE_TABLES.some((table) => tables.has(table))) requestUpdate();
    }),
  ];

  return {
    snapshot,
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelThrottle?.();
      await job.stop();
      snapshot.setValue(null);
      await widgetPublisher.publishSnapshot(null);
    },
  };
}
