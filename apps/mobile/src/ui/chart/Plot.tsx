import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as registerExtensions } from 'echarts/core';
import type { ReactNode } from 'react';
import type { PlotProps } from './chartOption';
import { useEchartsInstance } from './useEchartsInstance';

registerExtensions([SVGRenderer]);

export default function Plot(props: PlotProps): ReactNode {
  return <SvgChart ref={useEchartsInstance(props)} handleGesture={false} />;
}
