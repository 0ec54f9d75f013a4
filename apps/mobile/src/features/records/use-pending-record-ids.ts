import type { Day } from '@bht/domain/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../data';
import { IS_DIRTY } from '../../data/database/record-table';

/** The profile's records, from the day `from` on, that the server has not acknowledged. It never suspends. */
export function usePendingRecordIds(profileId: string, from: Day | undefined): Set<string> {
  const { store } = useServices();
  const { data: rows = [] } = useQuery({
    queryKey: ['pendingRecordIds', profileId, from],
    meta: { topics: ['outbox'] },
    placeholderData: keepPreviousData,
    queryFn: () =>
      store.db
        .selectFrom('records')
        .select('id')
        .where(IS_DIRTY)
        .where('profile_id', '=', profileId)
        .where('day', '>=', from ?? null)
        .execute(),
  });
  return new Set(rows.map(({ id }) => id));
}
