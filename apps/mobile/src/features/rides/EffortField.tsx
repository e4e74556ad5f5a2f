import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Choice } from '../../ui/Choice';
import { FieldFrame } from '../../ui/forms/Field';
import { Stack } from '../../ui/layout';
import type { ManualRide } from '../../use-cases/rides/manualRide';
import type { RideFormInput } from './rideFormSchema';

const DESCRIPTIONS = [
  'Very easy: barely any effort.',
  'Easy: you could ride like this all day.',
  'Light: you could chat freely.',
  'Comfortable: breathing a little deeper.',
  'Moderate: you could talk in full sentences.',
  'Steady: you could talk in short sentences.',
  'Hard: only a few words at a time.',
  'Very hard: the most you could hold for an hour.',
  'Extremely hard: you could barely finish.',
  'All out: nothing left.',
];

const OPTIONS = DESCRIPTIONS.map((_, index) => ({ value: index + 1, label: String(index + 1) }));

/** Perceived effort from 1 to 10. Pressing the selected value clears it. */
export function EffortField({
  control,
}: {
  readonly control: Control<RideFormInput, unknown, ManualRide>;
}): ReactNode {
  const { value, onChange } = useController({ control, name: 'rpe' }).field;
  return (
    <FieldFrame
      label="How hard did it feel?"
      hint={value ? DESCRIPTIONS[value - 1] : 'From 1 for very easy to 10 for all out.'}
    >
      <Stack style={{ gap: 2 }}>
        {[OPTIONS.slice(0, 5), OPTIONS.slice(5)].map((options) => (
          <Choice
            key={options[0]!.value}
            label={`Effort ${options[0]!.value} to ${options.at(-1)!.value}`}
            options={options}
            value={value}
            onChange={(rpe) => onChange(rpe === value ? null : rpe)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
