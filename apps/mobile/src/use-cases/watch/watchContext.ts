import { createObservable, type Observable } from '@cycling/core/observable';
import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { getHrZoneRanges, getPowerZoneRanges } from '@cycling/core/rider/zones';
import { encodeContext, type WatchRider } from '@cycling/formats/watch/protocol';
import type { WatchLink } from '../../services/watch';
import { findRider } from '../../storage/account/profileRepository';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import { startBackgroundJob } from '../backgroundJob';
import { getToday, type RiderContext } from '../riderContext';
import type { WidgetSync } from '../widgets/widgetSync';

/**
 * Whether a ride or broadcast that starts on the phone opens the watch app. It is opt-in, because iOS
 * installs the watch app by itself, and its workout session ends that of any other app.
 */
export const USES_WATCH: Setting<boolean> = { key: 'usesWatch', defaultValue: false };

interface WatchContext {
  /** Null before onboarding. */
  getRider(): WatchRider | null;
  readonly isEnabled: Observable<boolean>;
  /** Clears the watch and its complications. */
  stop(): Promise<void>;
}

async function loadWatchRider(context: RiderContext): Promise<WatchRider | null> {
  const rider = await findRider(context.store);
  if (!rider) return null;
  const thresholds = resolveThresholds(rider, getToday(context));
  const powerRanges = thresholds.ftpW === null ? [] : getPowerZoneRanges(thresholds.ftpW);
  return {
    id: context.store.userId,
    hrZoneMinimums: getHrZoneRanges(thresholds).map(({ min }) => min),
    powerZoneMinimumsW: powerRanges.map(({ min }) => min),
  };
}

/** Keeps the watch supplied with the rider's zones and the widget snapshot. */
export async function startWatchContext(
  context: RiderContext,
  link: WatchLink,
  widgets: WidgetSync,
): Promise<WatchContext> {
  let rider: WatchRider | null = null;
  const isEnabled = createObservable(false);

  const triggers = { tables: ['profile', 'threshold', 'setting'] } as const;
  const job = startBackgroundJob(context, triggers, async () => {
    rider = await loadWatchRider(context);
    const usesWatch = await readSetting(context.store, USES_WATCH);
    if (usesWatch !== isEnabled.getSnapshot()) isEnabled.setValue(usesWatch);
    const snapshot = widgets.snapshot.getSnapshot();
    const isSnapshotPending = snapshot === undefined && context.services.widgetPublisher !== null;
    if (!isSnapshotPending)
      link.publishContext(
        encodeContext({ rider, snapshot: snapshot && { ...snapshot, days: [...snapshot.days] } }),
      );
  });
  const unsubscribe = widgets.snapshot.subscribe(() => void job.run());
  await job.run();

  return {
    getRider: () => rider,
    isEnabled,
    async stop() {
      unsubscribe();
      await job.stop();
      link.publishContext(encodeContext({}));
    },
  };
}
