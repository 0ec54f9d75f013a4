import type { Profile } from '@bht/domain/profiles';
import { addDays, countDaysIn, type Day, type DayRange } from '@bht/domain/time';
import { SMOOTHING_WARM_UP_DAYS, type TrendSample } from '@bht/domain/trends';
import { useStoreQuery } from '../../data';
import type { TrendMetric } from '../trend-metric';

export interface TrendSamples {
  main: TrendSample[];
  /** In the order of `TrendMetric.secondary`. */
  secondary: TrendSample[][];
}

/** The days of the earliest and latest record, or null if there is none. */
export function useHistoryRange(
  { kind, lookupKey }: TrendMetric,
  profileId: string,
): DayRange | null {
  return useStoreQuery({
    key: ['historyRange', kind, lookupKey, profileId],
    topics: [kind],
    load: async (store) => {
      async function findDay(order: 'asc' | 'desc'): Promise<Day | null> {
        const row = await store
          .selectRows(kind, { profileId, lookupKey })
          .select('day')
          .orderBy('day', order)
          .limit(1)
          .executeTakeFirst();
        return row?.day ?? null;
      }
      const [from, to] = await Promise.all([findDay('asc'), findDay('desc')]);
      return from && to && { from, to };
    },
  });
}

/** Loads `visible`, the viewport that a drag can reveal on each side, and a margin that completes their periods. */
export function useTrendSamples(
  metric: TrendMetric,
  profile: Profile,
  visible: DayRange,
): TrendSamples {
  const marginDays = countDaysIn(visible) + SMOOTHING_WARM_UP_DAYS;
  const query = {
    profile,
    range: { from: addDays(visible.from, -marginDays), to: addDays(visible.to, marginDays) },
  };
  return useStoreQuery({
    key: ['trendSamples', metric.id, query],
    topics: metric.topics,
    load: async (store) => ({
      main: await metric.loadSamples(store, query),
      secondary: await Promise.all(
        (metric.secondary ?? []).map((series) => series.loadSamples(store, query)),
      ),
    }),
  });
}
