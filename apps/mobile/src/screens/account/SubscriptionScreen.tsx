import type { ReactNode } from 'react';
import { SubscriptionDetails } from '../../features/subscription/SubscriptionDetails';
import { Screen } from '../../ui/Screen';

export function SubscriptionScreen(): ReactNode {
  return (
    <Screen title="Subscription">
      <SubscriptionDetails />
    </Screen>
  );
}
