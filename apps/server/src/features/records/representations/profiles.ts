import type { Representations } from '../representation';

export const PROFILES_REPRESENTATIONS: Representations = {};
