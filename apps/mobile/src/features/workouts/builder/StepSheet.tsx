import type { StepTarget, WorkoutStep } from '@cycling/core/workouts/workout';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCurrentThresholds } from '../../../context/useRider';
import type { ChoiceOption } from '../../../ui/Choice';
import { joinDetails } from '../../../ui/format/details';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { FormSheet } from '../../../ui/forms/Form';
import { NumberField } from '../../../ui/forms/TextField';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Grid } from '../../../ui/layout';
import { formatZone, ZONE_STYLES } from '../../../ui/zones';
import { formatAbsoluteTarget } from '../stepText';
import { createStepFormValues, STEP_SCHEMA } from './stepForm';

const TARGET_OPTIONS: ChoiceOption<StepTarget['type']>[] = [
  { value: 'watts', label: 'Watts' },
  { value: 'pctFtp', label: '% FTP' },
  { value: 'powerZone', label: 'Power zone' },
  { value: 'hrZone', label: 'HR zone' },
  { value: 'free', label: 'Free' },
];

export interface StepEdit {
  readonly step: WorkoutStep;
  readonly onSave: (step: WorkoutStep) => void;
}

export function StepSheet({
  step,
  onSave,
  onClose,
}: StepEdit & { readonly onClose: () => void }): ReactNode {
  const thresholds = useCurrentThresholds();
  const form = useZodForm({
    schema: STEP_SCHEMA,
    defaultValues: createStepFormValues(step),
    onSubmit: (values) => {
      onSave({ ...step, ...values });
      onClose();
    },
  });
  const { type, ...target } = useWatch({ control: form.control, name: 'target' });
  const zoneStyles = ZONE_STYLES[type === 'hrZone' ? 'hr' : 'power'];
  const powerUnit = type === 'watts' ? 'W' : '% FTP';
  // Fixed watts come only from imported ERG files.
  const targetOptions = TARGET_OPTIONS.filter(
    ({ value }) => value !== 'watts' || step.target.type === 'watts',
  );
  return (
    <FormSheet form={form} title="Step" submitLabel="Done" onClose={onClose}>
      <Grid columnCount={2}>
        <NumberField form={form} name="minutes" label="Minutes" />
        <NumberField form={form} name="seconds" label="Seconds" inputMode="numeric" />
      </Grid>
      <ChoiceField form={form} name="target.type" label="Target" options={targetOptions} />
      {(type === 'pctFtp' || type === 'watts') && (
        <Grid columnCount={2}>
          <NumberField form={form} name="target.start" label="Power" unit={powerUnit} />
          <NumberField form={form} name="target.end" label="Ramp to (optional)" unit={powerUnit} />
        </Grid>
      )}
      {(type === 'powerZone' || type === 'hrZone') && (
        <ChoiceField
          key={type}
          form={form}
          name={`target.${type}`}
          label="Zone"
          hint={joinDetails(
            zoneStyles[target[type]]!.name,
            formatAbsoluteTarget({ type, zoneIndex: target[type] }, thresholds),
          )}
          options={zoneStyles.map((_, value) => ({ value, label: formatZone(value) }))}
        />
      )}
      <NumberField
        form={form}
        name="cadenceRpm"
        label="Cadence (optional)"
        unit="rpm"
        inputMode="numeric"
      />
    </FormSheet>
  );
}
