import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { useObservable } from '../../../context/useObservable';
import { Banner } from '../../../ui/Banner';

export function WorkoutNotices(): ReactNode {
  const { workoutRunner } = useSession();
  const live = useObservable(workoutRunner.liveWorkout);
  const trainerFailure = useObservable(workoutRunner.trainerFailure);
  if (!live?.step) return null;
  return (
    <>
      {trainerFailure !== null && live.run.isErgEnabled && (
        <Banner tone="warning" message={`${trainerFailure} Use your gears.`} />
      )}
      {live.message && <Banner icon={MessageSquare} message={live.message.text} />}
    </>
  );
}
