import type { Feature } from '../feature';

export const transferFeature: Feature = { name: 'transfer' };
