import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useSetting } from '../../context/useSetting';
import { writeSetting } from '../../storage/account/settingRepository';
import { WHEEL_CIRCUMFERENCE_SETTING } from '../../storage/sensors/sensorRepository';
import { Choice } from '../../ui/Choice';
import { FormSheet } from '../../ui/forms/Form';
import { createNumberSchema } from '../../ui/forms/numberSchema';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

/** Nominal circumferences in millimetres. */
const TYRE_OPTIONS = [
  { label: '700 × 23', value: 2096 },
  { label: '700 × 25', value: 2105 },
  { label: '700 × 28', value: 2136 },
  { label: '700 × 32', value: 2155 },
  { label: '700 × 40', value: 2200 },
  { label: '26 × 2.1', value: 2068 },
  { label: '27.5 × 2.25', value: 2182 },
  { label: '29 × 2.1', value: 2288 },
];

const CIRCUMFERENCE_SCHEMA = z.object({
  circumferenceMm: createNumberSchema({
    noun: 'a circumference',
    unit: 'mm',
    min: 900,
    max: 3000,
    isInteger: true,
  }),
});

function CircumferenceSheet({
  initialMm,
  onClose,
}: {
  readonly initialMm: number;
  readonly onClose: () => void;
}): ReactNode {
  const { store } = useSession();
  const form = useZodForm({
    schema: CIRCUMFERENCE_SCHEMA,
    defaultValues: { circumferenceMm: String(initialMm) },
    onSubmit: ({ circumferenceMm }) =>
      writeSetting(store, WHEEL_CIRCUMFERENCE_SETTING, circumferenceMm / 1000).then(onClose),
  });
  return (
    <FormSheet form={form} title="Wheel size" onClose={onClose}>
      <NumberField
        form={form}
        name="circumferenceMm"
        label="Circumference"
        unit="mm"
        hint="Roll the bike through one full turn of the wheel and measure the distance."
        inputMode="numeric"
      />
    </FormSheet>
  );
}

export function WheelSizeSection(): ReactNode {
  const [circumferenceM, setCircumferenceM] = useSetting(WHEEL_CIRCUMFERENCE_SETTING);
  const [isEditing, setIsEditing] = useState(false);
  if (circumferenceM === undefined) return null;
  const circumferenceMm = Math.round(circumferenceM * 1000);
  return (
    <Section title="Wheel size" gap="sm">
      <Choice
        layout="chips"
        label="Tyre size"
        options={TYRE_OPTIONS}
        value={circumferenceMm}
        onChange={(valueMm) => setCircumferenceM(valueMm / 1000)}
      />
      <ListRow
        title="Circumference"
        subtitle="Turns a speed sensor's count into distance"
        value={`${circumferenceMm} mm`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CircumferenceSheet initialMm={circumferenceMm} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
