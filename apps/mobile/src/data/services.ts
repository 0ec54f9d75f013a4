import type { Ports } from '../ports';
import { uploadPhotos } from './photos/upload-photos';
import { openSession, type Session } from './session/session';
import { createLoadBatcher, type BatchLoad } from './store/load-batcher';
import { openStore, type Store } from './store/store';
import { syncRecords } from './sync/sync-records';
import { createTaskLoop, type TaskLoop } from './sync/task-loop';

const SYNC_INTERVAL_MS = 30_000;

/** The ports and the long-lived objects built on them. Commands take this as their first argument. */
export interface Services extends Ports {
  store: Store;
  batchLoad: BatchLoad;
  session: Session;
  recordSync: TaskLoop;
  /** Separate from `recordSync`, so that a slow upload never delays records. */
  photoUpload: TaskLoop;
}

export async function createServices(ports: Ports): Promise<Services> {
  const store = await openStore(ports);
  const session = await openSession(ports, store);
  return {
    ...ports,
    store,
    batchLoad: createLoadBatcher(),
    session,
    recordSync: createTaskLoop(
      () => syncRecords(store, session.getApi(), ports.clock),
      SYNC_INTERVAL_MS,
    ),
    photoUpload: createTaskLoop(
      () => uploadPhotos(store, session.getApi(), ports.photoFiles),
      SYNC_INTERVAL_MS,
    ),
  };
}
