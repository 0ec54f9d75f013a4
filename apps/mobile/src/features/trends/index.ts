import type { Feature } from '../feature';

export const trendsFeature: Feature = { name: 'trends' };
