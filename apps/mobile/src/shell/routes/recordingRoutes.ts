import { BroadcastScreen } from '../../screens/recording/BroadcastScreen';
import { LiveRideScreen } from '../../screens/recording/LiveRideScreen';
import { RideSetupScreen } from '../../screens/recording/RideSetupScreen';
import { SensorsScreen } from '../../screens/recording/SensorsScreen';
import { WearablesScreen } from '../../screens/recording/WearablesScreen';

export const RECORDING_ROUTES = {
  RideSetup: RideSetupScreen,
  // Wiping rain off the screen must not swipe the ride away.
  LiveRide: { screen: LiveRideScreen, options: { gestureEnabled: false } },
  Sensors: SensorsScreen,
  Wearables: WearablesScreen,
  Broadcast: BroadcastScreen,
};
