import type { use } from 'echarts/core';

/** An ECharts extension that registers the `svg` painter. */
export type ChartRenderer = Exclude<Parameters<typeof use>[0], unknown[]>;
