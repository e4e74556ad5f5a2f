import { fromEpochDay, MS_PER_DAY } from '@cycling/core/time/localDate';
import { formatDate } from '../format/dates';
import { formatDuration, formatDurationWords, formatTrimmed } from '../format/numbers';
import type { ChartPoint, ChartSpec, XAxis } from './chartSpec';

export interface Scale {
  readonly min: number;
  readonly max: number;
  readonly ticks: readonly number[];
  readonly formatTick: (value: number) => string;
}

const MAX_TICK_COUNT = 5;
const DURATION_STEPS_SEC = [1, 5, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400, 43_200];
const DAY_STEPS = [1, 2, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60];
/** Epoch day 4 is a Monday. */
const MONDAY_EPOCH_DAY = 4;

function getDecimalStep(span: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(span / MAX_TICK_COUNT));
  return (
    magnitude * ([1, 2, 5].find((factor) => span / (factor * magnitude) < MAX_TICK_COUNT) ?? 10)
  );
}

function listMultiples(min: number, max: number, step: number, origin = 0): number[] {
  const firstIndex = Math.ceil((min - origin) / step - 1e-9);
  const lastIndex = Math.floor((max - origin) / step + 1e-9);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => origin + (firstIndex + index) * step,
  );
}

function getExtent(values: readonly number[]): [min: number, max: number] {
  if (values.length === 0) return [0, 1];
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return max - min < 1e-9 ? [min === 0 ? 0 : min - 1, max + 1] : [min, max];
}

function createDateTicks(min: number, max: number): Pick<Scale, 'ticks' | 'formatTick'> {
  const dayStep = DAY_STEPS.find((step) => (max - min) / step < MAX_TICK_COUNT);
  if (dayStep) {
    return {
      ticks: listMultiples(min, max, dayStep, MONDAY_EPOCH_DAY),
      formatTick: (day) => formatDate(fromEpochDay(day), 'dayMonth'),
    };
  }
  const [firstMonth, lastMonth] = [min - 1, max].map((day) => {
    const date = new Date(day * MS_PER_DAY);
    return date.getUTCFullYear() * 12 + date.getUTCMonth();
  }) as [number, number];
  const monthStep =
    MONTH_STEPS.find((step) => (lastMonth - firstMonth) / step <= MAX_TICK_COUNT + 1) ?? 120;
  return {
    ticks: listMultiples(firstMonth + 1, lastMonth, monthStep).map(
      (month) => Date.UTC(Math.floor(month / 12), month % 12) / MS_PER_DAY,
    ),
    formatTick: (day) => {
      const localDate = fromEpochDay(day);
      return localDate.endsWith('-01-01') ? localDate.slice(0, 4) : formatDate(localDate, 'month');
    },
  };
}

function createDefaultTicks(
  kind: XAxis['kind'],
  min: number,
  max: number,
): Pick<Scale, 'ticks' | 'formatTick'> {
  if (kind === 'date') return createDateTicks(min, max);
  const span = max - min;
  if (kind === 'number')
    return {
      ticks: listMultiples(min, max, getDecimalStep(span)),
      formatTick: (x) => formatTrimmed(x, 2),
    };
  const stepSec = DURATION_STEPS_SEC.find((step) => span / step < MAX_TICK_COUNT) ?? 86_400;
  return {
    ticks: listMultiples(min, max, stepSec),
    formatTick: stepSec < 60 ? formatDuration : formatDurationWords,
  };
}

export function createXScale({ series, xAxis }: ChartSpec): Scale {
  const [dataMin, dataMax] = getExtent(
    series.flatMap(({ points }) => (points.length ? [points[0]![0], points.at(-1)![0]] : [])),
  );
  const barPoints = series.find(({ type }) => type === 'bar')?.points;
  const barSpacings = barPoints?.slice(1).map(([x], index) => x - barPoints[index]![0]) ?? [];
  const padding = barSpacings.length > 0 ? Math.min(...barSpacings) / 2 : barPoints ? 0.5 : 0;
  const [min, max] = getExtent([
    (xAxis.min ?? dataMin) - padding,
    (xAxis.max ?? dataMax) + padding,
  ]);
  const { ticks, formatTick } = createDefaultTicks(xAxis.kind, min, max);
  return { min, max, ticks: xAxis.ticks ?? ticks, formatTick: xAxis.formatValue ?? formatTick };
}

export function createYScale(spec: ChartSpec, isRightAxis: boolean): Scale {
  const values = [...((isRightAxis ? spec.rightAxis : spec.yAxis)?.includes ?? [])];
  for (const { type, points, stack, usesRightAxis = false } of spec.series) {
    if (usesRightAxis !== isRightAxis) continue;
    if (type === 'bar' || type === 'area') values.push(0);
    const stackedSeries = stack ? spec.series.filter((series) => series.stack === stack) : [];
    points.forEach(([, y], index) => {
      if (y === null || Number.isNaN(y)) return;
      values.push(
        stack
          ? stackedSeries.reduce((sum, series) => sum + (series.points[index]?.[1] ?? 0), 0)
          : y,
      );
    });
  }
  if (!isRightAxis) {
    for (const band of spec.bands ?? []) if (band.axis === 'y') values.push(band.from, band.to);
    for (const marker of spec.markers ?? []) if (marker.axis === 'y') values.push(marker.value);
  }
  const [dataMin, dataMax] = getExtent(values);
  const step = getDecimalStep((dataMax - dataMin) * 1.25);
  const min = Math.floor(dataMin / step) * step;
  const max = Math.ceil(dataMax / step) * step;
  const formatTick = (y: number): string =>
    max >= 10_000 && y !== 0 ? `${formatTrimmed(y / 1000, 1)}k` : formatTrimmed(y, 3);
  return { min, max, ticks: listMultiples(min, max, step), formatTick };
}

export function formatCursorX({ kind, formatValue }: XAxis, x: number): string {
  if (formatValue) return formatValue(x);
  if (kind === 'date') return formatDate(fromEpochDay(x));
  return kind === 'duration' ? formatDuration(x) : formatTrimmed(x, 2);
}

export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]![0] + points[middle + 1]![0] < 2 * x) low = middle + 1;
    else high = middle;
  }
  return points[low];
}
