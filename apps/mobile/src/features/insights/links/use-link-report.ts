import {
  type Finding,
  findLinks,
  getLinkSchedule,
  LINK_WINDOW_DAYS,
  type LinkAnalysis,
} from '@bht/domain/insights';
import { type Day, getTrailingRange } from '@bht/domain/time';
import { type StoreReader, useStoreQuery } from '../../../data';
import { DAILY_KINDS, DAILY_TOPICS, loadDailyRecords } from '../queries';

export type LinkReport =
  | { status: 'found'; findings: Finding[]; analyzedTo: Day; nextAnalysisOn: Day }
  | { status: 'waiting'; missingDayCount: number; nextAnalysisOn: Day };

async function loadLinkReport(
  store: StoreReader,
  profileId: string,
  day: Day,
): Promise<LinkReport> {
  const earliestRecords = await Promise.all(
    DAILY_KINDS.map((kind) => store.findEarliest(kind, { profileId })),
  );
  const [firstDay = day] = earliestRecords.flatMap((record) => record?.day ?? []).sort();
  const { analyzedTo, nextAnalysisOn } = getLinkSchedule(firstDay, day);
  const analyzeWindow = async (to: Day): Promise<LinkAnalysis> =>
    findLinks(await loadDailyRecords(store, profileId, getTrailingRange(to, LINK_WINDOW_DAYS)));

  if (analyzedTo) {
    const { findings, missingDayCount } = await analyzeWindow(analyzedTo);
    if (findings.length > 0) return { status: 'found', findings, analyzedTo, nextAnalysisOn };
    if (missingDayCount === 0) return { status: 'waiting', missingDayCount, nextAnalysisOn };
  }
  return {
    status: 'waiting',
    missingDayCount: (await analyzeWindow(day)).missingDayCount,
    nextAnalysisOn,
  };
}

export function useLinkReport(profileId: string, day: Day): LinkReport {
  return useStoreQuery({
    key: ['linkReport', profileId, day],
    topics: DAILY_TOPICS,
    load: (store) => loadLinkReport(store, profileId, day),
  });
}
