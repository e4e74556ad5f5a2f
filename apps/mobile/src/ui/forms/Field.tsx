import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Stack } from '../layout';
import { Text } from '../Text';

export interface FieldProps<Input extends FieldValues, Output> {
  readonly form: { readonly control: Control<Input, unknown, Output> };
  readonly name: FieldPath<Input>;
  readonly label: string;
  readonly hint?: string;
}

interface FieldFrameProps {
  readonly label: string;
  readonly hint?: string;
  readonly errorMessage?: string;
  readonly children: ReactNode;
}

/** The label above a control, and its error or hint below it. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactNode {
  const note = errorMessage ?? hint;
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </Stack>
  );
}
