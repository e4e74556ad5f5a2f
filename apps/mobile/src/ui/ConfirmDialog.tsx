import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** Makes cancelling the prominent choice. */
  readonly isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  readonly onConfirm: () => unknown;
  readonly onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button
        label={cancelLabel}
        variant={isDestructive ? 'primary' : 'secondary'}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      <ErrorBanner error={confirmation.error} />
    </Sheet>
  );
}
