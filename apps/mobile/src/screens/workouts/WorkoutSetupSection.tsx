import type { RideType } from '@cycling/core/rides/streams';
import { hasPowerTargets, requiresFtp } from '@cycling/core/workouts/workout';
import type { ReactNode } from 'react';
import { useCurrentThresholds } from '../../context/useRider';
import { useRiderQuery } from '../../context/useRiderQuery';
import { CoachingSwitch } from '../../features/coaching/CoachingSwitch';
import { ErgSwitch } from '../../features/workouts/ErgSwitch';
import { WorkoutPicker } from '../../features/workouts/WorkoutPicker';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { loadWorkout } from '../../use-cases/workouts/library';

interface WorkoutSetupSectionProps {
  readonly rideType: RideType;
  readonly workoutId: string | null;
  readonly onSelect: (workoutId: string | undefined) => void;
  readonly onEnterFtp: () => void;
}

export function WorkoutSetupSection({
  rideType,
  workoutId,
  onSelect,
  onEnterFtp,
}: WorkoutSetupSectionProps): ReactNode {
  const query = useRiderQuery(loadWorkout, [workoutId], { keepsPreviousData: true });
  const { ftpW } = useCurrentThresholds();
  return (
    <Section
      title="Workout"
      gap="none"
      action={
        query.data && (
          <Button
            variant="quiet"
            label="Remove"
            accessibleLabel="Remove workout"
            onPress={() => onSelect(undefined)}
          />
        )
      }
    >
      <QueryView query={query} skeletonHeight={58}>
        {(workout) => (
          <>
            <WorkoutPicker workout={workout} onSelect={onSelect} />
            {workout && ftpW === null && requiresFtp(workout) && (
              <Banner
                tone="warning"
                title="This workout needs your FTP"
                message="If you don't know it, start with a guess such as 150 W. The ramp test then finds it."
                action={{ label: 'Enter FTP', onPress: onEnterFtp }}
              />
            )}
            {workout && rideType !== 'outdoor' && hasPowerTargets(workout) && <ErgSwitch />}
          </>
        )}
      </QueryView>
      <CoachingSwitch name="isVoiceEnabled" />
    </Section>
  );
}
