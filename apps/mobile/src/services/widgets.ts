/** Rounded figures for one local day. */
export interface WidgetDay {
  /** Local midnight. */
  readonly startAtMs: number;
  /** Null before the first ride. */
  readonly form: number | null;
  /** Since Monday. */
  readonly weekLoad: number;
  /** Null for a free rider, and on a day without a score. */
  readonly readiness: number | null;
}

/** All that widgets and complications know. They show on a locked device, so it holds no medication or weight. */
export interface WidgetSnapshot {
  /** Today, then the following days as they will be without another ride, ascending. */
  readonly days: readonly WidgetDay[];
  /** The end of the last day. */
  readonly expiresAtMs: number;
}

export interface WidgetPublisher {
  /** Null clears the widgets. */
  publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
  /** Call at module scope. Null where the system draws widgets without starting the app. */
  readonly registerBackgroundTask: (() => void) | null;
}

export function findWidgetDay(snapshot: WidgetSnapshot | null, nowMs: number): WidgetDay | null {
  if (!snapshot || nowMs >= snapshot.expiresAtMs) return null;
  return snapshot.days.findLast(({ startAtMs }) => startAtMs <= nowMs) ?? null;
}
