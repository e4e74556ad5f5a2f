import { useObservable } from '@cycling/mobile/src/context/useObservable';
import type { EntitlementStatus } from '@cycling/mobile/src/services/entitlement';
import { Choice, type ChoiceOption } from '@cycling/mobile/src/ui/Choice';
import { SwitchRow } from '@cycling/mobile/src/ui/ListRow';
import { Section } from '@cycling/mobile/src/ui/Section';
import type { FakeEntitlementSource } from '@cycling/test/fakes/entitlementSource';
import type { ReactNode } from 'react';

const STATUS_OPTIONS: ChoiceOption<EntitlementStatus>[] = [
  { value: 'free', label: 'Free' },
  { value: 'active', label: 'Paid' },
  { value: 'pending', label: 'Pending' },
  { value: 'grace', label: 'Grace' },
];

export function StoreControls({ store }: { readonly store: FakeEntitlementSource }): ReactNode {
  const { status, isReachable } = useObservable(store.state);
  return (
    <Section title="Paid tier" gap="none">
      <Choice
        label="Subscription status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => store.updateState({ status: value })}
      />
      <SwitchRow
        title="Store reachable"
        value={isReachable}
        onChange={(value) => store.updateState({ isReachable: value })}
      />
    </Section>
  );
}
