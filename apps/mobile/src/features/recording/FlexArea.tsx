import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

export interface AreaSize {
  readonly width: number;
  readonly height: number;
}

interface FlexAreaProps {
  readonly style: ViewStyle;
  /** A lower area stays empty. */
  readonly minContentHeight?: number;
  readonly children: (size: AreaSize) => ReactNode;
}

/** Fills the space that its siblings leave, whatever its content, and passes that size to `children`. */
export function FlexArea({ style, minContentHeight = 1, children }: FlexAreaProps): ReactNode {
  const [size, setSize] = useState<AreaSize>({ width: 0, height: 0 });
  return (
    <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={StyleSheet.absoluteFill}>
        {size.height >= minContentHeight && children(size)}
      </View>
    </View>
  );
}
