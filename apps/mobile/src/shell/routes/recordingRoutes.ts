import { BroadcastScreen } from '../../screens/recording/BroadcastScreen';
import { LiveRideScreen } from '../../screens/recording/LiveRideScreen';
import { RideSetupScreen } from '../../screens/recording/RideSetupScreen';
import { SensorsScreen } from '../../screens/recording/SensorsScreen';

export const RECORDING_ROUTES = {
  RideSetup: RideSetupScreen,
  // Wiping rain off the screen must not swipe the ride away.
  LiveRide: { screen: LiveRideScreen, options: { gestureEnabled: false } },
  Sensors: SensorsScreen,
  Broadcast: BroadcastScreen,
};
