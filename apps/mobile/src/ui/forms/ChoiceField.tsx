import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Choice, type ChoiceProps } from '../Choice';
import { FieldFrame, type FieldProps } from './Field';

export function ChoiceField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  ...choiceProps
}: FieldProps<Input, Output> &
  Pick<ChoiceProps<string | number>, 'options' | 'layout'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Choice<string | number>
        label={label}
        value={field.value}
        onChange={field.onChange}
        {...choiceProps}
      />
    </FieldFrame>
  );
}
