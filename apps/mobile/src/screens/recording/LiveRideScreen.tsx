import type { ReactNode } from 'react';
import { HrAlertBanner } from '../../features/coaching/HrAlertBanner';
import { MusicControls } from '../../features/music/MusicControls';
import { LiveRide } from '../../features/recording/LiveRide';
import { IntervalPanel } from '../../features/workouts/live/IntervalPanel';

export function LiveRideScreen(): ReactNode {
  const panel = (
    <>
      <HrAlertBanner />
      <IntervalPanel />
    </>
  );
  return <LiveRide panel={panel} accessory={<MusicControls />} />;
}
