import { useObservable } from '@cycling/mobile/src/context/useObservable';
import { Choice, type ChoiceOption } from '@cycling/mobile/src/ui/Choice';
import { Section } from '@cycling/mobile/src/ui/Section';
import type {
  FakeTrainerControlPoint,
  TrainerBehavior,
} from '@cycling/test/fakes/trainerControlPoint';
import type { ReactNode } from 'react';

const BEHAVIOR_OPTIONS: ChoiceOption<TrainerBehavior>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'occupied', label: 'Refuses control' },
  { value: 'noErg', label: 'No ERG' },
  { value: 'ergOnly', label: 'ERG only' },
  { value: 'silent', label: 'No answer' },
];

export function TrainerControls({
  controlPoint: { behavior },
}: {
  readonly controlPoint: FakeTrainerControlPoint;
}): ReactNode {
  return (
    <Section title="Trainer control">
      <Choice
        label="Trainer behaviour"
        layout="chips"
        options={BEHAVIOR_OPTIONS}
        value={useObservable(behavior)}
        onChange={behavior.setValue}
      />
    </Section>
  );
}
