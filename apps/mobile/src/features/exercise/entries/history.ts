import type { ExerciseEntry, SetResult } from '@bht/domain/exercise';
import type { Day } from '@bht/domain/time';
import type { StoreReader } from '../../../data';
import { HAS_DONE_STEPS } from './daily-totals';

export interface HistoryQuery {
  profileId: string;
  defId: string;
  /** Inclusive. */
  to?: Day;
}

export type BestSet = SetResult & { day: Day };

/** The entries of one exercise in which something was done, newest first. */
export async function loadHistory(
  store: StoreReader,
  { profileId, defId, to }: HistoryQuery,
  limit: number,
): Promise<ExerciseEntry[]> {
  const rows = await store
    .selectRows('exerciseEntry', { profileId, lookupKey: defId, to })
    .where(HAS_DONE_STEPS)
    .select('id')
    .orderBy('day', 'desc')
    .orderBy('time_ms', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return store.list('exerciseEntry', { ids: rows.map(({ id }) => id), order: 'desc' });
}

/** The heaviest done set, and among those the one with the most reps. */
export async function loadBestSet(
  store: StoreReader,
  { profileId, defId, to }: HistoryQuery,
  excludedEntryId = '',
): Promise<BestSet | null> {
  const bestSets = store.db
    .selectFrom('best_sets')
    .where('profile_id', '=', profileId)
    .where('def_id', '=', defId)
    .where('entry_id', '!=', excludedEntryId);
  const row = await (to ? bestSets.where('day', '<=', to) : bestSets)
    .select(['day', 'reps', 'weight_kg as weightKg'])
    .orderBy('weight_kg', 'desc')
    .orderBy('reps', 'desc')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return row ?? null;
}
