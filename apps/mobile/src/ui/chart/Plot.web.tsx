import { use as registerExtensions } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import type { ReactNode } from 'react';
import type { PlotProps } from './chartOption';
import { useEchartsInstance } from './useEchartsInstance';

registerExtensions([SVGRenderer]);

export default function Plot(props: PlotProps): ReactNode {
  return <div ref={useEchartsInstance(props)} />;
}
