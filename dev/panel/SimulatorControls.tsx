import type { Runtime } from '@cycling/mobile/src/use-cases/runtime';
import type { ReactNode } from 'react';
import type { StandIns } from '../standIns';
import { BroadcastControls } from './BroadcastControls';
import { ClockControls } from './ClockControls';
import { DemoRiderControls } from './DemoRiderControls';
import { HealthControls } from './HealthControls';
import { RideControls } from './RideControls';
import { SignInHint } from './SignInHint';
import { SpotifyControls } from './SpotifyControls';
import { StoreControls } from './StoreControls';
import { TrainerControls } from './TrainerControls';
import { WatchControls } from './WatchControls';

export interface SimulatorProps {
  readonly runtime: Runtime;
  readonly standIns: StandIns;
}

export function SimulatorControls({ runtime, standIns }: SimulatorProps): ReactNode {
  return (
    <>
      <SignInHint runtime={runtime} />
      <DemoRiderControls runtime={runtime} />
      <StoreControls store={standIns.entitlementSource} />
      <ClockControls clock={standIns.clock} />
      <RideControls runtime={runtime} standIns={standIns} />
      <TrainerControls controlPoint={standIns.rideSimulator.trainerControlPoint} />
      <BroadcastControls peripheral={standIns.hrPeripheral} />
      <WatchControls watch={standIns.watchLink} />
      <HealthControls runtime={runtime} source={standIns.healthSource} />
      <SpotifyControls spotify={standIns.spotify} />
    </>
  );
}
