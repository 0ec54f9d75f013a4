import type { Representations } from '../representation';

export const DIET_REPRESENTATIONS: Representations = {};
