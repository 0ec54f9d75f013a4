import type { Representations } from '../representation';

export const EXERCISE_REPRESENTATIONS: Representations = {};
