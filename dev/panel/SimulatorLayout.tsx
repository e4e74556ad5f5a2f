import { useIsWideLayout } from '@cycling/mobile/src/ui/layout';
import { Text } from '@cycling/mobile/src/ui/Text';
import { SPACE, useColors } from '@cycling/mobile/src/ui/theme';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { createPersistentState } from '../persistentState';
import { SimulatorControls, type SimulatorProps } from './SimulatorControls';

const PANEL_WIDTH = 320;
const HANDLE_LENGTH = 84;
const HANDLE_THICKNESS = 18;

/** Browser tests and screenshots set this to see the app alone. */
const isPanelHidden = createPersistentState('isPanelHidden', false).getSnapshot();

/** The app, with the collapsible panel beside it, or over it in a narrow window. */
export function SimulatorLayout({
  children,
  ...simulatorProps
}: SimulatorProps & { readonly children: ReactNode }): ReactNode {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const [isOpen, setIsOpen] = useState(isWideLayout);
  if (isPanelHidden) return children;
  return (
    <View style={{ flex: 1, flexDirection: 'row', overflow: 'hidden' }}>
      {children}
      {isOpen && (
        <View
          role="complementary"
          aria-label="Simulator"
          style={[
            {
              width: PANEL_WIDTH,
              borderLeftWidth: 2,
              borderColor: colors.info,
              backgroundColor: colors.background,
            },
            !isWideLayout && { position: 'absolute', top: 0, right: 0, bottom: 0 },
          ]}
        >
          <ScrollView contentContainerStyle={{ gap: SPACE.lg, padding: SPACE.lg }}>
            <Text variant="title">Simulator</Text>
            <SimulatorControls {...simulatorProps} />
          </ScrollView>
        </View>
      )}
      <Pressable
        role="button"
        aria-expanded={isOpen}
        hitSlop={SPACE.md}
        onPress={() => setIsOpen(!isOpen)}
        style={{
          position: 'absolute',
          top: '42%',
          right: (isOpen ? PANEL_WIDTH : 0) - (HANDLE_LENGTH - HANDLE_THICKNESS) / 2,
          width: HANDLE_LENGTH,
          height: HANDLE_THICKNESS,
          backgroundColor: colors.info,
          transform: [{ rotate: '-90deg' }],
        }}
      >
        <Text variant="label" color="background" align="center">
          Simulator
        </Text>
      </Pressable>
    </View>
  );
}
