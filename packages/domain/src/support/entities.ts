export const SUPPORT_ENTITIES = {} as const;
