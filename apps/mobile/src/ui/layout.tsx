import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type Space, useColors, WIDE_LAYOUT_WIDTH } from './theme';

interface FlexProps extends ViewProps {
  readonly gap?: Space;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the remaining room of its parent. */
  readonly fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      style={[
        { gap: SPACE[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ wrap, style, ...props }: FlexProps & { readonly wrap?: boolean }): ReactNode {
  return (
    <Stack
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}

interface GridProps {
  readonly columnCount: number;
  readonly gap?: Space;
  readonly children: ReactNode;
}

/** Equal columns; null and false children take no cell. */
export function Grid({ columnCount, gap = 'md', children }: GridProps): ReactNode {
  const padding = SPACE[gap] / 2;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -padding }}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ width: `${100 / columnCount}%`, padding }}>{child}</View>,
      )}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().hairline }} />;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
