import {
  getIndexedValues,
  serializeRecordKey,
  type RecordKey,
  type SyncRecord,
} from '@bht/domain/sync';
import { sql } from 'kysely';
import type { AccountScope, LockedAccountScope } from '../../database/account-scope';

async function queryRecords(scope: AccountScope, keys: RecordKey[]): Promise<SyncRecord[]> {
  // The lateral join forces one primary-key lookup per key, whatever the table statistics say.
  const { rows } = await sql<SyncRecord>`
    select record.* from unnest(${keys.map(({ kind }) => kind)}::text[], ${keys.map(({ id }) => id)}::uuid[]) as key (kind, id),
    lateral (
      select kind, id, generation, data, stamps from records
      where account_id = ${scope.accountId} and kind = key.kind and id = key.id limit 1
    ) as record
  `.execute(scope.transaction);
  return rows;
}

/** Queries only the keys that are not in `scope.recordCache`. */
export async function selectRecords(scope: AccountScope, keys: RecordKey[]): Promise<SyncRecord[]> {
  const { recordCache } = scope;
  const uncachedKeys = keys.filter((key) => !recordCache.has(serializeRecordKey(key)));
  const records = uncachedKeys.length > 0 ? await queryRecords(scope, uncachedKeys) : [];
  for (const key of uncachedKeys) recordCache.set(serializeRecordKey(key), null);
  for (const record of records) recordCache.set(serializeRecordKey(record), record);
  return keys.flatMap((key) => recordCache.get(serializeRecordKey(key)) ?? []);
}

export function selectProfileRecords(
  scope: AccountScope,
  profileIds: string[],
): Promise<SyncRecord[]> {
  return scope.transaction
    .selectFrom('records')
    .select(['kind', 'id', 'generation', 'data', 'stamps'])
    .where('account_id', '=', scope.accountId)
    .where('profile_id', '=', sql<string>`any(${profileIds}::uuid[])`)
    .execute();
}

/** Stores `records` under the account's next versions, and advances `scope.version`. */
export async function upsertRecords(
  scope: LockedAccountScope,
  records: SyncRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { accountId, version } = scope;
  const lastVersion = version + records.length;
  const indexed = records.map(getIndexedValues);
  // One array per column: json_to_recordset parses each value twice, and builds a hash table per row.
  await sql`
    with counter as (update accounts set version = ${lastVersion} where id = ${accountId}),
      checkpoint as (insert into commits (account_id, version) values (${accountId}, ${lastVersion}))
    insert into records (account_id, version, kind, id, generation, profile_id, day, media_ids, data, stamps)
    select ${accountId}, ${version}::bigint + ordinal, kind, id, generation, profile_id, day,
      string_to_array(nullif(media_ids, ''), ',')::uuid[], case when json_typeof(data) = 'object' then data end, stamps
    from rows from (
      unnest(${records.map(({ kind }) => kind)}::text[]),
      unnest(${records.map(({ id }) => id)}::uuid[]),
      unnest(${records.map(({ generation }) => generation)}::integer[]),
      unnest(${indexed.map(({ profileId }) => profileId)}::uuid[]),
      unnest(${indexed.map(({ day }) => day)}::text[]),
      unnest(${indexed.map(({ mediaIds }) => mediaIds.join())}::text[]),
      json_array_elements(${JSON.stringify(records.map(({ data }) => data))}),
      json_array_elements(${JSON.stringify(records.map(({ stamps }) => stamps))})
    ) with ordinality as input (kind, id, generation, profile_id, day, media_ids, data, stamps, ordinal)
    on conflict (account_id, kind, id) do update set
      (version, generation, profile_id, day, media_ids, data, stamps) =
      (excluded.version, excluded.generation, excluded.profile_id, excluded.day, excluded.media_ids, excluded.data, excluded.stamps)
  `.execute(scope.transaction);
  scope.version = lastVersion;
  for (const record of records) scope.recordCache.set(serializeRecordKey(record), record);
}
