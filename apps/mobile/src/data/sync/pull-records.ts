import type { EntityKind } from '@bht/domain/entities';
import {
  mergeRecords,
  type PullResponse,
  serializeRecordKey,
  type SyncRecord,
} from '@bht/domain/sync';
import type { Clock } from '../../ports/system';
import type { HttpClient } from '../api/http-client';
import {
  IS_DIRTY,
  parseRecordRow,
  RECORD_COLUMNS,
  saveRemoteRecords,
  toSqlList,
} from '../database/record-table';
import type { Store } from '../store/store';
import type { StoreWriter } from '../store/writer';
import { SYNC_STATE } from './sync-state';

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

/** Returns whether the page was the last one. */
async function pullPage(store: Store, api: HttpClient, clock: Clock): Promise<boolean> {
  const state = await store.getPreference(SYNC_STATE);
  const { records, ...position } = await api.request<PullResponse>('sync/pull', {
    searchParams: { since: state.cursor, checkpoint: state.checkpoint ?? undefined },
  });
  const isLastPage = position.cursor >= position.latestVersion;
  await store.write(async (writer) => {
    await applyRemoteRecords(writer, records);
    await writer.setPreference(SYNC_STATE, {
      ...position,
      completedAtMs: isLastPage ? clock.now() : state.completedAtMs,
    });
  });
  return isLastPage;
}

export async function pullRecords(store: Store, api: HttpClient, clock: Clock): Promise<void> {
  let isComplete = false;
  while (!isComplete) isComplete = await pullPage(store, api, clock);
}
