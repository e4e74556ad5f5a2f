import { createInstantInZone } from '@cycling/core/time/instant';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format/dates';
import { LegalLinks } from '../../ui/LegalLinks';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { isPaid } from '../../use-cases/subscription/entitlementMonitor';
import { openSubscriptionSettings } from '../../use-cases/subscription/purchase';
import { PaidFeatureList } from './PaidFeatureList';
import { PurchaseActions } from './PurchaseActions';

function ManageAction(): ReactNode {
  const management = useRiderMutation(openSubscriptionSettings);
  return useSession().services.entitlementSource ? (
    <Button variant="secondary" label="Manage subscription" onPress={management.run} />
  ) : (
    <Text color="muted">Manage your subscription in the store on your phone.</Text>
  );
}

export function SubscriptionDetails(): ReactNode {
  const session = useSession();
  const entitlement = useObservable(session.entitlement);
  const { status, expiresAtMs } = entitlement;
  const caption =
    expiresAtMs === null || !isPaid(entitlement)
      ? undefined
      : `Renews or ends on ${formatDate(createInstantInZone(expiresAtMs, session.services.clock).localDate)}`;
  return (
    <>
      <Stat
        size="large"
        label="Your plan"
        value={isPaid(entitlement) ? 'Pro' : 'Free'}
        caption={caption}
      />
      {status === 'grace' && (
        <Banner
          tone="warning"
          title="Payment problem"
          message="The store could not renew your subscription. Update your payment method to keep Pro."
        />
      )}
      <Section title="Included in Pro">
        <PaidFeatureList />
      </Section>
      {isPaid(entitlement) ? <ManageAction /> : <PurchaseActions />}
      <LegalLinks />
    </>
  );
}
