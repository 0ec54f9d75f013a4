import {
  findLinks,
  getLinkSchedule,
  LINK_WINDOW_DAYS,
  type Finding,
  type LinkAnalysis,
} from '@bht/domain/insights';
import { getTrailingRange, type Day } from '@bht/domain/time';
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
      const records = await Promise.all(
        DAILY_KINDS.map((kind) => store.findEarliest(kind, { profileId })),
      );
      return records.flatMap((record) => record?.day ?? []).sort()[0] ?? null;
    },
  });
}

/** The analysis of the window that ends on `to`, or null without `to`. */
function useLinkAnalysis(profileId: string, to: Day | undefined): LinkAnalysis | null {
  return useStoreQuery({
    key: ['linkAnalysis', profileId, to],
    topics: DAILY_TOPICS,
    load: async (store) =>
      to
        ? findLinks(
            await loadDailyRecords(store, profileId, getTrailingRange(to, LINK_WINDOW_DAYS)),
          )
        : null,
  });
}

export function useLinkReport(profileId: string, day: Day): LinkReport {
  const { analyzedTo, nextAnalysisOn } = getLinkSchedule(useFirstRecordDay(profileId) ?? day, day);
  const scheduled = useLinkAnalysis(profileId, analyzedTo);
  // Only the count of missing days follows the current day; findings wait for the schedule.
  const current = useLinkAnalysis(profileId, scheduled?.missingDayCount === 0 ? undefined : day);
  if (analyzedTo && scheduled && scheduled.findings.length > 0) {
    return { status: 'found', findings: scheduled.findings, analyzedTo, nextAnalysisOn };
  }
  return { status: 'waiting', missingDayCount: current?.missingDayCount ?? 0, nextAnalysisOn };
}
