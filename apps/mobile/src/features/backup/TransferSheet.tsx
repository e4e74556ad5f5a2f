import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatPercent } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Figure } from '../../ui/Stat';
import type { TransferOptions } from '../../use-cases/transferOptions';

interface TransferSheetProps {
  readonly title: string;
  readonly confirmLabel: string;
  readonly runTransfer: (options: TransferOptions) => Promise<void>;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Modal, because a backup or restore holds the database. Closing the sheet cancels the transfer. */
export function TransferSheet({
  title,
  confirmLabel,
  runTransfer,
  onClose,
  children,
}: TransferSheetProps): ReactNode {
  const abortController = useRef<AbortController>(null);
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => abortController.current?.abort(), []);
  const { mutate, isPending, error } = useMutation({ mutationFn: runTransfer });

  function startTransfer(): void {
    abortController.current = new AbortController();
    setFraction(0);
    mutate(
      { signal: abortController.current.signal, onProgress: setFraction },
      { onSuccess: onClose },
    );
  }

  const footer = (
    <>
      <Button label={confirmLabel} isBusy={isPending} onPress={startTransfer} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      {isPending && (
        <Stack gap="xs">
          <Figure value={formatPercent(fraction, 1)} />
          <ProgressBar label="Progress" fraction={fraction} />
        </Stack>
      )}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
