import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider, Stack } from './layout';
import { MAX_CONTENT_WIDTH, SPACE, useColors } from './theme';
import { useIsShortLayout } from './windowLayout';

/** The centred column of every screen. A virtualized list applies it to its rows. */
export const CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
};

export interface ScreenFrameProps {
  readonly children: ReactNode;
  /** Stays visible below the content and above the keyboard: the screen's main action. */
  readonly footer?: ReactNode;
  /** False where `children` fill the screen or scroll themselves, as a FlashList does. */
  readonly isScrollable?: boolean;
}

export function ScreenFrame({
  header,
  children,
  footer,
  isScrollable = true,
  hasBottomBar = false,
}: ScreenFrameProps & { readonly header: ReactNode; readonly hasBottomBar?: boolean }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const footerPadding = useIsShortLayout() ? SPACE.xs : SPACE.md;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {header}
      <View
        style={{
          flex: 1,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomBar ? 0 : insets.bottom,
        }}
      >
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              CONTENT_STYLE,
              { gap: SPACE.xl, paddingTop: SPACE.lg, paddingBottom: SPACE.xxl },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={{ flex: 1 }}>{children}</View>
        )}
        {footer && (
          <>
            <Divider />
            <Stack gap="sm" style={[CONTENT_STYLE, { paddingVertical: footerPadding }]}>
              {footer}
            </Stack>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export function useHeaderInsets(): ViewStyle {
  const { top, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingLeft: left, paddingRight: right };
}
