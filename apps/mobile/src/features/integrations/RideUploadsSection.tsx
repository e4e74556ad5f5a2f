import { type Connection, PLATFORM_NAMES } from '@cycling/api/connections';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactNode } from 'react';
import { useRiderMutation } from '../../context/useRiderMutation';
import { useRiderQuery } from '../../context/useRiderQuery';
import type { UploadKey } from '../../storage/uploads/schema';
import type { RideUpload } from '../../storage/uploads/uploadRepository';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { loadConnections } from '../../use-cases/uploads/connections';
import { enqueueUpload, loadUploads } from '../../use-cases/uploads/uploads';
import { ConnectButton } from './ConnectButton';
import { UploadRow } from './UploadRow';

function ManualUploadRow({ rideId, platform }: UploadKey): ReactNode {
  const upload = useRiderMutation(enqueueUpload);
  return (
    <ListRow
      icon={CloudOff}
      title={PLATFORM_NAMES[platform]}
      subtitle="Not uploaded"
      trailing={
        <Button
          variant="secondary"
          size="small"
          label="Upload"
          accessibleLabel={`Upload to ${PLATFORM_NAMES[platform]}`}
          onPress={() => upload.run({ rideId, platform })}
        />
      }
    />
  );
}

/** Renders nothing for a rider who has connected no platform. */
export function RideUploadsSection({ rideId }: { readonly rideId: string }): ReactNode {
  const { data: connections = [] } = useRiderQuery(loadConnections, []);
  const { data: uploads, error, refetch } = useRiderQuery(loadUploads, [rideId]);
  if (!uploads) return <ErrorBanner error={error} onRetry={refetch} />;
  const findUpload = ({ platform }: Connection): RideUpload | undefined =>
    uploads.find((upload) => upload.platform === platform);
  const shownConnections = connections.filter(
    (connection) => connection.status !== 'disconnected' || findUpload(connection),
  );
  if (shownConnections.length === 0) return null;
  return (
    <Section title="Uploads" gap="xs">
      {shownConnections.map((connection) => {
        const { platform, status } = connection;
        const upload = findUpload(connection);
        if (!upload) return <ManualUploadRow key={platform} rideId={rideId} platform={platform} />;
        return (
          <Fragment key={platform}>
            <UploadRow title={PLATFORM_NAMES[platform]} upload={upload} connection={connection} />
            {status !== 'connected' && upload.status !== 'delivered' && (
              <ConnectButton connection={connection} />
            )}
          </Fragment>
        );
      })}
    </Section>
  );
}
