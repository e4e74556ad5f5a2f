import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../format/dates';
import { useColors } from '../theme';
import { INPUT_FONT, INPUT_HEIGHT, useInputFrameStyle } from './Input';
import type { DateTimeInputProps } from './pickerProps';

const MIN_DATE = '1970-01-01';

function getInputError({ validity, type, max }: HTMLInputElement): string | null {
  if (validity.rangeOverflow) return `Enter ${formatDate(max)} or earlier.`;
  if (validity.rangeUnderflow) return `Enter ${formatDate(MIN_DATE)} or later.`;
  return validity.valid ? null : `Enter a valid ${type}.`;
}

export function DateTimeInput({
  label,
  mode,
  value,
  maxDate = '2199-12-31',
  onChange,
  onInputError,
}: DateTimeInputProps): ReactNode {
  const colors = useColors();
  // Typing passes through incomplete and out-of-range values, which must not reach the form.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <View style={useInputFrameStyle(draft === null ? 'outline' : 'danger')}>
      <input
        required
        aria-label={label}
        type={mode}
        value={draft ?? value}
        {...(mode === 'date' && { min: MIN_DATE, max: maxDate })}
        onChange={({ target }) => {
          setDraft(target.validity.valid ? null : target.value);
          onInputError(getInputError(target));
          if (target.validity.valid) onChange(target.value);
        }}
        style={{
          ...INPUT_FONT,
          height: INPUT_HEIGHT,
          minWidth: 0,
          padding: 0,
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme: 'light dark',
          outline: 0,
        }}
      />
    </View>
  );
}
