import {
  computeDailyMoods,
  createMemoMatcher,
  type DailyMood,
  type EmotionEntry,
} from '@bht/domain/mood';
import type { DayRange } from '@bht/domain/time';
import { sql } from 'kysely';
import type { StoreReader } from '../../data';

const MEMO = sql<string>`data ->> '$.memo'`;

export interface MemoSearchResult {
  /** The newest `limit` matches, newest first. */
  entries: EmotionEntry[];
  matchCount: number;
}

/** In ascending order. A day without an entry is left out. */
export async function loadDailyMoods(
  store: StoreReader,
  profileId: string,
  range: DayRange,
): Promise<DailyMood[]> {
  return computeDailyMoods(await store.list('emotionEntry', { profileId, ...range }));
}

/** Matches in JavaScript, because SQLite's `like` folds neither accents nor non-ASCII case. */
export async function searchMemos(
  store: StoreReader,
  { profileId, query, limit }: { profileId: string; query: string; limit: number },
): Promise<MemoSearchResult> {
  const rows = await store
    .selectRows('emotionEntry', { profileId })
    .select(['id', MEMO.as('memo')])
    .where(MEMO, '<>', '')
    .execute();
  const isMatch = createMemoMatcher(query);
  const ids = rows.filter(({ memo }) => isMatch(memo)).map(({ id }) => id);
  return {
    entries: await store.list('emotionEntry', { ids, order: 'desc', limit }),
    matchCount: ids.length,
  };
}
