import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../ui/Banner';
import type { LocationProblem } from '../../use-cases/recording/locationUpdates';

const CAUSES: Record<LocationProblem, string> = {
  denied: 'Location access is denied',
  unavailable: 'Location is switched off',
};

export function LocationNotice({ problem }: { readonly problem: LocationProblem }): ReactNode {
  const canOpenSettings = problem === 'denied' && Platform.OS !== 'web';
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      message={`${CAUSES[problem]}, so this ride is recorded without a map.`}
      action={
        canOpenSettings
          ? { label: 'Settings', onPress: () => void Linking.openSettings() }
          : undefined
      }
    />
  );
}
