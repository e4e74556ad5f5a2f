import type { RiderContext } from '../use-cases/riderContext';
import type { RiderSession } from '../use-cases/riderSession';
import { startRideRecalculation } from '../use-cases/rides/rideRecalculation';
import { startStrengthLog } from '../use-cases/strength/strengthLog';
import { startEntitlementMonitor } from '../use-cases/subscription/entitlementMonitor';

export async function createRiderSession(context: RiderContext): Promise<RiderSession> {
  const entitlement = await startEntitlementMonitor(context);
  const strengthLog = await startStrengthLog(context);

  /** In start order; they stop in reverse. */
  const workers: { stop(): unknown }[] = [
    entitlement,
    strengthLog,
    startRideRecalculation(context),
  ];

  return {
    ...context,
    entitlement,
    strengthLog,
    async stop() {
      for (const worker of workers.splice(0).reverse()) {
        try {
          await worker.stop();
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
