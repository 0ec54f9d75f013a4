import type { Feature } from '../feature';

export { deleteFromHealth, writeToHealth } from './health-export';
export { linkHealthProfile } from './health-link';

export const healthFeature: Feature = { name: 'health' };
