import type { PushResponse, SyncPosition } from '@bht/domain/sync';
import type { AccountClient } from '../api/account-client';
import type { Store } from '../store/store';
import { gzipText } from './gzip-text';
import { acknowledgeBatch, selectOutboxBatch, type OutboxEntry } from './outbox';
import { SYNC_STATE, toSearchParams } from './sync-state';

interface Batch {
  entries: OutboxEntry[];
  body: Uint8Array<ArrayBuffer>;
}

async function prepareBatch(store: Store, inFlight: OutboxEntry[]): Promise<Batch | undefined> {
  const entries = await selectOutboxBatch(store, inFlight);
  if (entries.length === 0) return undefined;
  const text = `{"records":[${entries.map(({ json }) => json).join()}]}`;
  return { entries, body: await gzipText(text) };
}

function sendBatch(
  api: AccountClient,
  { body }: Batch,
  position: SyncPosition,
): Promise<PushResponse> {
  return api.request('sync/push', {
    method: 'post',
    searchParams: toSearchParams(position),
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body,
  });
}

function saveResponse(
  store: Store,
  api: AccountClient,
  { entries }: Batch,
  response: PushResponse,
): Promise<void> {
  const { cursor, checkpoint } = response;
  return store.write(async (writer) => {
    // The user may have signed out since the response arrived.
    api.assertOpen();
    const state = await writer.getPreference(SYNC_STATE);
    await acknowledgeBatch(writer, entries, response);
    await writer.setPreference(SYNC_STATE, { ...state, cursor, checkpoint });
  });
}

/** Sends one batch at a time: each must carry the previous one's checkpoint to detect a restore. */
export async function pushRecords(store: Store, api: AccountClient): Promise<void> {
  let position: SyncPosition = await store.getPreference(SYNC_STATE);
  let batch = await prepareBatch(store, []);
  let pendingSave = Promise.resolve();
  while (batch) {
    const inFlight = batch.entries;
    // The previous response is saved, and the next batch is prepared, while this one is in flight.
    const [response, nextBatch] = await Promise.all([
      sendBatch(api, batch, position),
      pendingSave.then(() => prepareBatch(store, inFlight)),
    ]);
    pendingSave = saveResponse(store, api, batch, response);
    position = response;
    batch = nextBatch;
  }
  await pendingSave;
}
