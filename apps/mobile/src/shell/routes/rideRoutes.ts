import { AddRideScreen } from '../../screens/rides/AddRideScreen';
import { EditRideScreen } from '../../screens/rides/EditRideScreen';
import { RideDetailScreen } from '../../screens/rides/RideDetailScreen';
import { TrimRideScreen } from '../../screens/rides/TrimRideScreen';

export const RIDE_ROUTES = {
  RideDetail: { screen: RideDetailScreen, linking: 'rides/:rideId' },
  EditRide: { screen: EditRideScreen, linking: 'rides/:rideId/edit' },
  TrimRide: { screen: TrimRideScreen, linking: 'rides/:rideId/trim' },
  AddRide: AddRideScreen,
};
