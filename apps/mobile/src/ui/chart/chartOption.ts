import type { EChartsCoreOption } from 'echarts/core';
import { type Colors, FONTS } from '../theme';
import type { ChartSeries, ChartSpec } from './chartSpec';
import { createXScale, createYScale, type Scale } from './scales';

export interface PlotProps {
  readonly option: EChartsCoreOption;
  readonly width: number;
  readonly height: number;
}

/** Fixed, so that the cursor overlay maps pixels to values without asking ECharts. */
export function getPlotInsets(
  spec: ChartSpec,
): Record<'left' | 'right' | 'top' | 'bottom', number> {
  return { left: 36, right: spec.rightAxis ? 36 : 20, top: 22, bottom: 24 };
}

function createSeriesOption({
  type,
  color,
  points,
  isDashed,
  stack,
  usesRightAxis,
}: ChartSeries): object {
  const common = {
    data: points,
    yAxisIndex: usesRightAxis ? 1 : 0,
    silent: true,
    itemStyle: { color },
  };
  if (type === 'bar') return { ...common, type, stack, barMaxWidth: 28, barCategoryGap: '25%' };
  return {
    ...common,
    type: 'line',
    symbol: 'circle',
    symbolSize: 5,
    showSymbol: type === 'points' || points.length < 16,
    lineStyle: {
      color,
      width: { line: 2.25, area: 1.5, points: 0 }[type],
      type: isDashed ? 'dashed' : 'solid',
      join: 'round',
    },
    areaStyle: type === 'area' ? { color, opacity: 0.18 } : undefined,
  };
}

export function createChartOption(spec: ChartSpec, colors: Colors): EChartsCoreOption {
  const textStyle = { color: colors.muted, fontFamily: FONTS.regular, fontSize: 12 };
  const xScale = createXScale(spec);

  const createAxis = ({ min, max, ticks, formatTick }: Scale): object => ({
    type: 'value',
    min,
    max,
    containShape: false,
    axisLabel: {
      ...textStyle,
      margin: 6,
      customValues: ticks,
      formatter: formatTick,
      hideOverlap: true,
    },
    axisTick: { show: false, customValues: ticks },
  });

  const annotations = {
    type: 'line',
    data: [],
    markArea: {
      silent: true,
      z: 0,
      data: spec.bands?.map(
        ({ axis, from, to, color = colors.muted, opacity = 0.14, label = '' }) => [
          {
            [`${axis}Axis`]: axis === 'x' ? Math.max(from, xScale.min) : from,
            itemStyle: { color, opacity },
            label: { ...textStyle, opacity: 1, formatter: () => label, position: 'insideTopLeft' },
          },
          { [`${axis}Axis`]: axis === 'x' ? Math.min(to, xScale.max) : to },
        ],
      ),
    },
    markLine: {
      silent: true,
      symbol: 'none',
      data: spec.markers?.map(({ axis, value, color = colors.muted, label = '' }) => ({
        [`${axis}Axis`]: value,
        lineStyle: { color, type: 'dashed', width: 1.25 },
        label: {
          ...textStyle,
          color: colors.text,
          distance: 3,
          formatter: () => label,
          position: axis === 'x' ? 'end' : 'insideStartTop',
        },
      })),
    },
  };

  return {
    animation: false,
    grid: { ...getPlotInsets(spec), outerBoundsMode: 'none' },
    xAxis: {
      ...createAxis(xScale),
      axisLine: { show: true, onZero: false, lineStyle: { color: colors.text } },
      splitLine: { show: false },
    },
    yAxis: [spec.yAxis, ...(spec.rightAxis ? [spec.rightAxis] : [])].map(({ unit }, axisIndex) => ({
      ...createAxis(createYScale(spec, axisIndex === 1)),
      name: unit,
      nameGap: 10,
      nameTextStyle: {
        ...textStyle,
        fontFamily: FONTS.strong,
        align: axisIndex === 0 ? 'left' : 'right',
        padding: [0, -34],
      },
      axisLine: { show: false, onZero: false },
      splitLine: { show: axisIndex === 0, lineStyle: { color: colors.hairline } },
    })),
    series: [...spec.series.map(createSeriesOption), annotations],
  };
}
