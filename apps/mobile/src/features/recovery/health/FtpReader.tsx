import { useMutation } from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { ErrorBanner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { readHealthFtp } from '../../../use-cases/health/healthConnection';

function FtpReader({ onFtpRead }: { readonly onFtpRead: (ftpW: number) => void }): ReactNode {
  const session = useSession();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => readHealthFtp(session),
    onSuccess: (ftpW) => onFtpRead(ftpW),
  });
  if (!session.services.healthSource?.hasFtp) return null;
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={HeartPulse}
        label="Read FTP from health"
        isBusy={isPending}
        onPress={mutate}
      />
      <ErrorBanner error={error} />
    </>
  );
}

/** Renders nothing where the health store has no FTP. */
export function renderFtpReader(onFtpRead: (ftpW: number) => void): ReactNode {
  return <FtpReader onFtpRead={onFtpRead} />;
}
