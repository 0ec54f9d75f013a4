import type { Ports } from '@bht/mobile/src/ports';
import type { HealthWeighIn } from '@bht/mobile/src/ports/health';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persisted-store';
import type { SimulatedSystem } from '../system/simulated-system';

export interface SimulatedHealth {
  state: StoreApi<{ weighIns: HealthWeighIn[] }>;
  ports: Pick<Ports, 'health'>;
}

export function createSimulatedHealth(system: SimulatedSystem): SimulatedHealth {
  const state: SimulatedHealth['state'] = createPersistedStore<{ weighIns: HealthWeighIn[] }>(
    'health',
    { weighIns: [] },
  );
  const listOthers = (recordId: string): HealthWeighIn[] =>
    state.getState().weighIns.filter((weighIn) => weighIn.recordId !== recordId);
  return {
    state,
    ports: {
      health: {
        name: 'Health',
        requestWriteAccess: () => Promise.resolve(system.isAllowed('Health')),
        writeWeighIn: (weighIn) =>
          Promise.resolve(state.setState({ weighIns: [weighIn, ...listOthers(weighIn.recordId)] })),
        deleteWeighIn: (recordId) =>
          Promise.resolve(state.setState({ weighIns: listOthers(recordId) })),
      },
    },
  };
}
