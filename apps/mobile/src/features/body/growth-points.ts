import { computeBmiPercentile, computeComposition } from '@bht/domain/body';
import { getSubject, type Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { sql } from 'kysely';
import type { StoreReader } from '../../data';

export interface GrowthPoint {
  day: Day;
  ageMonths: number;
  bmi: number;
  percentile: number;
}

/** The last reading of each month up to `day`. One without a recent height is left out. */
export async function loadGrowthPoints(
  store: StoreReader,
  profile: Profile,
  day: Day,
): Promise<GrowthPoint[]> {
  // With max(), SQLite takes the other selected columns from the row that has the maximum.
  const rows = await store
    .selectRows('bodyRecord', { profileId: profile.id, to: day })
    .select(({ fn }) => ['id', fn.max('time_ms').as('latestTimeMs')])
    .groupBy(sql`substr(day, 1, 7)`)
    .execute();
  const records = await store.list('bodyRecord', { ids: rows.map(({ id }) => id) });
  return records.flatMap((record) => {
    const subject = getSubject(profile, record.day);
    const bmi = computeComposition(record, subject).bmi?.value;
    if (bmi === undefined || subject.ageMonths === undefined) return [];
    const percentile = computeBmiPercentile(bmi, subject);
    return percentile === undefined
      ? []
      : { day: record.day, ageMonths: subject.ageMonths, bmi, percentile };
  });
}
