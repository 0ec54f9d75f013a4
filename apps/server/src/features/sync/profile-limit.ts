import { MAX_ACTIVE_PROFILES } from '@bht/domain/profiles';
import { applyEdit, type SyncRecord } from '@bht/domain/sync';
import type { AccountScope } from '../../database/account-scope';
import { selectEntities } from '../records/select-entities';

function isActiveProfile({ kind, data }: SyncRecord): boolean {
  return kind === 'profile' && data?.archived === false;
}

/** Returns `records` with each newly active profile beyond the limit archived. Nothing is refused. */
export async function archiveProfilesOverLimit(
  scope: AccountScope,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  if (!records.some(isActiveProfile)) return records;
  const storedProfiles = await selectEntities(scope, 'profile');
  const activeIds = new Set(storedProfiles.filter(({ archived }) => !archived).map(({ id }) => id));
  for (const record of records) {
    if (record.kind === 'profile' && !isActiveProfile(record)) activeIds.delete(record.id);
  }

  return records.map((record) => {
    if (!isActiveProfile(record)) return record;
    if (activeIds.size < MAX_ACTIVE_PROFILES) activeIds.add(record.id);
    if (activeIds.has(record.id)) return record;
    const patch = { archived: true, archivedAtLimit: true };
    return applyEdit(record, { kind: 'profile', id: record.id, patch, nowMs: Date.now() });
  });
}
