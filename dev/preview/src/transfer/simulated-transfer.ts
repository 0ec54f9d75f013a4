import { captureView } from '@bht/mobile/src/adapters/view-shot-capture';
import type { TransferPorts } from '@bht/mobile/src/ports/transfer';
import type { SimulatedSystem } from '../system/simulated-system';

export interface SimulatedTransfer {
  ports: TransferPorts;
}

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

const pickFile: TransferPorts['pickFile'] = async (maxBytes) => {
  const file = await openFileDialog();
  if (!file) return { status: 'canceled' };
  if (file.size > maxBytes) return { status: 'tooLarge' };
  return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};

export const createSimulatedTransfer: (system: SimulatedSystem) => SimulatedTransfer = () => ({
  ports: { pickFile, captureView },
});
