import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { PAID_FEATURES, type PaidFeature } from '../../use-cases/subscription/paidFeatures';

/** Stands in for the screen of a paid `feature`, which a free rider can still reach by a link. */
export function LockedScreen({ feature }: { readonly feature: PaidFeature }): ReactNode {
  const { showUpgradeSheet } = usePaidFeature(feature);
  const { name, benefit } = PAID_FEATURES[feature];
  return (
    <Screen title={name}>
      <EmptyState icon={Lock} title="Part of Pro" message={benefit}>
        <Button label="See plans" onPress={showUpgradeSheet} />
      </EmptyState>
    </Screen>
  );
}
