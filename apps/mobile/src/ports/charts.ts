import type { use } from 'echarts/core';

/** An ECharts extension that registers the `svg` painter. */
export type ChartRenderer = Exclude<Parameters<typeof use>[0], unknown[]>;

export interface ChartsPorts {
  /** Called when the first chart is shown, so that the library is not evaluated at start. */
  loadChartRenderer: () => Promise<ChartRenderer>;
}
