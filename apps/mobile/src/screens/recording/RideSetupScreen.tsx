import { RIDE_TYPES, type RideType } from '@cycling/core/rides/streams';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RideSetup } from '../../features/recording/RideSetup';
import { SensorsSection } from '../../features/sensors/SensorsSection';
import { RIDE_SENSOR_KINDS } from '../../use-cases/recording/rideInputs';

type RideSetupScreenProps = StaticScreenProps<{ type?: RideType; workoutId?: string } | undefined>;

export function RideSetupScreen({ route: { params } }: RideSetupScreenProps): ReactNode {
  return (
    <RideSetup initialType={RIDE_TYPES.find((type) => type === params?.type)}>
      {(rideType) => <SensorsSection title="Sensors" kinds={RIDE_SENSOR_KINDS[rideType]} />}
    </RideSetup>
  );
}
