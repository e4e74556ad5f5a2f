import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row, Stack, useIsWideLayout } from './layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';
import { useIsShortLayout } from './windowLayout';

export interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** Set by the enclosing sheet, which hides its panel while a sheet inside it is open. */
const SetParentHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

/**
 * A bottom sheet, or a centred dialog in a wide window. It is open while it is rendered. iOS presents
 * a second modal only from inside the first, so render a sheet's own dialogs among its children.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  const [isHidden, setIsHidden] = useState(false);
  const setParentHidden = use(SetParentHiddenContext);
  useLayoutEffect(() => {
    setParentHidden?.(true);
    return () => setParentHidden?.(false);
  }, [setParentHidden]);
  return (
    <SetParentHiddenContext value={setIsHidden}>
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
            paddingTop: insets.top + (isShortLayout ? SPACE.sm : SPACE.xl),
            backgroundColor: setParentHidden ? undefined : colors.scrim,
          }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            style={{
              flexShrink: 1,
              width: '100%',
              maxWidth: 520,
              opacity: isHidden ? 0 : 1,
              paddingBottom: insets.bottom,
              borderTopWidth: 6,
              borderColor: colors.accent,
              backgroundColor: colors.background,
            }}
          >
            <Row
              style={{
                paddingLeft: SPACE.lg,
                paddingRight: SPACE.xs,
                paddingVertical: isShortLayout ? 0 : SPACE.sm,
              }}
            >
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
              <Stack
                gap="sm"
                style={[
                  { paddingHorizontal: SPACE.lg },
                  isShortLayout
                    ? { paddingVertical: SPACE.sm }
                    : { paddingTop: SPACE.md, paddingBottom: SPACE.lg },
                ]}
              >
                {footer}
              </Stack>
            )}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </SetParentHiddenContext>
  );
}
