export const EXERCISE_ENTITIES = {} as const;
