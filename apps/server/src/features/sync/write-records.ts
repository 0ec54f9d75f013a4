import {
  createCascadeTombstone,
  getOwnerProfileId,
  listMediaIds,
  MAX_RECORD_LENGTH,
  mergeRecords,
  serializeRecordKey,
  type SyncRecord,
} from '@bht/domain/sync';
import { difference, isEqual, uniq } from 'es-toolkit';
import type { LockedAccountScope } from '../../database/account-scope';
import { ApiError } from '../../http/api-error';
import { scheduleReferenceCheck } from '../media/media-table';
import { archiveProfilesOverLimit } from './profile-limit';
import { selectProfileRecords, selectRecords, upsertRecords } from './record-table';

const MAX_MERGED_LENGTH = 2 * MAX_RECORD_LENGTH;

type RecordMap = Map<string, SyncRecord>;

function listDeletedProfileIds(records: SyncRecord[]): string[] {
  return records.filter(({ kind, data }) => kind === 'profile' && !data).map(({ id }) => id);
}

function indexRecords(records: SyncRecord[]): RecordMap {
  return new Map(records.map((record) => [serializeRecordKey(record), record]));
}

function containsEqualRecord(records: RecordMap, record: SyncRecord): boolean {
  return isEqual(record, records.get(serializeRecordKey(record)));
}

/** Each push can add fields to a record, so the limit on one pushed record does not bound the result. */
function mergeWithinLimit(current: SyncRecord, incoming: SyncRecord): SyncRecord {
  const merged = mergeRecords(current, incoming);
  if (JSON.stringify(merged).length <= MAX_MERGED_LENGTH) return merged;
  const message = `${serializeRecordKey(merged)}: Expected at most ${MAX_MERGED_LENGTH} characters of JSON after merging`;
  throw new ApiError(413, 'record_too_large', message);
}

function mergeIncoming(stored: RecordMap, incoming: SyncRecord[]): RecordMap {
  const merged: RecordMap = new Map();
  for (const record of incoming) {
    const key = serializeRecordKey(record);
    const current = merged.get(key) ?? stored.get(key);
    merged.set(key, current ? mergeWithinLimit(current, record) : record);
  }
  return merged;
}

/** Replaces with a tombstone each record in `merged` whose profile is deleted. */
async function deleteLateArrivals(
  scope: LockedAccountScope,
  merged: RecordMap,
): Promise<SyncRecord[]> {
  const records = [...merged.values()];
  const profileIds = records.map(getOwnerProfileId);
  const profileKeys = uniq(profileIds).flatMap((id) => (id ? { kind: 'profile', id } : []));
  if (profileKeys.length === 0) return records;

  const storedProfiles = await selectRecords(scope, profileKeys);
  const unchangedProfiles = storedProfiles.filter(
    (profile) => !merged.has(serializeRecordKey(profile)),
  );
  const deletedIds = new Set(listDeletedProfileIds([...unchangedProfiles, ...records]));
  return records.map((record, index) =>
    deletedIds.has(profileIds[index] ?? '') ? createCascadeTombstone(record) : record,
  );
}

interface WriteResult {
  /** Every row that was written equals its incoming record. */
  isVerbatim: boolean;
  /** The photos that the records refer to after the merge. */
  mediaIds: string[];
}

/** The only write path for records: both push and the REST routes call it. */
export async function writeRecords(
  scope: LockedAccountScope,
  incoming: SyncRecord[],
): Promise<WriteResult> {
  const storedRecords = await selectRecords(scope, incoming);
  const stored = indexRecords(storedRecords);
  const merged = await deleteLateArrivals(scope, mergeIncoming(stored, incoming));
  const results = await archiveProfilesOverLimit(scope, merged);
  const changed = results.filter((record) => !containsEqualRecord(stored, record));
  await upsertRecords(scope, changed);

  const deletedProfileIds = listDeletedProfileIds(changed);
  const orphans =
    deletedProfileIds.length > 0 ? await selectProfileRecords(scope, deletedProfileIds) : [];
  await upsertRecords(scope, orphans.map(createCascadeTombstone));

  const mediaIds = listMediaIds(results);
  const droppedMediaIds = difference(listMediaIds(storedRecords), mediaIds);
  await scheduleReferenceCheck(scope, [...droppedMediaIds, ...listMediaIds(orphans)]);

  const sent = indexRecords(incoming);
  return {
    isVerbatim:
      orphans.length === 0 && changed.every((record) => containsEqualRecord(sent, record)),
    mediaIds,
  };
}
