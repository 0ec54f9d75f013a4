import { getEntityDefinition, type EntityKind } from '@bht/domain/entities';
import { decodeEntity, getIndexedValues, type SyncRecord } from '@bht/domain/sync';
import { differenceBy } from 'es-toolkit';
import type { AccountScope } from '../../database/account-scope';
import { ApiError } from '../../http/api-error';
import { hasMedia } from '../media/media-table';
import { selectRecords } from '../sync/record-table';
import { getRepresentation } from './representations';

interface Reference {
  field: string;
  kind: EntityKind | 'photo';
  id: string;
}

function listReferences(kind: EntityKind, record: SyncRecord | undefined): Reference[] {
  if (!record?.data) return [];
  const { profileId, mediaIds } = getIndexedValues(record);
  const { mediaField = '' } = getEntityDefinition(kind);
  return [
    ...(profileId ? [{ field: 'profileId', kind: 'profile' as const, id: profileId }] : []),
    ...mediaIds.map((id) => ({ field: mediaField, kind: 'photo' as const, id })),
    ...(getRepresentation(kind).listReferences?.(decodeEntity(kind, record.id, record.data)) ?? []),
  ];
}

/** Checks the references that `edited` adds. Another account's id gets the same error as an unknown one. */
export async function assertReferencesExist(
  scope: AccountScope,
  kind: EntityKind,
  stored: SyncRecord | undefined,
  edited: SyncRecord,
): Promise<void> {
  const added = differenceBy(
    listReferences(kind, edited),
    listReferences(kind, stored),
    ({ id }) => id,
  );
  for (const reference of added) {
    const exists =
      reference.kind === 'photo'
        ? await hasMedia(scope, reference.id)
        : (await selectRecords(scope, [reference])).some(({ data }) => data);
    if (!exists)
      throw new ApiError(
        404,
        'not_found',
        `${reference.field}: No such ${reference.kind} in this account`,
      );
  }
}
