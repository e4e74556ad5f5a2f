import { useState } from 'react';
import type { z } from 'zod';

export interface SetCell {
  readonly text: string;
  /** Undefined while `text` is valid. */
  readonly errorMessage: string | undefined;
  readonly setText: (text: string) => void;
}

/** Reports every keystroke to `onChange`, and keeps the typed text for as long as it means `value`. */
export function useSetCell(
  value: number | null,
  schema: z.ZodType<number, string>,
  formatValue: (value: number) => string,
  onChange: (value: number | null) => void,
): SetCell {
  const [input, setInput] = useState<{ text: string; value: number | null } | null>(null);
  const text = input?.value === value ? input.text : value === null ? '' : formatValue(value);
  return {
    text,
    errorMessage: value ? undefined : schema.safeParse(text).error?.issues[0]?.message,
    setText(nextText) {
      const nextValue = schema.safeParse(nextText).data ?? null;
      setInput({ text: nextText, value: nextValue });
      onChange(nextValue);
    },
  };
}
