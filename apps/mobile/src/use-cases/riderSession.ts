import type { RiderContext } from './riderContext';
import type { StrengthLog } from './strength/strengthLog';
import type { EntitlementMonitor } from './subscription/entitlementMonitor';

/** The long-lived objects of a signed-in rider. They exist without any mounted component. */
export interface RiderSession extends RiderContext {
  readonly entitlement: EntitlementMonitor;
  readonly strengthLog: StrengthLog;
  /** Ends all background work. Runs at sign-out and before the rider's records are deleted. */
  stop(): Promise<void>;
}
