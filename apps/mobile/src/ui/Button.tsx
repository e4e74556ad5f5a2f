import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { foreground: 'text', background: null, border: 'text' },
  danger: { foreground: 'danger', background: null, border: 'danger' },
  quiet: { foreground: 'text', background: null, border: null },
} as const;

const HEIGHTS = { small: MIN_TARGET_SIZE, regular: 52, large: 68 };

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly size?: keyof typeof HEIGHTS;
  readonly icon?: IconSource;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  /** Shares the width of a `Row` equally. */
  readonly fill?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  readonly accessibleLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy,
  fill,
  accessibleLabel,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background, border } = VARIANTS[variant];
  const isQuiet = variant === 'quiet';
  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={{
        flex: fill ? 1 : undefined,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        minHeight: isQuiet ? MIN_TARGET_SIZE : HEIGHTS[size],
        paddingHorizontal: isQuiet ? SPACE.xs : SPACE.md,
        borderRadius: RADIUS,
        borderWidth: border ? 2 : 0,
        borderColor: border ? colors[border] : undefined,
        backgroundColor: background ? colors[background] : undefined,
      }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={size === 'large' ? 26 : 20} />
      )}
      <Text
        variant={isQuiet ? 'strong' : size === 'large' ? 'title' : 'heading'}
        color={foreground}
        align="center"
        style={
          isQuiet
            ? !icon && { textDecorationLine: 'underline' }
            : size === 'small' && { fontSize: 17 }
        }
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  readonly icon: IconSource;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
