import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { useObservable } from '@cycling/mobile/src/context/useObservable';
import { Button } from '@cycling/mobile/src/ui/Button';
import { Choice } from '@cycling/mobile/src/ui/Choice';
import { Section } from '@cycling/mobile/src/ui/Section';
import type { FakeClock } from '@cycling/test/fakes/clock';
import type { ReactNode } from 'react';

const SPEED_OPTIONS = [0, 1, 10, 60].map((value) => ({ value, label: `${value}×` }));

export function ClockControls({ clock }: { readonly clock: FakeClock }): ReactNode {
  const { speed } = useObservable(clock.state);
  return (
    <Section
      title="Clock"
      action={<Button variant="quiet" label="Skip a day" onPress={() => clock.jump(MS_PER_DAY)} />}
    >
      <Choice label="Clock speed" options={SPEED_OPTIONS} value={speed} onChange={clock.setSpeed} />
    </Section>
  );
}
