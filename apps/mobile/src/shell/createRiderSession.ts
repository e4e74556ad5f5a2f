import type { RiderContext } from '../use-cases/riderContext';
import type { RiderSession } from '../use-cases/riderSession';
import { startRideRecalculation } from '../use-cases/rides/rideRecalculation';
import { startEntitlementMonitor } from '../use-cases/subscription/entitlementMonitor';

export async function createRiderSession(context: RiderContext): Promise<RiderSession> {
  const entitlement = await startEntitlementMonitor(context);

  /** In start order; they stop in reverse. */
  const workers: { stop(): unknown }[] = [entitlement, startRideRecalculation(context)];

  return {
    ...context,
    entitlement,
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
