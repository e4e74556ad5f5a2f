/** `y` is in the unit shown; null leaves a gap. */
export type ChartPoint = readonly [x: number, y: number | null];

export interface ChartSeries {
  readonly name: string;
  readonly type: 'line' | 'area' | 'bar' | 'points';
  /** A value from `useColors` or `ZONE_STYLES`. */
  readonly color: string;
  /** Ascending by x. Reduce a long series to a few hundred points first. */
  readonly points: readonly ChartPoint[];
  readonly isDashed?: boolean;
  /** Bars with the same `stack` are stacked. */
  readonly stack?: string;
  readonly usesRightAxis?: boolean;
}

export interface XAxis {
  /** `date`: x is an epoch day, fractional for a time of day. `duration`: x is in seconds. */
  readonly kind: 'date' | 'duration' | 'number';
  readonly min?: number;
  readonly max?: number;
  readonly ticks?: readonly number[];
  /** Replaces the default text of ticks and of the cursor readout. */
  readonly formatValue?: (x: number) => string;
}

export interface YAxis {
  readonly unit: string;
  readonly fractionDigits?: number;
  /** Values that the axis must cover, such as 0. Bars and areas always cover 0. */
  readonly includes?: readonly number[];
}

/** A shaded range, such as a dose step on x or the normal band on y. */
export interface ChartBand {
  readonly axis: 'x' | 'y';
  readonly from: number;
  readonly to: number;
  readonly color?: string;
  readonly opacity?: number;
  readonly label?: string;
}

/** A dashed line across the plot, such as a dose change on x or a goal on y. */
export interface ChartMarker {
  readonly axis: 'x' | 'y';
  readonly value: number;
  readonly color?: string;
  readonly label?: string;
}

export interface ChartSpec {
  readonly series: readonly ChartSeries[];
  readonly xAxis: XAxis;
  readonly yAxis: YAxis;
  readonly rightAxis?: YAxis;
  readonly bands?: readonly ChartBand[];
  readonly markers?: readonly ChartMarker[];
}
