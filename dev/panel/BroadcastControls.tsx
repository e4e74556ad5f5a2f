import { useObservable } from '@cycling/mobile/src/context/useObservable';
import type { PeripheralState } from '@cycling/mobile/src/services/broadcast';
import { Choice, type ChoiceOption } from '@cycling/mobile/src/ui/Choice';
import { SwitchRow } from '@cycling/mobile/src/ui/ListRow';
import { Section } from '@cycling/mobile/src/ui/Section';
import type { FakeHrPeripheral } from '@cycling/test/fakes/hrPeripheral';
import type { ReactNode } from 'react';

const STATUS_OPTIONS: ChoiceOption<PeripheralState['status']>[] = [
  { value: 'advertising', label: 'Advertises' },
  { value: 'poweredOff', label: 'Radio off' },
  { value: 'unauthorized', label: 'Not allowed' },
  { value: 'unsupported', label: 'Unsupported' },
];

export function BroadcastControls({
  peripheral: { status, subscriberCount },
}: {
  readonly peripheral: FakeHrPeripheral;
}): ReactNode {
  return (
    <Section title="Broadcast">
      <Choice
        label="Peripheral state"
        layout="chips"
        options={STATUS_OPTIONS}
        value={useObservable(status)}
        onChange={status.setValue}
      />
      <SwitchRow
        title="A receiver subscribes"
        value={useObservable(subscriberCount) > 0}
        onChange={(isSubscribed) => subscriberCount.setValue(Number(isSubscribed))}
      />
    </Section>
  );
}
