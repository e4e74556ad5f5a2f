import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { useRecorderState } from '../../context/useRecorderState';
import { Button, type ButtonProps } from '../../ui/Button';

export function StartRideButton({
  variant,
  fill,
}: Pick<ButtonProps, 'variant' | 'fill'>): ReactNode {
  const { navigate } = useNavigation();
  const isIdle = useRecorderState(({ status }) => status === 'idle');
  return (
    <Button
      variant={isIdle ? variant : 'secondary'}
      fill={fill}
      icon={Bike}
      label={isIdle ? 'Start a ride' : 'Open ride'}
      onPress={() => (isIdle ? navigate('RideSetup') : navigate('LiveRide'))}
    />
  );
}
