import type { ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, TEXT_VARIANTS, useColors } from '../../ui/theme';
import type { SetCell } from './useSetCell';

export const SET_INPUT_WIDTH = 68;

interface SetInputProps {
  readonly label: string;
  readonly cell: SetCell;
  readonly inputMode: 'decimal' | 'numeric';
  readonly isLogged: boolean;
  readonly isInvalid: boolean;
  readonly ref: Ref<TextInput>;
  /** Makes the return key "Next". Without it, that key closes the keyboard. */
  readonly onSubmitEditing?: () => void;
}

export function SetInput({ label, cell, isLogged, isInvalid, ...props }: SetInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      {...props}
      aria-label={label}
      value={cell.text}
      onChangeText={cell.setText}
      enterKeyHint={props.onSubmitEditing ? 'next' : 'done'}
      submitBehavior={props.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={1.2}
      style={{
        fontFamily: TEXT_VARIANTS.numeral.fontFamily,
        fontSize: 22,
        width: SET_INPUT_WIDTH,
        height: MIN_TARGET_SIZE,
        padding: 0,
        textAlign: 'center',
        borderRadius: RADIUS,
        borderWidth: isInvalid ? 2 : isLogged ? 0 : 1,
        borderColor: isInvalid ? colors.danger : colors.outline,
        color: colors.text,
      }}
    />
  );
}
