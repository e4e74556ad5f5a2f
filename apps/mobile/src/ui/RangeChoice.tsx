import type { ReactNode } from 'react';
import { Choice } from './Choice';

/** By day count. */
const RANGE_LABELS = {
  7: '1 wk',
  30: '1 mo',
  42: '6 wk',
  90: '3 mo',
  91: '3 mo',
  182: '6 mo',
  365: '1 yr',
  all: 'All',
} as const;

export type ChartRange = keyof typeof RANGE_LABELS;

interface RangeChoiceProps<T> {
  readonly ranges: readonly T[];
  readonly value: T;
  readonly onChange: (range: NoInfer<T>) => void;
}

/** Selects how many days a chart shows. */
export function RangeChoice<T extends ChartRange>({
  ranges,
  ...choiceProps
}: RangeChoiceProps<T>): ReactNode {
  const options = ranges.map((value) => ({ value, label: RANGE_LABELS[value] }));
  return <Choice label="Period" options={options} {...choiceProps} />;
}
