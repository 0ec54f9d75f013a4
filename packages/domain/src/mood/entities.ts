export const MOOD_ENTITIES = {} as const;
