import type { ChartsPorts } from '../src/ports/charts';

export function createChartsPorts(): ChartsPorts {
  return {};
}
