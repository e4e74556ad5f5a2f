import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { useRiderMutation } from '../../context/useRiderMutation';
import { ImportGuide } from '../../features/import/ImportGuide';
import { ImportResults } from '../../features/import/ImportResults';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';

export function ImportRidesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { rideImporter } = useSession();
  const state = useObservable(rideImporter.state);
  const fileImport = useRiderMutation(rideImporter.pickAndImportFiles);
  const hasNewRides = !!state && state.report.rideCounts.created > 0;
  const footer = state?.isRunning ? (
    <Button variant="secondary" label="Cancel import" onPress={rideImporter.stop} />
  ) : (
    <>
      {hasNewRides && (
        <Button
          label="Show history"
          onPress={() => navigate('Tabs', { screen: 'History' }, { pop: true })}
        />
      )}
      <Button
        variant={hasNewRides ? 'secondary' : 'primary'}
        icon={FolderOpen}
        label="Choose files"
        onPress={fileImport.run}
      />
    </>
  );
  return (
    <Screen title="Import rides" footer={footer}>
      {state ? <ImportResults {...state} /> : <ImportGuide />}
    </Screen>
  );
}
