import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { isPaid } from '../../use-cases/subscription/entitlementMonitor';
import {
  loadOffers,
  purchaseSubscription,
  restorePurchases,
} from '../../use-cases/subscription/purchase';

function StoreActions(): ReactNode {
  const { status } = useObservable(useSession().entitlement);
  const [wasNothingRestored, setWasNothingRestored] = useState(false);
  const offersQuery = useRiderQuery(loadOffers, []);
  const purchase = useRiderMutation(purchaseSubscription);
  const restoration = useRiderMutation(restorePurchases, (entitlement) =>
    setWasNothingRestored(!isPaid(entitlement)),
  );
  return (
    <Stack gap="sm">
      {status === 'pending' && (
        <Banner
          title="Payment pending"
          message="Pro unlocks as soon as the store confirms your payment."
        />
      )}
      {wasNothingRestored && (
        <Banner message="The store has no active subscription for this store account." />
      )}
      <ErrorBanner error={purchase.error ?? restoration.error} />
      <QueryView query={offersQuery} skeletonHeight={52}>
        {(offers) => (
          <Row gap="sm" align="stretch">
            {offers.length === 0 && (
              <Text color="muted">The store offers no subscription right now.</Text>
            )}
            {offers.map(({ productId, period, displayPrice }) => (
              <Button
                key={productId}
                fill
                variant={period === 'year' ? 'primary' : 'secondary'}
                label={`${displayPrice} a ${period}`}
                isDisabled={purchase.isPending}
                onPress={() => purchase.run(productId)}
              />
            ))}
          </Row>
        )}
      </QueryView>
      <Text variant="caption" color="muted" align="center">
        Renews automatically until you cancel in the store.
      </Text>
      <Button
        variant="quiet"
        label="Restore purchases"
        isBusy={restoration.isPending}
        onPress={restoration.run}
      />
    </Stack>
  );
}

export function PurchaseActions(): ReactNode {
  const { services, entitlement } = useSession();
  if (services.entitlementSource) return <StoreActions />;
  return (
    <Banner
      message="Subscribe in the phone app with the same e-mail address, and Pro unlocks here too."
      action={{ label: 'Check again', onPress: entitlement.run }}
    />
  );
}
