export const DIET_ENTITIES = {} as const;
