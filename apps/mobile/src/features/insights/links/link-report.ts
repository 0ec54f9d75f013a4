import {
  findLinks,
  getLinkSchedule,
  LINK_WINDOW_DAYS,
  type Finding,
  type LinkAnalysis,
} from '@bht/domain/insights';
import { getTrailingRange, type Day } from '@bht/domain/time';
import { useStoreQuery, type StoreReader } from '../../../data';
import { DAILY_KINDS, DAILY_TOPICS, loadDailyRecords } from '../queries';

export type LinkReport =
  | { status: 'found'; findings: Finding[]; analyzedTo: Day; nextAnalysisOn: Day }
  | { status: 'waiting'; missingDayCount: number; nextAnalysisOn: Day };

async function loadFirstRecordDay(store: StoreReader, profileId: string): Promise<Day | undefined> {
  const records = await Promise.all(
    DAILY_KINDS.map((kind) => store.findEarliest(kind, { profileId })),
  );
  return records.flatMap((record) => record?.day ?? []).sort()[0];
}

async function loadLinkReport(
  store: StoreReader,
  profileId: string,
  day: Day,
): Promise<LinkReport> {
  const analyzeWindow = async (to: Day): Promise<LinkAnalysis> =>
    findLinks(await loadDailyRecords(store, profileId, getTrailingRange(to, LINK_WINDOW_DAYS)));

  const firstDay = await loadFirstRecordDay(store, profileId);
  const { analyzedTo, nextAnalysisOn } = getLinkSchedule(firstDay ?? day, day);
  const scheduled = analyzedTo && (await analyzeWindow(analyzedTo));
  if (scheduled && scheduled.findings.length > 0)
    return { status: 'found', findings: scheduled.findings, analyzedTo, nextAnalysisOn };

  // Only the count of missing days follows the current day; findings wait for the schedule.
  const { missingDayCount } =
    scheduled?.missingDayCount === 0 ? scheduled : await analyzeWindow(day);
  return { status: 'waiting', missingDayCount, nextAnalysisOn };
}

export function useLinkReport(profileId: string, day: Day): LinkReport {
  return useStoreQuery({
    key: ['linkReport', profileId, day],
    topics: DAILY_TOPICS,
    load: (store) => loadLinkReport(store, profileId, day),
  });
}
