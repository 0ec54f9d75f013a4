export { deleteFromHealth, writeToHealth } from './health-export';
export { linkHealthProfile } from './health-link';
