import type { PushRequest, PushResponse } from '@bht/domain/sync';
import { gzipSync, strToU8 } from 'fflate';
import type { HttpClient } from '../api/http-client';
import type { Store } from '../store/store';
import { acknowledgeBatch, selectOutboxBatch, type OutboxEntry } from './outbox';
import { SYNC_STATE } from './sync-state';

async function pushBatch(store: Store, api: HttpClient, batch: OutboxEntry[]): Promise<void> {
  const state = await store.getPreference(SYNC_STATE);
  const request: PushRequest = {
    checkpoint: state.checkpoint,
    cursor: state.cursor,
    records: batch.map(({ record }) => record),
  };
  const { checkpoint, cursor, rejections } = await api.request<PushResponse>('sync/push', {
    method: 'post',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(strToU8(JSON.stringify(request)), { level: 3 }),
  });
  await store.write(async (writer) => {
    await acknowledgeBatch(writer, batch, rejections);
    await writer.setPreference(SYNC_STATE, { ...state, checkpoint, cursor });
  });
}

export async function pushRecords(store: Store, api: HttpClient): Promise<void> {
  let batch = await selectOutboxBatch(store);
  while (batch.length > 0) {
    await pushBatch(store, api, batch);
    batch = await selectOutboxBatch(store);
  }
}
