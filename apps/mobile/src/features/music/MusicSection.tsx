import Music from 'lucide-react-native/icons/music';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Badge } from '../../ui/Badge';
import type { MusicPlayer } from '../../use-cases/music/musicPlayer';

function SpotifySection({ player }: { readonly player: MusicPlayer }): ReactNode {
  const { isConnected, error } = useObservable(player);
  const connection = useRiderMutation(player.connectAccount);
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  return (
    <Section
      title="Spotify"
      gap="none"
      action={isConnected && <Badge tone="positive" label="Connected" />}
    >
      {error?.problem === 'expired' && (
        <Banner
          tone="warning"
          message="Spotify has ended the connection. Connect again to get the controls back."
        />
      )}
      <ListRow
        icon={Music}
        title="Music on your rides"
        subtitle="See what is playing. With Premium, pause and skip too."
        trailing={
          !isConnected && (
            <Button
              variant="secondary"
              size="small"
              label="Connect"
              accessibleLabel="Connect Spotify"
              isBusy={connection.isPending}
              onPress={connection.run}
            />
          )
        }
      />
      {isConnected && (
        <ListRow
          isDestructive
          icon={Unplug}
          title="Disconnect Spotify"
          onPress={() => setIsDisconnecting(true)}
        />
      )}
      {isDisconnecting && (
        <ConfirmDialog
          isDestructive
          title="Disconnect Spotify?"
          message="The controls disappear from your rides on this device. To withdraw access everywhere, remove the app under Manage apps in your Spotify account."
          confirmLabel="Disconnect"
          onConfirm={player.disconnectAccount}
          onClose={() => setIsDisconnecting(false)}
        />
      )}
    </Section>
  );
}

export function MusicSection(): ReactNode {
  const { music } = useSession();
  return music && <SpotifySection player={music} />;
}
