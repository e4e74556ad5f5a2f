import { type ReactNode, useEffect, useState } from 'react';
import { ShowUpgradeContext } from '../../context/paidFeature';
import { useSession } from '../../context/runtimeContext';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { LegalLinks } from '../../ui/LegalLinks';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useIsShortLayout } from '../../ui/windowLayout';
import { isPaid } from '../../use-cases/subscription/entitlementMonitor';
import { PAID_FEATURES, type PaidFeature } from '../../use-cases/subscription/paidFeatures';
import { PaidFeatureList } from './PaidFeatureList';
import { PurchaseActions } from './PurchaseActions';

/** Owns the one upgrade sheet, which closes when the rider has paid. */
export function UpgradeProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { entitlement } = useSession();
  const [feature, setFeature] = useState<PaidFeature | null>(null);
  useEffect(
    () => entitlement.subscribe((value) => isPaid(value) && setFeature(null)),
    [entitlement],
  );
  const isShortLayout = useIsShortLayout();
  const actions = (
    <Stack gap="none">
      <PurchaseActions />
      <LegalLinks />
    </Stack>
  );
  return (
    <ShowUpgradeContext value={setFeature}>
      {children}
      {feature && (
        <Sheet
          title="Upgrade to Pro"
          onClose={() => setFeature(null)}
          footer={!isShortLayout && actions}
        >
          <Card gap="xs">
            <Text variant="heading">{PAID_FEATURES[feature].name}</Text>
            <Text>{PAID_FEATURES[feature].benefit}</Text>
          </Card>
          {isShortLayout && actions}
          <PaidFeatureList excludedFeature={feature} />
        </Sheet>
      )}
    </ShowUpgradeContext>
  );
}
