import { type Connection, PLATFORM_NAMES } from '@cycling/api/connections';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Badge } from '../../ui/Badge';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { disconnectPlatform, setAutoUpload } from '../../use-cases/uploads/connections';
import { ConnectButton } from './ConnectButton';

interface ConnectionProps {
  readonly connection: Connection;
}

function ConnectionSettings({ connection }: ConnectionProps): ReactNode {
  const { platform, authMethod, athleteName, autoUpload } = connection;
  const name = PLATFORM_NAMES[platform];
  const session = useSession();
  const autoUploadChange = useRiderMutation(setAutoUpload);
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const effect =
    authMethod === 'oauth' ? 'This app loses its access' : 'This app deletes its copy of your key';
  return (
    <>
      <SwitchRow
        icon={CloudUpload}
        title="Upload automatically"
        subtitle="Rides that you record here, never imported ones."
        value={autoUpload}
        isDisabled={autoUploadChange.isPending}
        onChange={(value) => autoUploadChange.run(platform, value)}
      />
      <ListRow
        isDestructive
        icon={Unplug}
        title={`Disconnect ${name}`}
        subtitle={athleteName ?? undefined}
        onPress={() => setIsDisconnecting(true)}
      />
      {isDisconnecting && (
        <ConfirmDialog
          isDestructive
          title={`Disconnect ${name}?`}
          message={`${effect}, and uploads that are still waiting are cancelled. Rides that are already on ${name} stay there.`}
          confirmLabel="Disconnect"
          onConfirm={() => disconnectPlatform(session, platform)}
          onClose={() => setIsDisconnecting(false)}
        />
      )}
    </>
  );
}

export function ConnectionSection({ connection }: ConnectionProps): ReactNode {
  const { platform, status } = connection;
  const name = PLATFORM_NAMES[platform];
  const connectButton = <ConnectButton connection={connection} />;
  return (
    <Section
      title={name}
      gap="none"
      action={status === 'connected' && <Badge tone="positive" label="Connected" />}
    >
      {status === 'disconnected' && (
        <ListRow
          icon={CloudUpload}
          title="Upload your rides"
          subtitle="When you finish, or once you are back online."
          trailing={connectButton}
        />
      )}
      {status === 'revoked' && (
        <ListRow
          icon={TriangleAlert}
          title="Access has ended"
          subtitle="Your uploads wait until you reconnect."
          trailing={connectButton}
        />
      )}
      {status !== 'disconnected' && <ConnectionSettings connection={connection} />}
    </Section>
  );
}
