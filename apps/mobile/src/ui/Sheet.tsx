import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row, Stack, useIsWideLayout } from './layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

export interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/**
 * A bottom sheet, or a centred dialog in a wide window. It is open while it is rendered. iOS presents
 * a second modal only from inside the first, so render a sheet's own dialogs among its children.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: isWideLayout ? 'center' : 'flex-end',
          paddingTop: insets.top + SPACE.xl,
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={{
            flexShrink: 1,
            width: '100%',
            maxWidth: 520,
            paddingBottom: insets.bottom,
            borderTopWidth: 6,
            borderColor: colors.accent,
            backgroundColor: colors.background,
          }}
        >
          <Row style={{ paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.sm }}>
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={3}
              style={{ flex: 1 }}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: SPACE.lg,
              paddingHorizontal: SPACE.lg,
              paddingBottom: footer ? SPACE.sm : SPACE.xl,
            }}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={{ padding: SPACE.lg, paddingTop: SPACE.md }}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
