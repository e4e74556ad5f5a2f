import { RIDE_TYPES, type RideType } from '@cycling/core/rides/streams';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { ThresholdSheet } from '../../features/account/ThresholdSheet';
import { BroadcastRow } from '../../features/broadcast/BroadcastRow';
import { RideSetup } from '../../features/recording/RideSetup';
import { renderFtpReader } from '../../features/recovery/health/FtpReader';
import { SensorsSection } from '../../features/sensors/SensorsSection';
import { WearablesSection } from '../../features/wearables/WearablesSection';
import type { RideOptions } from '../../use-cases/recording/recording';
import { RIDE_SENSOR_KINDS } from '../../use-cases/recording/rideInputs';
import type { RiderSession } from '../../use-cases/riderSession';
import { loadWorkout } from '../../use-cases/workouts/library';
import { WorkoutSetupSection } from '../workouts/WorkoutSetupSection';

type RideSetupScreenProps = StaticScreenProps<{ type?: RideType; workoutId?: string } | undefined>;

export function RideSetupScreen({ route: { params } }: RideSetupScreenProps): ReactNode {
  const navigation = useNavigation();
  const savedSensors = useObservable(useSession().sensors.savedSensors);
  const canBroadcast = useSession().services.hrPeripheral !== null;
  const [isEnteringFtp, setIsEnteringFtp] = useState(false);
  const workoutId = params?.workoutId ?? null;
  const isTrainerWorkout =
    workoutId !== null && savedSensors.some(({ kind }) => kind === 'trainer');

  async function startRide(session: RiderSession, options: RideOptions): Promise<string | null> {
    const workout = await loadWorkout(session, workoutId);
    if (!workout) return session.recorder.startRide(options);
    const rideId = await session.workoutRunner.startWorkout(workout, options.type);
    setIsEnteringFtp(rideId === null);
    return rideId;
  }

  return (
    <RideSetup
      initialType={
        RIDE_TYPES.find((type) => type === params?.type) ??
        (isTrainerWorkout ? 'indoor' : undefined)
      }
      startRide={startRide}
    >
      {(rideType) => (
        <>
          <WorkoutSetupSection
            rideType={rideType}
            workoutId={workoutId}
            onSelect={(id) => navigation.dispatch(CommonActions.setParams({ workoutId: id }))}
            onEnterFtp={() => setIsEnteringFtp(true)}
          />
          <SensorsSection title="Sensors" kinds={RIDE_SENSOR_KINDS[rideType]} />
          {canBroadcast && rideType !== 'outdoor' && <BroadcastRow />}
          <WearablesSection />
          {isEnteringFtp && (
            <ThresholdSheet
              kind="ftpW"
              renderFtpReader={renderFtpReader}
              onClose={() => setIsEnteringFtp(false)}
            />
          )}
        </>
      )}
    </RideSetup>
  );
}
