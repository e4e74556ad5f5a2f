import { type DraftEntry, reopenEntry } from '@cycling/core/strength/draft';
import { DURATION_RANGE_SEC, type StrengthWorkout } from '@cycling/core/strength/workout';
import { getWallClockTime } from '@cycling/core/time/instant';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { DateField, TimeField } from '../../ui/forms/DateField';
import { FormScreen } from '../../ui/forms/Form';
import { createNumberSchema } from '../../ui/forms/numberSchema';
import { NumberField, TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid, Stack } from '../../ui/layout';
import { saveStrengthWorkout } from '../../use-cases/strength/workouts';
import { EntryList } from './EntryList';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, NAME_SCHEMA } from './fieldSchemas';

const WORKOUT_SCHEMA = z.object({
  title: NAME_SCHEMA,
  note: z.string().trim(),
  localDate: z.iso.date('Choose a date.'),
  minuteOfDay: z.number('Choose a time.'),
  durationMin: createNumberSchema({
    noun: 'a duration',
    unit: 'minutes',
    min: 0,
    max: DURATION_RANGE_SEC.max / 60,
    isInteger: true,
  }),
  entries: z.custom<DraftEntry[]>(),
});

interface WorkoutFormProps {
  readonly title: string;
  readonly workout: StrengthWorkout;
  readonly onSaved: () => void;
}

export function WorkoutForm({ title, workout, onSaved }: WorkoutFormProps): ReactNode {
  const session = useSession();
  const initialDurationMin = Math.round(workout.durationSec / 60);
  const form = useZodForm({
    schema: WORKOUT_SCHEMA,
    defaultValues: {
      ...getWallClockTime(workout),
      title: workout.title,
      note: workout.note,
      durationMin: String(initialDurationMin),
      entries: workout.entries.map(reopenEntry),
    },
    async onSubmit({ durationMin, ...values }) {
      const durationSec =
        durationMin === initialDurationMin ? workout.durationSec : durationMin * 60;
      await saveStrengthWorkout(session, { ...values, id: workout.id, durationSec });
      onSaved();
    },
  });
  const { field } = useController({ control: form.control, name: 'entries' });
  return (
    <FormScreen form={form} title={title} submitLabel="Save workout">
      <Stack>
        <TextField form={form} name="title" label="Name" maxLength={MAX_NAME_LENGTH} />
        <Grid columnCount={2}>
          <DateField form={form} name="localDate" label="Date" maxDate={useToday()} />
          <TimeField form={form} name="minuteOfDay" label="Start time" />
          <NumberField
            form={form}
            name="durationMin"
            label="Duration"
            unit="min"
            inputMode="numeric"
          />
        </Grid>
      </Stack>
      <EntryList
        workout={workout}
        entries={field.value}
        onChange={(change) => field.onChange(change(form.getValues('entries')))}
      />
      <TextField form={form} name="note" label="Note" multiline maxLength={MAX_NOTE_LENGTH} />
    </FormScreen>
  );
}
