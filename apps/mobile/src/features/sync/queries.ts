import { useStore } from 'zustand';
import { countPendingChanges, PENDING_TOPICS, useServices, useStoreQuery } from '../../data';

export function usePendingCount(): number {
  return useStoreQuery({
    key: ['pendingCount'],
    topics: PENDING_TOPICS,
    load: countPendingChanges,
  });
}

/** The error of the last attempt to sync records or photos, or null if both succeeded. */
export function useSyncError(): unknown {
  const { recordSync, photoUpload } = useServices();
  const recordError = useStore(recordSync.status, ({ error }) => error);
  const photoError = useStore(photoUpload.status, ({ error }) => error);
  return recordError ?? photoError;
}
