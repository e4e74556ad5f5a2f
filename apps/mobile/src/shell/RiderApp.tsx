import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createQueryClient, startQueryInvalidation } from '../context/riderQueries';
import { SessionContext } from '../context/runtimeContext';
import { CurrentRiderContext } from '../context/useRider';
import { useRiderQuery } from '../context/useRiderQuery';
import { UpgradeProvider } from '../features/subscription/UpgradeProvider';
import { ToastProvider } from '../ui/Toast';
import { loadCurrentRider } from '../use-cases/account/profile';
import type { RiderSession } from '../use-cases/riderSession';
import { FailureView } from './FailureView';
import { LaunchView } from './LaunchView';
import { Navigation } from './Navigation';

export { createRiderSession } from './createRiderSession';

function CurrentRiderProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { data: rider, error, refetch } = useRiderQuery(loadCurrentRider, []);
  if (rider === undefined)
    return error ? <FailureView error={error} onRetry={refetch} /> : <LaunchView />;
  return <CurrentRiderContext value={rider}>{children}</CurrentRiderContext>;
}

export default function RiderApp({
  session,
  sessionNumber,
}: {
  readonly session: RiderSession;
  readonly sessionNumber: number;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useLayoutEffect(() => startQueryInvalidation(session, queryClient), [session, queryClient]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <UpgradeProvider>
            <CurrentRiderProvider>
              <Navigation isFirstSession={sessionNumber === 1} />
            </CurrentRiderProvider>
          </UpgradeProvider>
        </ToastProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
