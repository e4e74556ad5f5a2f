import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../../context/runtimeContext';

/** Opens the saved ride, or returns to the tabs after a discard, whatever ended the ride. */
export function useLeaveOnRideEnd(): void {
  const { recorder } = useSession();
  const navigation = useNavigation();
  useEffect(
    () =>
      recorder.onEvent((event) => {
        if (event.type === 'finished' || event.type === 'discarded')
          navigation.dispatch(StackActions.popToTop());
        if (event.type === 'finished')
          navigation.navigate('RideDetail', { rideId: event.savedRideId });
      }),
    [recorder, navigation],
  );
}
