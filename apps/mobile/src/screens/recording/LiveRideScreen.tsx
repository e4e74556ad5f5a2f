import type { ReactNode } from 'react';
import { HrAlertBanner } from '../../features/coaching/HrAlertBanner';
import { MusicControls } from '../../features/music/MusicControls';
import { LiveRide } from '../../features/recording/LiveRide';
import { WearableNotices } from '../../features/wearables/WearableNotices';
import { IntervalPanel } from '../../features/workouts/live/IntervalPanel';
import { WorkoutNotices } from '../../features/workouts/live/WorkoutNotices';

export function LiveRideScreen(): ReactNode {
  const notices = (
    <>
      <WearableNotices />
      <HrAlertBanner />
      <WorkoutNotices />
    </>
  );
  return <LiveRide notices={notices} panel={<IntervalPanel />} accessory={<MusicControls />} />;
}
