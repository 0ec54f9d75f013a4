import type { ChartsPorts } from '../src/ports/charts';

export function createChartsPorts(): ChartsPorts {
  return {
    loadChartRenderer: async () =>
      (await import('@wuba/react-native-echarts/svgChart')).SVGRenderer,
  };
}
