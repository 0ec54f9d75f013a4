import type { Feature } from '../feature';
import { SyncRunner } from './sync-runner';
import { FirstSyncProgress } from './first-sync-progress';

export { PendingBadge } from './pending-badge';

export const syncFeature: Feature = {
  name: 'sync',
  Background: SyncRunner,
  homeCards: [
    { id: 'firstSync', section: 'top', appliesToPets: true, Component: FirstSyncProgress },
  ],
};
