import type { Representations } from '../representation';

export const SUPPORT_REPRESENTATIONS: Representations = {};
