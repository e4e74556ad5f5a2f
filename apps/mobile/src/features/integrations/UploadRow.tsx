import { type Connection, PLATFORM_NAMES } from '@cycling/api/connections';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import type { RideUpload } from '../../storage/uploads/uploadRepository';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useShowToast } from '../../ui/Toast';
import { ApiError } from '../../use-cases/apiClient';
import { cancelUpload, enqueueUpload } from '../../use-cases/uploads/uploads';

const STATUS_ICONS = {
  queued: Clock,
  pending: CloudUpload,
  delivered: CircleCheck,
  failed: CircleAlert,
};

interface UploadRowProps {
  readonly title: string;
  readonly upload: RideUpload;
  readonly connection: Connection | undefined;
}

function describeUpload({ upload, connection }: UploadRowProps, syncError: unknown): string {
  const name = PLATFORM_NAMES[upload.platform];
  if (upload.status === 'delivered') return 'Uploaded';
  if (upload.status === 'failed') return `Not uploaded to ${name}. ${upload.failureReason ?? ''}`;
  if (connection?.status === 'revoked') return `Waiting for you to reconnect ${name}`;
  if (upload.status === 'pending' || !(syncError instanceof ApiError))
    return `On its way to ${name}`;
  if (syncError.status === 401) return syncError.userMessage;
  return `Goes to ${name} when ${syncError.status === null ? 'you are online' : 'the server is ready'}`;
}

function UploadActions({ upload }: { readonly upload: RideUpload }): ReactNode {
  const { status, activityUrl } = upload;
  const name = PLATFORM_NAMES[upload.platform];
  const showToast = useShowToast();
  const retry = useRiderMutation(enqueueUpload);
  const cancellation = useRiderMutation(cancelUpload, () =>
    showToast({ message: 'Upload cancelled. You can start it again from the ride.' }),
  );
  const linkOpening = useRiderMutation((_session, url: string) => Linking.openURL(url));
  if (status === 'delivered') {
    // A restored backup can hold any text in activityUrl.
    if (!activityUrl || !/^https?:\/\//.test(activityUrl)) return null;
    return (
      <Button
        variant="quiet"
        icon={ExternalLink}
        label={`View on ${name}`}
        onPress={() => linkOpening.run(activityUrl)}
      />
    );
  }
  const description = `the upload of ${upload.title} to ${name}`;
  return (
    <Row gap="none">
      {status === 'failed' && (
        <IconButton
          icon={RotateCw}
          label={`Retry ${description}`}
          onPress={() => retry.run(upload)}
        />
      )}
      <IconButton
        icon={X}
        label={`Cancel ${description}`}
        onPress={() => cancellation.run(upload)}
      />
    </Row>
  );
}

export function UploadRow(props: UploadRowProps): ReactNode {
  const { title, upload } = props;
  const lastSync = useObservable(useSession().uploads.lastSync);
  return (
    <ListRow
      icon={STATUS_ICONS[upload.status]}
      isDestructive={upload.status === 'failed'}
      title={title}
      subtitle={describeUpload(props, lastSync?.error)}
      trailing={<UploadActions upload={upload} />}
    />
  );
}
