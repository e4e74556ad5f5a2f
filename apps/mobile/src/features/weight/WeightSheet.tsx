import { getWallClockTime } from '@cycling/core/time/instant';
import { convertFromKg } from '@cycling/core/units';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useRider } from '../../context/useRider';
import type { WeightEntry } from '../../storage/weight/schema';
import { DeleteButton } from '../../ui/DeleteButton';
import { formatTrimmed } from '../../ui/format/numbers';
import { DateField, TimeField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { createBodyWeightSchema } from '../../ui/forms/numberSchema';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid } from '../../ui/layout';
import { getCurrentInstant } from '../../use-cases/riderContext';
import { deleteWeight, saveWeight } from '../../use-cases/weight/weightEntries';

interface WeightSheetProps {
  /** Absent for a new weight. */
  readonly entry?: WeightEntry;
  readonly initialWeightKg: number | null;
  readonly onClose: () => void;
}

export function WeightSheet({ entry, initialWeightKg, onClose }: WeightSheetProps): ReactNode {
  const session = useSession();
  const { weightUnit, today } = useRider();
  const initialText = initialWeightKg
    ? formatTrimmed(convertFromKg(initialWeightKg, weightUnit), entry ? 2 : 1)
    : '';
  const form = useZodForm({
    schema: z.object({
      weightKg: createBodyWeightSchema(weightUnit),
      localDate: z.iso.date(),
      minuteOfDay: z.number(),
    }),
    defaultValues: {
      weightKg: initialText,
      ...getWallClockTime(entry ?? getCurrentInstant(session)),
    },
    onSubmit: (values) => saveWeight(session, values, entry).then(onClose),
  });
  return (
    <FormSheet form={form} title={entry ? 'Edit weight' : 'Add weight'} onClose={onClose}>
      <NumberField
        form={form}
        name="weightKg"
        label="Weight"
        unit={weightUnit}
        autoFocus={!entry}
        onSubmitEditing={form.submit}
      />
      <Grid columnCount={2}>
        <DateField form={form} name="localDate" label="Date" maxDate={today} />
        <TimeField form={form} name="minuteOfDay" label="Time" />
      </Grid>
      {entry && (
        <DeleteButton
          label="Delete this weight"
          message="Your trend is calculated again without it."
          onConfirm={() => deleteWeight(session, entry).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
