import type { Representations } from '../representation';

export const BODY_REPRESENTATIONS: Representations = {};
