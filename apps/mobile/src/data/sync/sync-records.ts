import { UNKNOWN_CHECKPOINT } from '@bht/domain/sync';
import type { Clock } from '../../ports/system';
import type { AccountClient } from '../api/account-client';
import { isApiError } from '../api/errors';
import type { Store } from '../store/store';
import { requeueEverything } from './outbox';
import { pullRecords } from './pull-records';
import { pushRecords } from './push-records';
import { SYNC_STATE } from './sync-state';

/** After the server is restored from a backup, this phone may hold the only copy of any record. */
function resetSyncState(store: Store): Promise<void> {
  return store.write(async (writer) => {
    const state = await writer.getPreference(SYNC_STATE);
    await requeueEverything(writer);
    await writer.setPreference(SYNC_STATE, { ...state, cursor: 0, checkpoint: null });
  });
}

/** One full exchange with the server. Calls must not overlap. */
export async function syncRecords(store: Store, api: AccountClient, clock: Clock): Promise<void> {
  async function exchangeRecords(): Promise<void> {
    await pushRecords(store, api);
    await pullRecords(store, api, clock);
  }

  try {
    await exchangeRecords();
  } catch (error) {
    if (!isApiError(error, 409) || error.code !== UNKNOWN_CHECKPOINT) throw error;
    await resetSyncState(store);
    await exchangeRecords();
  }
}
