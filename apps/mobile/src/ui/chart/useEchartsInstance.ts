import { type EChartsType, init } from 'echarts/core';
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markArea';
import 'echarts/lib/component/markLine';
import { type RefObject, useEffect, useRef } from 'react';
import type { PlotProps } from './chartOption';

/** Draws `option` into the element that receives the returned ref. */
export function useEchartsInstance({
  option,
  width,
  height,
}: PlotProps): RefObject<HTMLDivElement | null> {
  const elementRef = useRef<HTMLDivElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    const chart = init(elementRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return elementRef;
}
