import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { FirstSyncProgress } from './first-sync-progress';
import { SessionExpiredNotice } from './session-expired-notice';
import { SyncRow } from './sync-row';
import { SyncRunner } from './sync-runner';
import { SyncScreen } from './sync-screen';

export { PendingBadge } from './pending-badge';
export { usePendingCount } from './queries';
export { SessionExpiredNotice };

declare module '../../navigation' {
  interface Routes {
    Sync: NoParams;
  }
}

export const syncFeature: Feature = {
  name: 'sync',
  screens: { Sync: SyncScreen },
  homeCards: [
    { id: 'sessionExpired', section: 'top', appliesToPets: true, Component: SessionExpiredNotice },
    { id: 'firstSync', section: 'top', appliesToPets: true, Component: FirstSyncProgress },
  ],
  settingsRows: [{ id: 'sync', section: 'data', Component: SyncRow }],
  Background: SyncRunner,
};
