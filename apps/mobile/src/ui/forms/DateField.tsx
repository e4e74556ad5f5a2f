import type { LocalDate } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { padTwoDigits } from '../format/numbers';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame, type FieldProps } from './Field';

/** The platform's date picker. The field's value is a `LocalDate`. */
export function DateField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  maxDate,
}: FieldProps<Input, Output> & { readonly maxDate?: LocalDate }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        mode="date"
        label={label}
        value={field.value}
        maxDate={maxDate}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** The platform's time picker. The field's value is the minute of the day. */
export function TimeField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        mode="time"
        label={label}
        value={[Math.floor(field.value / 60), field.value % 60].map(padTwoDigits).join(':')}
        onChange={(text) =>
          field.onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)))
        }
      />
    </FieldFrame>
  );
}
