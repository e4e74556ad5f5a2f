import { createObservable, type Observable } from '@cycling/core/observable';
import {
  type EntitlementSource,
  type EntitlementStatus,
  FREE_ENTITLEMENT,
} from '@cycling/mobile/src/services/entitlement';

interface StoreState {
  readonly status: EntitlementStatus;
  readonly isReachable: boolean;
}

export const INITIAL_STORE_STATE: StoreState = { status: 'free', isReachable: true };

export interface FakeEntitlementSource extends EntitlementSource {
  readonly state: Observable<StoreState>;
  updateState(changes: Partial<StoreState>): void;
}

export function createFakeEntitlementSource(
  state = createObservable(INITIAL_STORE_STATE),
): FakeEntitlementSource {
  const updateState = (changes: Partial<StoreState>): void =>
    state.setValue({ ...state.getSnapshot(), ...changes });

  async function connectStore(): Promise<void> {
    if (!state.getSnapshot().isReachable) throw new Error('The fake store has isReachable false');
  }

  return {
    state,
    updateState,
    onChange: (listener) => state.subscribe(() => listener()),
    getEntitlement: () =>
      connectStore().then(() => ({ ...FREE_ENTITLEMENT, status: state.getSnapshot().status })),
    getOffers: () =>
      connectStore().then(() => [
        { productId: 'pro_yearly', period: 'year', displayPrice: '$39.99' },
        { productId: 'pro_monthly', period: 'month', displayPrice: '$4.99' },
      ]),
    purchaseSubscription: () => connectStore().then(() => updateState({ status: 'active' })),
    restorePurchases: connectStore,
    openSubscriptionSettings: connectStore,
  };
}
