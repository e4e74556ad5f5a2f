import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';
import { INPUT_FONT, INPUT_HEIGHT, useInputFrameStyle } from './Input';
import type { DateTimeInputProps } from './pickerProps';

export function DateTimeInput({
  label,
  mode,
  value,
  maxDate = '2199-12-31',
  onChange,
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
        {...(mode === 'date' && { min: '1970-01-01', max: maxDate })}
        onBlur={() => setDraft(null)}
        onChange={({ target }) => {
          setDraft(target.validity.valid ? null : target.value);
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
