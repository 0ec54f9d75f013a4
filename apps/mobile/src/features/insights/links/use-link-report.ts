import {
  findLinks,
  getLinkSchedule,
  LINK_WINDOW_DAYS,
  type Finding,
  type LinkAnalysis,
} from '@bht/domain/insights';
import { getTrailingRange, type Day } from '@bht/domain/time';
import { compact } from 'es-toolkit/array';
import { useStoreQuery } from '../../../data';
import { DAILY_KINDS, DAILY_TOPICS, loadDailyRecords } from '../queries';

export type LinkReport =
  | { status: 'found'; findings: Finding[]; analyzedTo: Day; nextAnalysisOn: Day }
  | { status: 'waiting'; missingDayCount: number; nextAnalysisOn: Day };

function useFirstRecordDay(profileId: string): Day | null {
  return useStoreQuery({
    key: ['firstRecordDay', profileId],
    topics: DAILY_KINDS,
    load: async (store) => {
      const firstDays = DAILY_KINDS.map((kind) =>
        store.selectRows(kind, { profileId }).select('day').orderBy('day').limit(1).as(kind),
      );
      const daysByKind = await store.db.selectNoFrom(firstDays).executeTakeFirstOrThrow();
      return compact(Object.values(daysByKind)).sort()[0] ?? null;
    },
  });
}

/** The analysis of the window that ends on `to`. */
function useLinkAnalysis(profileId: string, to: Day): LinkAnalysis {
  return useStoreQuery({
    key: ['linkAnalysis', profileId, to],
    topics: DAILY_TOPICS,
    load: async (store) =>
      findLinks(await loadDailyRecords(store, profileId, getTrailingRange(to, LINK_WINDOW_DAYS))),
  });
}

export function useLinkReport(profileId: string, day: Day): LinkReport {
  const { analyzedTo, nextAnalysisOn } = getLinkSchedule(useFirstRecordDay(profileId) ?? day, day);
  const windowEnd = analyzedTo ?? day;
  const { findings, missingDayCount } = useLinkAnalysis(profileId, windowEnd);
  // Only the count of missing days follows the current day; findings wait for the schedule.
  const current = useLinkAnalysis(profileId, missingDayCount === 0 ? windowEnd : day);
  if (analyzedTo && findings.length > 0)
    return { status: 'found', findings, analyzedTo, nextAnalysisOn };
  return { status: 'waiting', missingDayCount: current.missingDayCount, nextAnalysisOn };
}
