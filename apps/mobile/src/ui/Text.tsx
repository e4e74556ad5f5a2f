import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, TEXT_VARIANTS, type TextVariant, useColors } from './theme';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

/** On the web these become CSS classes once; an inline style is converted on every render. */
const STYLES = StyleSheet.create({ ...TEXT_VARIANTS, base: { flexShrink: 1 } });

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].fontSize > 24 ? 1.2 : 2}
      style={[STYLES.base, STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
