import type { Compliance } from '@cycling/core/workouts/targets';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';

const BADGES = {
  below: { label: 'Below', tone: 'info', icon: ArrowDown },
  within: { label: 'On target', tone: 'positive', icon: Check },
  above: { label: 'Above', tone: 'warning', icon: ArrowUp },
} as const;

export function ComplianceBadge({ compliance }: { readonly compliance: Compliance }): ReactNode {
  return <Badge {...BADGES[compliance]} />;
}
