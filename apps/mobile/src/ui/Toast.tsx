import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

interface Toast {
  readonly message: string;
  /** Such as "Undo". */
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const VISIBLE_DURATION_MS = 6000;
/** Clears a tab bar with a footer above it. */
const BOTTOM_OFFSET = 148;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return use(ToastContext)!;
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={{
            position: 'absolute',
            left: SPACE.lg,
            right: SPACE.lg,
            bottom: insets.bottom + BOTTOM_OFFSET,
            alignItems: 'center',
            pointerEvents: toast.action ? 'auto' : 'none',
          }}
        >
          <Row
            role="status"
            style={{
              maxWidth: '100%',
              paddingHorizontal: SPACE.lg,
              borderRadius: RADIUS,
              backgroundColor: colors.text,
            }}
          >
            <Text color="background" style={{ paddingVertical: SPACE.md }}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="heading" color="background">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Row>
        </View>
      )}
    </ToastContext>
  );
}
