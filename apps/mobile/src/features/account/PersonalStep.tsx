import type { Sex } from '@cycling/core/rider/thresholds';
import type { LocalDate } from '@cycling/core/time/localDate';
import { convertFromKg, getDefaultUnits, type Units } from '@cycling/core/units';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useRuntime } from '../../context/runtimeContext';
import { formatTrimmed } from '../../ui/format/numbers';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { createBodyWeightSchema } from '../../ui/forms/numberSchema';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { OnboardingStep } from './OnboardingStep';
import { createPersonalFields, SEX_HINT, SEX_OPTIONS } from './profileFields';
import { UnitChoices } from './UnitChoices';

export interface PersonalValues extends Units {
  readonly birthYear: number;
  readonly sex: Sex;
  readonly weightKg: number;
}

interface PersonalStepProps {
  readonly today: LocalDate;
  readonly initialValues: PersonalValues | null;
  readonly onSubmit: (values: PersonalValues) => void;
  readonly children: ReactNode;
}

export function PersonalStep({
  today,
  initialValues,
  onSubmit,
  children,
}: PersonalStepProps): ReactNode {
  const { regionCode } = useRuntime().services;
  const [units, setUnits] = useState<Units>(initialValues ?? getDefaultUnits(regionCode));
  const form = useZodForm({
    schema: z.object({
      ...createPersonalFields(Number(today.slice(0, 4))),
      weightKg: createBodyWeightSchema(units.weightUnit),
    }),
    defaultValues: {
      birthYear: String(initialValues?.birthYear ?? ''),
      sex: initialValues?.sex ?? 'unspecified',
      weightKg: initialValues
        ? formatTrimmed(convertFromKg(initialValues.weightKg, initialValues.weightUnit), 2)
        : '',
    },
    onSubmit: (values) => onSubmit({ ...units, ...values }),
  });
  return (
    <OnboardingStep
      stepNumber={1}
      title="About you"
      mainAction={<SubmitButton form={form} label="Continue" />}
    >
      <Text>
        These set your zones and training load. They stay on this device, and you can change them
        later.
      </Text>
      <UnitChoices units={units} onChange={(changes) => setUnits({ ...units, ...changes })} />
      <Grid columnCount={2} gap="lg">
        <NumberField form={form} name="birthYear" label="Birth year" inputMode="numeric" />
        <NumberField form={form} name="weightKg" label="Weight" unit={units.weightUnit} />
      </Grid>
      <ChoiceField form={form} name="sex" label="Sex" hint={SEX_HINT} options={SEX_OPTIONS} />
      {children}
    </OnboardingStep>
  );
}
