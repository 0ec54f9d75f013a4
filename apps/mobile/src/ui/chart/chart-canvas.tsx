import SvgChart from '@wuba/react-native-echarts/svgChart';
import * as echarts from 'echarts/core';
// These register themselves. Metro does not tree-shake `echarts/charts` or `echarts/components`.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ChartRenderer } from '../../ports/charts';
import type { ChartOption } from './chart-option';

interface ChartCanvasProps {
  option: ChartOption;
  width: number;
  height: number;
}

export function registerRenderer(renderer: ChartRenderer): void {
  echarts.use(renderer);
}

/** The only module that evaluates ECharts. `registerRenderer` must have been called. */
export function ChartCanvas({ option, width, height }: ChartCanvasProps): ReactNode {
  const elementRef = useRef<HTMLElement>(null);
  const chartRef = useRef<echarts.ECharts>(null);

  useLayoutEffect(() => {
    const chart = echarts.init(elementRef.current, undefined, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  // A layout effect, so that the series and their native labels change in the same frame.
  useLayoutEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return <SvgChart ref={elementRef} handleGesture={false} />;
}
