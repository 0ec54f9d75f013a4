import SvgChart from '@wuba/react-native-echarts/svgChart';
import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import * as echarts from 'echarts/core';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import type { ChartRenderer } from '../../ports/charts';
import type { ChartOption } from './chart-option';

interface ChartCanvasProps {
  option: ChartOption;
  width: number;
  height: number;
}

export function registerExtensions(renderer: ChartRenderer): void {
  echarts.use([renderer, LineChart, BarChart, GridComponent]);
}

/** The only module that evaluates ECharts. `registerExtensions` must have been called. */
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
