import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { RideUploadsSection } from '../../features/integrations/RideUploadsSection';
import { FtpSuggestionCard } from '../../features/load/FtpSuggestionCard';
import { HrRecoveryNotice } from '../../features/recording/HrRecoveryNotice';
import { BestEffortsSection } from '../../features/rides/BestEffortsSection';
import { ExportRideButton } from '../../features/rides/ExportRideButton';
import { LapsSection } from '../../features/rides/LapsSection';
import { RideActionsSection } from '../../features/rides/RideActionsSection';
import { RideAverages, RideLoadSection, RideTotalsSection } from '../../features/rides/RideFigures';
import { RideLoader } from '../../features/rides/RideLoader';
import { RideOverview } from '../../features/rides/RideOverview';
import { RideTimeline } from '../../features/rides/RideTimeline';
import { RideZoneSections } from '../../features/rides/RideZoneSections';
import { PlannedVersusActual } from '../../features/workouts/PlannedVersusActual';
import { IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { RIDE_TYPE_STYLES } from '../../ui/rideTypes';
import { Screen } from '../../ui/Screen';

export function RideDetailScreen({ route }: StaticScreenProps<{ rideId: string }>): ReactNode {
  const { rideId } = route.params;
  const { navigate } = useNavigation();
  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit ride"
        onPress={() => navigate('EditRide', { rideId })}
      />
      <ExportRideButton rideId={rideId} />
    </>
  );
  return (
    <RideLoader rideId={rideId}>
      {(ride) => (
        <Screen key={rideId} title={RIDE_TYPE_STYLES[ride.type].name} actions={actions}>
          <HrRecoveryNotice rideId={rideId} />
          <Stack gap="sm">
            <RideOverview ride={ride} />
            <RideAverages ride={ride} />
          </Stack>
          <FtpSuggestionCard rideId={rideId} />
          <PlannedVersusActual rideId={rideId} />
          <RideTimeline ride={ride} />
          {ride.source !== 'manual' && <RideUploadsSection rideId={rideId} />}
          <RideLoadSection ride={ride} />
          <RideTotalsSection ride={ride} />
          <RideZoneSections ride={ride} />
          <BestEffortsSection rideId={rideId} />
          <LapsSection rideId={rideId} />
          <RideActionsSection ride={ride} />
        </Screen>
      )}
    </RideLoader>
  );
}
