import { UserFacingError } from '@cycling/core/errors';
import type { Entitlement, EntitlementSource, SubscriptionOffer } from '../../services/entitlement';
import type { RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';

async function callStore<T>(
  { services }: RiderContext,
  request: (source: EntitlementSource) => Promise<T>,
): Promise<T> {
  if (!services.entitlementSource) throw new Error('entitlementSource is null on this platform');
  try {
    return await request(services.entitlementSource);
  } catch (cause) {
    throw new UserFacingError(
      'The store request failed',
      'The store could not complete that. Check your connection and try again.',
      { cause },
    );
  }
}

async function refreshEntitlement({ entitlement }: RiderSession): Promise<Entitlement> {
  await entitlement.run();
  return entitlement.getSnapshot();
}

export function loadOffers(context: RiderContext): Promise<SubscriptionOffer[]> {
  return callStore(context, (source) => source.getOffers());
}

export async function purchaseSubscription(
  session: RiderSession,
  productId: string,
): Promise<Entitlement> {
  await callStore(session, (source) => source.purchaseSubscription(productId));
  return refreshEntitlement(session);
}

export async function restorePurchases(session: RiderSession): Promise<Entitlement> {
  await callStore(session, (source) => source.restorePurchases());
  return refreshEntitlement(session);
}

export function openSubscriptionSettings(context: RiderContext): Promise<void> {
  return callStore(context, (source) => source.openSubscriptionSettings());
}
