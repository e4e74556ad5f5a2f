import Bike from 'lucide-react-native/icons/bike';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecorderState } from '../../context/useRecorderState';
import { formatDuration } from '../../ui/format/numbers';
import { Icon } from '../../ui/Icon';
import { CONTENT_STYLE } from '../../ui/ScreenFrame';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { STATUS_LABELS } from './rideStatus';

function MovingTime(): ReactNode {
  return (
    <Text variant="numeralSmall" color="onAccent">
      {formatDuration(useRecorderState(({ progress }) => progress.movingSec))}
    </Text>
  );
}

interface RideBarProps {
  readonly isRideShown: boolean;
  readonly onOpenRide: () => void;
}

/** Leads back to the ride in progress from below every other screen. A recovered ride opens by itself. */
export function RideBar({ isRideShown, onOpenRide }: RideBarProps): ReactNode {
  const { accent } = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const status = useRecorderState((state) => state.status);
  const openRide = useEffectEvent(onOpenRide);
  useEffect(() => {
    if (status === 'interrupted') openRide();
  }, [status]);

  if (isRideShown || status === 'idle') return null;
  return (
    // The bar covers the inset that the screen above leaves for the home indicator.
    <View
      style={{
        marginTop: -bottom,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: accent,
      }}
    >
      <Touchable
        aria-label={`${STATUS_LABELS[status]}. Back to the ride`}
        onPress={onOpenRide}
        style={[CONTENT_STYLE, { flexDirection: 'row', alignItems: 'center', gap: SPACE.md }]}
      >
        <Icon icon={Bike} color="onAccent" />
        <Text variant="heading" color="onAccent" numberOfLines={1} style={{ flex: 1 }}>
          {STATUS_LABELS[status]}
        </Text>
        <MovingTime />
        <Icon icon={ChevronUp} color="onAccent" />
      </Touchable>
    </View>
  );
}
