import { computeComposition, type MetricKey } from '@bht/domain/body';
import { getSubject } from '@bht/domain/profiles';
import { getDay, type Timestamp } from '@bht/domain/time';
import { sql } from 'kysely';
import type { SampleLoader } from '../trend-metric';

// One JSON value for the whole range: years of rows would each cross the native boundary.
export const loadWeightSamples: SampleLoader = async (store, { profile, range }) => {
  const { rows } = await store
    .selectRows('bodyRecord', { profileId: profile.id, ...range })
    .select(
      sql<string>`json_group_array(json_extract(data, '$.measuredAt', '$.weightKg') order by day, time_ms, id)`.as(
        'rows',
      ),
    )
    .executeTakeFirstOrThrow();
  return (JSON.parse(rows) as [Timestamp, number][]).map(([timestamp, value]) => ({
    day: getDay(timestamp),
    timestamp,
    value,
  }));
};

/** A reading that does not support `key` gives no sample. */
export function createMetricLoader(key: MetricKey): SampleLoader {
  return async (store, { profile, range }) => {
    const records = await store.list('bodyRecord', { profileId: profile.id, ...range });
    return records.flatMap((record) => {
      const metric = computeComposition(record, getSubject(profile, record.day))[key];
      return metric ? { day: record.day, timestamp: record.measuredAt, value: metric.value } : [];
    });
  };
}
