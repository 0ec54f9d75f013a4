import type { Girths } from '@bht/domain/body';
import type { Day } from '@bht/domain/time';
import { useStoreQuery } from '../../data';
import { loadDayGirths, loadLatestGirths, type DatedGirth } from './latest-girths';

export function useLatestGirths(profileId: string, day: Day): DatedGirth[] {
  return useStoreQuery({
    key: ['latestGirths', profileId, day],
    topics: ['measureRecord'],
    load: (store) => loadLatestGirths(store, { profileId, to: day }),
  });
}

export function useDayGirths(profileId: string, day: Day, exceptRecordId?: string): Girths {
  return useStoreQuery({
    key: ['dayGirths', profileId, day, exceptRecordId],
    topics: ['measureRecord'],
    load: (store) => loadDayGirths(store, profileId, day, exceptRecordId),
  });
}
