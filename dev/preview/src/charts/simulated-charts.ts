import type { ChartsPorts } from '@bht/mobile/src/ports/charts';
import type { SimulatedSystem } from '../system/simulated-system';

export interface SimulatedCharts {
  ports: ChartsPorts;
}

export const createSimulatedCharts: (system: SimulatedSystem) => SimulatedCharts = () => ({
  ports: { loadChartRenderer: async () => (await import('./browser-renderer')).browserRenderer },
});
