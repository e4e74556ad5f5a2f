import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { ZodForm } from './useZodForm';

interface SubmitButtonProps<Input extends FieldValues, Output> {
  readonly form: ZodForm<Input, Output>;
  readonly label?: string;
}

/** The form's main button, with the error of a failed submission above it. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label = 'Save',
}: SubmitButtonProps<Input, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message !== undefined && <Banner tone="danger" message={errors.root.message} />}
      <Button label={label} isBusy={isSubmitting} onPress={form.submit} />
    </>
  );
}
