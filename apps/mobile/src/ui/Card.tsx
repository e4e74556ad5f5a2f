import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, type Space, useColors } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  readonly children: ReactNode;
  /** A pressable card must not contain other controls. */
  readonly onPress?: () => void;
  readonly gap?: Space;
  readonly testID?: string;
}

/** A flat panel for one self-contained figure or offer. Longer content goes in a `Section`. */
export function Card({ onPress, gap = 'sm', ...props }: CardProps): ReactNode {
  const style: ViewStyle = {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACE[gap],
    padding: SPACE.md + 2,
    borderRadius: RADIUS,
    backgroundColor: useColors().panel,
  };
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style} {...props} />
  ) : (
    <View style={style} {...props} />
  );
}
