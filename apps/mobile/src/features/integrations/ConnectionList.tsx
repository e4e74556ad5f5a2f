import { type ReactNode, useEffect } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ErrorBanner } from '../../ui/Banner';
import { QueryView, Skeleton } from '../../ui/QueryView';
import { loadConnections } from '../../use-cases/uploads/connections';
import { ConnectionSection } from './ConnectionSection';
import { UploadQueueSection } from './UploadQueueSection';

/** Shows the cached connections at once, and asks the server for the current ones. */
export function ConnectionList(): ReactNode {
  const { uploads } = useSession();
  const lastSync = useObservable(uploads.lastSync);
  useEffect(() => void uploads.run(), [uploads]);
  return (
    <QueryView query={useRiderQuery(loadConnections, [])}>
      {(connections) => (
        <>
          <ErrorBanner error={lastSync?.error} onRetry={uploads.run} />
          {!lastSync && connections.length === 0 && <Skeleton height={120} />}
          <UploadQueueSection connections={connections} />
          {connections.map((connection) => (
            <ConnectionSection key={connection.platform} connection={connection} />
          ))}
        </>
      )}
    </QueryView>
  );
}
