export interface TransferPorts {}
