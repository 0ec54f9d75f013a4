import { getEntityDefinition, type EntityKind } from '@bht/domain/entities';
import {
  applyEdit,
  createTombstone,
  decodeEntity,
  type EntityEdit,
  type SyncRecord,
} from '@bht/domain/sync';
import { describeIssues } from '@bht/domain/validation';
import { z } from 'zod';
import type { AccountScope, LockedAccountScope } from '../../database/account-scope';
import { ApiError } from '../../http/api-error';
import { selectRecords } from '../sync/record-table';
import { writeRecords } from '../sync/write-records';
import { assertNotInFuture } from './future-dates';
import { presentEntities } from './present-entities';
import { assertReferencesExist } from './references';
import type { Fields } from './representation';
import { getRepresentation } from './representations';

interface EntityKey {
  kind: EntityKind;
  id: string;
}

async function selectLiveRecord(scope: AccountScope, key: EntityKey): Promise<SyncRecord> {
  const [record] = await selectRecords(scope, [key]);
  if (!record?.data)
    throw new ApiError(404, 'not_found', `id: No such ${key.kind} in this account`);
  return record;
}

async function presentRecord(
  scope: AccountScope,
  kind: EntityKind,
  { id, data }: SyncRecord,
): Promise<Fields> {
  const [fields = {}] = await presentEntities(scope, kind, [decodeEntity(kind, id, data ?? {})]);
  return fields;
}

function applyRequestEdit(stored: SyncRecord | undefined, edit: EntityEdit): SyncRecord {
  try {
    return applyEdit(stored, edit);
  } catch (error) {
    throw error instanceof z.ZodError
      ? new ApiError(400, 'invalid_request', describeIssues(error))
      : error;
  }
}

async function saveEntity(
  scope: LockedAccountScope,
  { kind, id }: EntityKey,
  fields: Fields,
  stored?: SyncRecord,
): Promise<Fields> {
  const current = stored?.data ? decodeEntity(kind, id, stored.data) : undefined;
  const patch = (await getRepresentation(kind).prepareWrite?.(scope, fields, current)) ?? fields;
  const { timeField } = getEntityDefinition(kind);
  if (timeField) assertNotInFuture(patch, timeField);

  const record = applyRequestEdit(stored, { kind, id, patch, nowMs: Date.now() });
  await assertReferencesExist(scope, kind, stored, record);
  await writeRecords(scope, [record]);
  await getRepresentation(kind).afterWrite?.(
    scope,
    decodeEntity(kind, id, record.data ?? {}),
    fields,
  );
  return presentRecord(scope, kind, record);
}

export async function readEntity(scope: AccountScope, key: EntityKey): Promise<Fields> {
  return presentRecord(scope, key.kind, await selectLiveRecord(scope, key));
}

export async function createEntity(
  scope: LockedAccountScope,
  key: EntityKey,
  fields: Fields,
): Promise<Fields> {
  // One query fills the scope's cache for both checks that follow.
  if (typeof fields.profileId === 'string')
    await selectRecords(scope, [key, { kind: 'profile', id: fields.profileId }]);
  const [existing] = await selectRecords(scope, [key]);
  if (existing?.data)
    throw new ApiError(409, 'already_exists', `id: A ${key.kind} with this id exists`);
  return saveEntity(scope, key, fields, existing);
}

export async function updateEntity(
  scope: LockedAccountScope,
  key: EntityKey,
  fields: Fields,
): Promise<Fields> {
  return saveEntity(scope, key, fields, await selectLiveRecord(scope, key));
}

export async function deleteEntity(scope: LockedAccountScope, key: EntityKey): Promise<void> {
  await writeRecords(scope, [createTombstone(await selectLiveRecord(scope, key))]);
  await getRepresentation(key.kind).afterDelete?.(scope, key.id);
}
