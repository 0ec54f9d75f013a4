import { countPendingChanges, PENDING_TOPICS, useStoreQuery } from '../../data';

export function usePendingCount(): number {
  return useStoreQuery({
    key: ['pendingCount'],
    topics: PENDING_TOPICS,
    load: countPendingChanges,
  });
}
