import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputProps;

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Holds text; `createNumberSchema` parses it. Pass `inputMode="numeric"` for whole numbers. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField inputMode="decimal" selectTextOnFocus maxLength={12} {...props} />;
}
