import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { type ColorName, FONTS, RADIUS, SPACE, useColors } from '../theme';

export const INPUT_HEIGHT = 48;
export const INPUT_FONT = { fontFamily: FONTS.strong, fontSize: 18 };

export function useInputFrameStyle(borderColor: ColorName = 'outline'): ViewStyle {
  const colors = useColors();
  return {
    minHeight: INPUT_HEIGHT + 2,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors[borderColor],
    backgroundColor: colors.background,
    boxShadow: borderColor === 'outline' ? undefined : `inset 0 0 0 1px ${colors[borderColor]}`,
  };
}

export interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  readonly label: string;
  readonly icon?: IconSource;
  readonly unit?: string;
  readonly isInvalid?: boolean;
  readonly ref?: Ref<TextInput>;
}

/** A text box outside a form, such as a search box. Forms use `TextField` and `NumberField`. */
export function Input({
  label,
  icon,
  unit,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="sm" style={useInputFrameStyle(isInvalid ? 'danger' : isFocused ? 'text' : 'outline')}>
      {icon && <Icon icon={icon} color="muted" size={20} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          INPUT_FONT,
          {
            flex: 1,
            minWidth: 0,
            minHeight: INPUT_HEIGHT,
            color: colors.text,
            outlineStyle: 'solid',
            outlineWidth: 0,
          },
          !props.value && { fontFamily: FONTS.regular },
          props.multiline && {
            minHeight: 88,
            paddingVertical: SPACE.md,
            fontFamily: FONTS.regular,
            textAlignVertical: 'top',
          },
          style,
        ]}
        {...props}
      />
      {unit !== undefined && (
        <Text color="muted" style={{ flexShrink: 0 }}>
          {unit}
        </Text>
      )}
    </Row>
  );
}
