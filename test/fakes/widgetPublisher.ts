import type { WidgetPublisher, WidgetSnapshot } from '@cycling/mobile/src/services/widgets';

interface FakeWidgetPublisher extends WidgetPublisher {
  /** Oldest first. */
  readonly snapshots: (WidgetSnapshot | null)[];
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const snapshots: FakeWidgetPublisher['snapshots'] = [];
  return {
    snapshots,
    publishSnapshot: async (snapshot) => void snapshots.push(snapshot),
    registerBackgroundTask: null,
  };
}
