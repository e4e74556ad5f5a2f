import Lock from 'lucide-react-native/icons/lock';
import { createContext, type ReactNode, use } from 'react';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { isPaid } from '../use-cases/subscription/entitlementMonitor';
import { PAID_FEATURES, type PaidFeature } from '../use-cases/subscription/paidFeatures';
import { useSession } from './runtimeContext';
import { useObservable } from './useObservable';

export const ShowUpgradeContext = createContext<((feature: PaidFeature) => void) | null>(null);

export function usePaidFeature(feature: PaidFeature): {
  isUnlocked: boolean;
  showUpgradeSheet: () => void;
} {
  const showUpgrade = use(ShowUpgradeContext)!;
  return {
    isUnlocked: isPaid(useObservable(useSession().entitlement)),
    showUpgradeSheet: () => showUpgrade(feature),
  };
}

export function ProBadge(): ReactNode {
  return <Badge label="Pro" icon={Lock} />;
}

interface PaidGateProps {
  readonly feature: PaidFeature;
  /** Replaces the feature's benefit on the locked card. */
  readonly lockedMessage?: string;
  readonly children: ReactNode;
}

/** Renders `children` for a paid rider, and otherwise a locked card that opens the upgrade sheet. */
export function PaidGate({ feature, lockedMessage, children }: PaidGateProps): ReactNode {
  const { isUnlocked, showUpgradeSheet } = usePaidFeature(feature);
  if (isUnlocked) return children;
  const { name, benefit } = PAID_FEATURES[feature];
  return (
    <Card gap="xs" onPress={showUpgradeSheet}>
      <Row justify="space-between" align="flex-start">
        <Text variant="strong">{name}</Text>
        <ProBadge />
      </Row>
      <Text variant="caption" color="muted">
        {lockedMessage ?? benefit}
      </Text>
    </Card>
  );
}
