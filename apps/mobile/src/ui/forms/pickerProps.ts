import type { LocalDate } from '@cycling/core/time/localDate';

export interface DateTimeInputProps {
  readonly label: string;
  readonly mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, by `mode`. */
  readonly value: string;
  readonly maxDate?: LocalDate;
  readonly onChange: (value: string) => void;
  /** Reports why typed text is not passed to `onChange`, and null once it is. Phone pickers never call it. */
  readonly onInputError: (message: string | null) => void;
}
