import type { EntitlementSource } from '../services/entitlement';

/** Browsers have no store; the entitlement comes from the account. */
export function createEntitlementSource(): EntitlementSource | null {
  return null;
}
