export const TRANSFER_ENTITIES = {} as const;
