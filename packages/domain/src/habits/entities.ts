export const HABITS_ENTITIES = {} as const;
