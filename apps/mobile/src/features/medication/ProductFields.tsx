import { findPreset, MEDICATION_PRESETS } from '@cycling/core/medication/presets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Choice } from '../../ui/Choice';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { NumberField, TextField } from '../../ui/forms/TextField';
import { Grid } from '../../ui/layout';
import { Section } from '../../ui/Section';
import type { PrescriptionForm } from './prescriptionForm';

const PRESET_OPTIONS = MEDICATION_PRESETS.map(({ name }) => ({ value: name, label: name }));
const FORM_OPTIONS = [
  { value: 'injection', label: 'Injection' },
  { value: 'oral', label: 'Tablet' },
];

export function ProductFields({
  form,
  showsPresets,
}: {
  readonly form: PrescriptionForm;
  readonly showsPresets: boolean;
}): ReactNode {
  const preset = findPreset(useWatch({ control: form.control, name: 'name' }));

  function applyPreset(name: string): void {
    for (const field of ['name', 'form', 'intervalDays', 'halfLifeH'] as const) {
      form.setValue(field, String(findPreset(name)![field]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Section title="Product" gap="lg">
      {showsPresets && (
        <Choice
          layout="chips"
          label="Product"
          options={PRESET_OPTIONS}
          value={preset?.name ?? null}
          onChange={applyPreset}
        />
      )}
      <TextField
        form={form}
        name="name"
        label="Name"
        hint={
          preset?.ingredient ??
          (showsPresets ? 'Choose a product above, or type any other.' : undefined)
        }
        maxLength={60}
      />
      <ChoiceField form={form} name="form" label="Form" options={FORM_OPTIONS} />
      <Grid columnCount={2}>
        <NumberField
          form={form}
          name="intervalDays"
          label="One dose every"
          unit="days"
          inputMode="numeric"
        />
        <NumberField
          form={form}
          name="halfLifeH"
          label="Half-life"
          unit="hours"
          hint="From the leaflet."
        />
      </Grid>
    </Section>
  );
}
