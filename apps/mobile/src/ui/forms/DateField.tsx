import type { LocalDate } from '@cycling/core/time/localDate';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { padTwoDigits } from '../format/numbers';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame, type FieldProps } from './Field';
import type { DateTimeInputProps } from './pickerProps';
import type { SubmitBlocking } from './useZodForm';

type PickerFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output> & {
  readonly form: SubmitBlocking;
};

interface FramedPickerProps extends Omit<DateTimeInputProps, 'onInputError'> {
  readonly form: SubmitBlocking;
  readonly hint?: string;
  readonly errorMessage?: string;
}

function FramedPicker({
  form: { blockSubmit },
  hint,
  errorMessage,
  ...inputProps
}: FramedPickerProps): ReactNode {
  const [inputError, setInputError] = useState<string | null>(null);
  // While the typed text is invalid, the form still holds an earlier value, which must not be saved.
  useEffect(() => (inputError === null ? undefined : blockSubmit()), [inputError, blockSubmit]);
  return (
    <FieldFrame label={inputProps.label} hint={hint} errorMessage={inputError ?? errorMessage}>
      <DateTimeInput {...inputProps} onInputError={setInputError} />
    </FieldFrame>
  );
}

/** The platform's date picker. The field's value is a `LocalDate`. */
export function DateField<Input extends FieldValues, Output>({
  name,
  ...props
}: PickerFieldProps<Input, Output> & { readonly maxDate?: LocalDate }): ReactNode {
  const { field, fieldState } = useController({ control: props.form.control, name });
  return (
    <FramedPicker
      {...props}
      mode="date"
      errorMessage={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** The platform's time picker. The field's value is the minute of the day. */
export function TimeField<Input extends FieldValues, Output>({
  name,
  ...props
}: PickerFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: props.form.control, name });
  return (
    <FramedPicker
      {...props}
      mode="time"
      errorMessage={fieldState.error?.message}
      value={[Math.floor(field.value / 60), field.value % 60].map(padTwoDigits).join(':')}
      onChange={(text) => field.onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)))}
    />
  );
}
