import type { Feature } from '../feature';
import { SyncRunner } from './sync-runner';

export { PendingBadge } from './pending-badge';

export const syncFeature: Feature = { name: 'sync', Background: SyncRunner };
