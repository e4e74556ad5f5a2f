import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SPACE, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsTabRail } from '../ui/windowLayout';

/** A bottom bar, or a side rail in a wide or short window. */
export function TabBar({
  state,
  navigation,
  insets,
  icons,
}: BottomTabBarProps & { readonly icons: Record<string, IconSource> }): ReactNode {
  const colors = useColors();
  const isRail = useIsTabRail();
  return (
    <View
      role="tablist"
      style={[
        { paddingLeft: insets.left, paddingBottom: insets.bottom, backgroundColor: colors.bar },
        isRail
          ? { paddingTop: insets.top + SPACE.sm }
          : { flexDirection: 'row', paddingRight: insets.right },
      ]}
    >
      {state.routes.map(({ key, name }, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accent' : 'onBar';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[
              {
                alignItems: 'center',
                gap: 1,
                borderColor: isSelected ? colors.accent : colors.bar,
              },
              isRail
                ? { flexShrink: 1, width: 96, height: 72, borderLeftWidth: 4 }
                : { flex: 1, height: 58, borderTopWidth: 3 },
            ]}
          >
            <Icon icon={icons[name]!} color={color} />
            <Text
              variant="heading"
              color={color}
              allowFontScaling={false}
              style={{ fontSize: 14, lineHeight: 18, letterSpacing: 0.6 }}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
