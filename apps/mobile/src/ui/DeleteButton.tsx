import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  /** With a question mark, it is also the title of the confirmation. */
  readonly label: string;
  /** Says what deleting does. */
  readonly message: string;
  readonly onConfirm: () => unknown;
}

export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" size="small" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`${label}?`}
          confirmLabel="Delete"
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
