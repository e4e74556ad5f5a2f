import { type ReactNode, useState } from 'react';
import { Animated, Easing, type GestureResponderEvent, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';

const HOLD_DURATION_MS = 1000;

interface HoldButtonProps {
  readonly label: string;
  readonly isDisabled: boolean;
  readonly onHold: () => void;
  /** A browser's keyboard and screen reader can only click, never hold. */
  readonly onPressWithoutPointer: () => void;
}

/** `detail` is the click count of a DOM event, and is absent on phones. */
function isPressWithoutPointer({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && nativeEvent.detail === 0;
}

/** Acts after a long press, so that a bump or a drop of sweat cannot trigger it. */
export function HoldButton({
  label,
  isDisabled,
  onHold,
  onPressWithoutPointer,
}: HoldButtonProps): ReactNode {
  const { danger } = useColors();
  const showToast = useShowToast();
  const [progress] = useState(() => new Animated.Value(0));
  return (
    <Touchable
      disabled={isDisabled}
      delayLongPress={HOLD_DURATION_MS}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onHold}
      onLongPress={onHold}
      onPress={(event) =>
        isPressWithoutPointer(event)
          ? onPressWithoutPointer()
          : showToast({ message: 'Keep the button pressed for a second.' })
      }
      onPressIn={() =>
        Animated.timing(progress, {
          toValue: 1,
          duration: HOLD_DURATION_MS,
          easing: Easing.linear,
          useNativeDriver: false,
        }).start()
      }
      onPressOut={() => progress.setValue(0)}
      style={{
        flex: 1,
        paddingHorizontal: SPACE.md,
        borderWidth: 2,
        borderRadius: RADIUS,
        borderColor: danger,
      }}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            opacity: 0.35,
            backgroundColor: danger,
            transformOrigin: 'left',
            transform: [{ scaleX: progress }],
          },
        ]}
      />
      <Text
        variant="heading"
        color="danger"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={{ userSelect: 'none' }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
