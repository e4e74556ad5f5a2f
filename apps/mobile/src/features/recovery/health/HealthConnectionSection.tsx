import { createInstantInZone } from '@cycling/core/time/instant';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { useObservable } from '../../../context/useObservable';
import { useToday } from '../../../context/useRider';
import { useRiderMutation } from '../../../context/useRiderMutation';
import type { HealthSource } from '../../../services/health';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { EmptyState } from '../../../ui/EmptyState';
import { formatTime } from '../../../ui/format/dates';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { QueryView } from '../../../ui/QueryView';
import { Section } from '../../../ui/Section';
import {
  connectHealthStore,
  disconnectHealthStore,
} from '../../../use-cases/health/healthConnection';
import { EnterSleepButton, MorningReadingButton } from '../ManualEntryButtons';
import { ReceivedDataSection } from './ReceivedDataSection';
import { SyncStatus } from './SyncStatus';
import { useHealthConnection } from './useHealthConnection';

interface SourceProps {
  readonly source: HealthSource;
}

function ConnectionOffer({ source }: SourceProps): ReactNode {
  const request = useRiderMutation(connectHealthStore);
  const settings = useRiderMutation(() => source.openSettings());
  return (
    <EmptyState
      icon={HeartPulse}
      title={source.name}
      message="Bring in the last year of sleep, vitals, weight, meals and rides from your watch, ring and other apps."
    >
      <Button label="Connect health data" isBusy={request.isPending} onPress={request.run} />
      {!!request.error && (
        <Button variant="secondary" label={`Open ${source.name}`} onPress={settings.run} />
      )}
    </EmptyState>
  );
}

function ConnectedStore({
  source,
  isEmpty,
}: SourceProps & { readonly isEmpty: boolean }): ReactNode {
  const session = useSession();
  const { status, syncedAtMs } = useObservable(session.healthSync);
  const settings = useRiderMutation(() => source.openSettings());
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const lastSync = syncedAtMs
    ? `Last synced at ${formatTime(createInstantInZone(syncedAtMs, session.services.clock))}`
    : undefined;
  return (
    <Section title={source.name} action={!isEmpty && <Badge label="Connected" tone="positive" />}>
      <SyncStatus />
      {isEmpty && status === 'idle' && (
        <Banner
          title="No data has arrived"
          message={`Either ${source.name} holds none, or this app may not read it. Choose "Change access", find this app in the list of apps, and turn on what you want to share.`}
        />
      )}
      <Stack gap="none">
        <ListRow
          icon={RefreshCw}
          title="Sync now"
          subtitle={status === 'syncing' ? 'Syncing…' : lastSync}
          onPress={session.healthSync.syncNow}
        />
        <ListRow
          icon={ShieldCheck}
          title="Change access"
          subtitle={`Opens ${source.name}`}
          onPress={settings.run}
        />
        <ListRow
          icon={Unplug}
          title="Disconnect"
          isDestructive
          onPress={() => setIsDisconnecting(true)}
        />
      </Stack>
      {isDisconnecting && (
        <ConfirmDialog
          isDestructive
          title={`Disconnect ${source.name}?`}
          message="The app stops reading and writing. What it has already read stays on this device."
          confirmLabel="Disconnect"
          onConfirm={() => disconnectHealthStore(session)}
          onClose={() => setIsDisconnecting(false)}
        />
      )}
    </Section>
  );
}

export function HealthConnectionSection(): ReactNode {
  const source = useSession().services.healthSource;
  const today = useToday();
  const query = useHealthConnection();
  if (!source) {
    return (
      <EmptyState
        icon={HeartPulse}
        title="No health store here"
        message="Apple Health and Health Connect work in the phone app. On this device, take a morning reading with a chest strap and enter your sleep."
      >
        <MorningReadingButton />
        <EnterSleepButton wakeDate={today} />
      </EmptyState>
    );
  }
  return (
    <QueryView query={query} skeletonHeight={240}>
      {(connection) =>
        connection === 'disconnected' ? (
          <ConnectionOffer source={source} />
        ) : (
          <>
            <ConnectedStore source={source} isEmpty={connection === 'empty'} />
            {connection === 'connected' && <ReceivedDataSection />}
          </>
        )
      }
    </QueryView>
  );
}
