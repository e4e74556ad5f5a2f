import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { ConfirmDialog } from '../ConfirmDialog';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';
import type { ZodForm } from './useZodForm';

function DiscardDialog(props: {
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}): ReactNode {
  return (
    <ConfirmDialog
      isDestructive
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}

interface FormProps<Input extends FieldValues, Output> {
  readonly form: ZodForm<Input, Output>;
  readonly title: string;
  readonly submitLabel?: string;
  readonly children: ReactNode;
}

/** A short form in a sheet. It asks before it discards typed input. Close it from `onSubmit`. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: FormProps<Input, Output> & { readonly onClose: () => void }): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      {children}
      {isConfirming && <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}

/** A form on its own screen. It asks before it discards typed input. Leave it from `onSubmit`. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  actions,
  summary,
  children,
}: FormProps<Input, Output> & {
  readonly actions?: ReactNode;
  /** A live result of the input, which stays visible above the submit button. */
  readonly summary?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));
  return (
    <Screen
      title={title}
      actions={actions}
      footer={
        <>
          {summary}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {children}
      {blockedAction && (
        <DiscardDialog
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
