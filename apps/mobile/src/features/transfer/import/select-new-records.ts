import { isSameWeighIn, type BodyRecord } from '@bht/domain/body';
import type { EntityKind } from '@bht/domain/entities';
import { getCollectionFields } from '@bht/domain/sync';
import { addDays, toEpochMs, type Day } from '@bht/domain/time';
import type { DatedRecord } from '@bht/domain/transfer';
import { deriveId } from '@bht/domain/validation';
import { uniq } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { StoreReader } from '../../../data';
import { toSqlList } from '../../../data/database/record-table';
import { flatMapPages, selectAbsentRecords } from '../storage/insert-records';

/** Includes the adjacent days, because one instant has another date in another time zone. */
function selectNearbyRows(
  store: StoreReader,
  kind: EntityKind,
  page: DatedRecord[],
): ReturnType<StoreReader['selectRows']> {
  const days = uniq(page.map(({ day }) => day)).flatMap((day) => [
    addDays(day, -1),
    day,
    addDays(day, 1),
  ]);
  return store
    .selectRows(kind, {})
    .where('profile_id', 'in', uniq(page.map(({ profileId }) => profileId)))
    .where('day', 'in', toSqlList(days).$castTo<Day>());
}

/** A weigh-in may have arrived under another id, from a scale or the health platform. */
async function dropKnownWeighIns(store: StoreReader, page: DatedRecord[]): Promise<DatedRecord[]> {
  const existing = await selectNearbyRows(store, 'bodyRecord', page)
    .select([
      'profile_id as profileId',
      sql<number>`time_ms`.as('measuredAtMs'),
      sql<number>`data ->> '$.weightKg'`.as('weightKg'),
    ])
    .execute();
  return page.filter(({ profileId, entity }) => {
    const { measuredAt, weightKg } = entity as BodyRecord;
    const weighIn = { measuredAtMs: toEpochMs(measuredAt), weightKg };
    return !existing.some(
      (other) => isSameWeighIn(other, weighIn) && other.profileId === profileId,
    );
  });
}

/** A later export can add items to an imported meal or exercise. They become a record of their own. */
async function selectAddedItems(
  store: StoreReader,
  kind: EntityKind,
  knownRecords: DatedRecord[],
): Promise<DatedRecord[]> {
  const [listField] = getCollectionFields(kind).lists;
  if (!listField || knownRecords.length === 0) return [];
  const itemIds = sql<string>`(select json_group_array(key) from json_each(data, ${`$.${listField}`}))`;
  const ids = knownRecords.map(({ entity }) => entity.id);
  const rows = await selectNearbyRows(store, kind, knownRecords)
    .select(itemIds.as('itemIds'))
    .unionAll(store.selectRows(kind, { ids }).select(itemIds.as('itemIds')))
    .execute();
  const knownItemIds = new Set(rows.flatMap((row) => JSON.parse(row.itemIds) as string[]));

  const additions = knownRecords.flatMap((record) => {
    const items = (record.entity[listField] as { id: string }[]).filter(
      ({ id }) => !knownItemIds.has(id),
    );
    if (!items[0]) return [];
    const id = deriveId(record.entity.id, items[0].id);
    return { ...record, entity: { ...record.entity, id, [listField]: items } };
  });
  return selectAbsentRecords(store, kind, additions);
}

/** The part of `records` that the account does not hold yet. */
export function selectNewRecords(
  store: StoreReader,
  records: DatedRecord[],
): Promise<DatedRecord[]> {
  return flatMapPages(records, async (kind, page) => {
    const absent = await selectAbsentRecords(store, kind, page);
    if (kind === 'bodyRecord') return dropKnownWeighIns(store, absent);
    const known = page.filter((record) => !absent.includes(record));
    return [...absent, ...(await selectAddedItems(store, kind, known))];
  });
}
