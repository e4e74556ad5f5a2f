import type { ReactNode } from 'react';
import { MusicControls } from '../../features/music/MusicControls';
import { LiveRide } from '../../features/recording/LiveRide';

export function LiveRideScreen(): ReactNode {
  return <LiveRide accessory={<MusicControls />} />;
}
