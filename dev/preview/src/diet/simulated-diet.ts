import type { DietPorts } from '@bht/mobile/src/ports/diet';
import type { SimulatedSystem } from '../system/simulated-system';

export interface SimulatedDiet {
  ports: DietPorts;
}

export const createSimulatedDiet: (system: SimulatedSystem) => SimulatedDiet = () => ({
  ports: {},
});
