import type { TransferPorts } from '@bht/mobile/src/ports/transfer';
import type { SimulatedSystem } from '../system/simulated-system';

export interface SimulatedTransfer {
  ports: TransferPorts;
}

export const createSimulatedTransfer: (system: SimulatedSystem) => SimulatedTransfer = () => ({
  ports: {},
});
