export const INSIGHTS_ENTITIES = {} as const;
