import type { Representations } from '../representation';

export const HABITS_REPRESENTATIONS: Representations = {};
