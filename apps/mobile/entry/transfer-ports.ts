import type { TransferPorts } from '../src/ports/transfer';

export function createTransferPorts(): TransferPorts {
  return {};
}
