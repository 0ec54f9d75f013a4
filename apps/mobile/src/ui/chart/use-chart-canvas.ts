import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data';
import type * as CanvasModule from './chart-canvas';

/** Undefined until the chart library has loaded. Suspending would hold the fallback for 300 ms. */
export function useChartCanvas(): typeof CanvasModule | undefined {
  const { loadChartRenderer } = useServices();
  return useQuery({
    throwOnError: true,
    queryKey: ['chartCanvas'],
    gcTime: Infinity,
    structuralSharing: false,
    queryFn: async () => {
      const [canvasModule, renderer] = await Promise.all([
        import('./chart-canvas'),
        loadChartRenderer(),
      ]);
      canvasModule.registerRenderer(renderer);
      return canvasModule;
    },
  }).data;
}
