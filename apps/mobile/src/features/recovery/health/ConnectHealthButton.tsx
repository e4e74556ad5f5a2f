import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { useObservable } from '../../../context/useObservable';
import { useRiderMutation } from '../../../context/useRiderMutation';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { connectHealthStore } from '../../../use-cases/health/healthConnection';
import { useHealthConnection } from './useHealthConnection';

/** Shown until the store has delivered data. The system asks only once, so after that it leads to help. */
export function ConnectHealthButton(): ReactNode {
  const { navigate } = useNavigation();
  const { services, healthSync } = useSession();
  const isSyncing = useObservable(healthSync).status === 'syncing';
  const { data: connection } = useHealthConnection();
  const request = useRiderMutation(connectHealthStore);
  if (connection !== 'disconnected' && connection !== 'empty') return null;
  return (
    <>
      {connection === 'empty' && !isSyncing && (
        <Text role="status">
          {services.healthSource?.name} has sent nothing yet. Check what the app may read.
        </Text>
      )}
      <Button
        variant="secondary"
        size="small"
        icon={HeartPulse}
        label="Connect health data"
        isBusy={request.isPending || isSyncing}
        onPress={connection === 'empty' ? () => navigate('HealthData') : request.run}
      />
    </>
  );
}
