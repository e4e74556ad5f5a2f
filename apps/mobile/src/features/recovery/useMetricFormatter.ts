import type { ValueRange } from '@cycling/core/limits';
import { useMemo } from 'react';
import { useRider } from '../../context/useRider';
import { formatNumber, MISSING_VALUE, padTwoDigits } from '../../ui/format/numbers';
import { type Metric, METRICS } from './metrics';

export type RangePosition = 'below' | 'within' | 'above';

interface MetricFormatter {
  readonly unit: string;
  /** From the stored value to `unit`. */
  readonly convertValue: (value: number) => number;
  readonly formatValue: (value: number | null) => string;
  readonly formatRange: (range: ValueRange) => string;
  /** A value that is shown as equal to a bound is within the range. */
  readonly getPosition: (value: number, range: ValueRange) => RangePosition;
}

function createMetricFormatter(metric: Metric, usesFahrenheit: boolean): MetricFormatter {
  const { unit, fractionDigits } = METRICS[metric];
  const isFahrenheit = usesFahrenheit && unit === '°C';

  function convertValue(value: number): number {
    if (isFahrenheit) return value * 1.8 + (metric === 'temperatureC' ? 32 : 0);
    return metric === 'sleepMin' ? value / 60 : value;
  }

  function formatValue(value: number | null): string {
    if (value === null) return MISSING_VALUE;
    if (metric !== 'sleepMin') return formatNumber(convertValue(value), fractionDigits);
    const minutes = Math.round(value);
    return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
  }

  return {
    unit: isFahrenheit ? '°F' : unit,
    convertValue,
    formatValue,
    formatRange: ({ min, max }) => [min, max].map(formatValue).join(min < 0 ? ' to ' : '–'),
    getPosition(value, { min, max }) {
      if (value < min && formatValue(value) !== formatValue(min)) return 'below';
      return value > max && formatValue(value) !== formatValue(max) ? 'above' : 'within';
    },
  };
}

export function useMetricFormatter(metric: Metric): MetricFormatter {
  const usesFahrenheit = useRider().weightUnit === 'lb';
  return useMemo(() => createMetricFormatter(metric, usesFahrenheit), [metric, usesFahrenheit]);
}
