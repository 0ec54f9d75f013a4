import type { EntityKind } from '@bht/domain/entities';
import {
  mergeRecords,
  serializeRecordKey,
  type PullResponse,
  type SyncPosition,
  type SyncRecord,
} from '@bht/domain/sync';
import type { Clock } from '../../ports/system';
import type { AccountClient } from '../api/account-client';
import {
  IS_DIRTY,
  parseRecordRow,
  RECORD_COLUMNS,
  saveRemoteRecords,
  toSqlList,
} from '../database/record-table';
import type { Store } from '../store/store';
import type { StoreWriter } from '../store/writer';
import { SYNC_STATE, toSearchParams } from './sync-state';

/** The server's version already includes every acknowledged edit, so only dirty rows need a merge. */
async function applyRemoteRecords(writer: StoreWriter, remoteRecords: SyncRecord[]): Promise<void> {
  const dirtyRows = await writer.db
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where(IS_DIRTY)
    .where('id', 'in', toSqlList(remoteRecords.map(({ id }) => id)))
    .execute();
  const dirtyRecords = new Map(
    dirtyRows.map((row) => [serializeRecordKey(row), parseRecordRow(row)]),
  );

  const merged = remoteRecords.map((remote) => {
    const local = dirtyRecords.get(serializeRecordKey(remote));
    return local ? mergeRecords(local, remote) : remote;
  });
  await saveRemoteRecords(writer.db, merged);
  for (const { kind } of merged) writer.markChanged(kind as EntityKind);
  if (dirtyRows.length > 0) writer.markChanged('outbox');
}

function requestPage(api: AccountClient, position: SyncPosition): Promise<PullResponse> {
  return api.request('sync/pull', { searchParams: toSearchParams(position) });
}

function isLastPage({ cursor, latestVersion }: PullResponse): boolean {
  return cursor >= latestVersion;
}

function savePage(
  store: Store,
  api: AccountClient,
  page: PullResponse,
  clock: Clock,
): Promise<void> {
  const { records, ...position } = page;
  return store.write(async (writer) => {
    // The user may have signed out since the page arrived.
    api.assertOpen();
    const { completedAtMs } = await writer.getPreference(SYNC_STATE);
    await applyRemoteRecords(writer, records);
    await writer.setPreference(SYNC_STATE, {
      ...position,
      completedAtMs: isLastPage(page) ? clock.now() : completedAtMs,
    });
  });
}

export async function pullRecords(store: Store, api: AccountClient, clock: Clock): Promise<void> {
  let page = await requestPage(api, await store.getPreference(SYNC_STATE));
  while (!isLastPage(page)) {
    // The next page downloads while this one is saved.
    [page] = await Promise.all([requestPage(api, page), savePage(store, api, page, clock)]);
  }
  await savePage(store, api, page, clock);
}
