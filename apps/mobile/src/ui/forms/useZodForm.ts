import { getUserMessage, UserFacingError } from '@cycling/core/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export interface SubmitBlocking {
  /** Refuses submission until the returned function is called: for input that `schema` cannot see. */
  readonly blockSubmit: () => () => void;
}

export interface ZodForm<Input extends FieldValues, Output>
  extends UseFormReturn<Input, unknown, Output>, SubmitBlocking {
  readonly submit: () => Promise<void>;
}

interface ZodFormOptions<Input extends FieldValues, Output> {
  readonly schema: z.ZodType<Output, Input>;
  readonly defaultValues: NoInfer<DefaultValues<Input>>;
  /** If it rejects, the input stays and `SubmitButton` shows the error. */
  readonly onSubmit: (values: NoInfer<Output>) => unknown;
}

export function useZodForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ZodFormOptions<Input, Output>): ZodForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { clearErrors } = form;
  const [submitBlocks] = useState(() => new Set<symbol>());
  const blockSubmit = useCallback(() => {
    const token = Symbol();
    submitBlocks.add(token);
    return () => {
      submitBlocks.delete(token);
      clearErrors('root');
    };
  }, [submitBlocks, clearErrors]);
  const submit = form.handleSubmit(async (values) => {
    if (submitBlocks.size > 0)
      return form.setError('root', { message: 'Correct the marked field first.' });
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof UserFacingError)) console.error(error);
      form.setError('root', { message: getUserMessage(error) });
    }
  });
  return { ...form, blockSubmit, submit: () => submit() };
}
