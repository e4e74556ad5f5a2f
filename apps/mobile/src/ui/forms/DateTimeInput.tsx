import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDate, formatTimeOfDay } from '../format/dates';
import { padTwoDigits } from '../format/numbers';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { INPUT_FONT, INPUT_HEIGHT, useInputFrameStyle } from './Input';
import type { DateTimeInputProps } from './pickerProps';

export function DateTimeInput({
  label,
  mode,
  value,
  maxDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const frameStyle = useInputFrameStyle();
  const date = new Date(mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
  const pickerProps = {
    mode,
    value: date,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(
        mode === 'date'
          ? [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()]
              .map(padTwoDigits)
              .join('-')
          : [picked.getHours(), picked.getMinutes()].map(padTwoDigits).join(':'),
      ),
  };
  if (Platform.OS === 'ios') {
    return (
      <Row style={{ minHeight: INPUT_HEIGHT }}>
        <DateTimePicker accessibilityLabel={label} display="compact" {...pickerProps} />
      </Row>
    );
  }
  const text =
    mode === 'date' ? formatDate(value) : formatTimeOfDay(date.getHours() * 60 + date.getMinutes());
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={frameStyle}
    >
      <Text style={INPUT_FONT}>{text}</Text>
    </Touchable>
  );
}
