import { chunk, difference, partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { sql } from 'kysely';
import type { Services } from '../../data';
import { trackHealthExports } from '../../data/database/health-export-table';
import type { HealthPlatform, HealthValueKey } from '../../ports/health';
import {
  listFingerprintKeys,
  listPendingExports,
  parseFingerprint,
  saveFingerprint,
  toUnconfirmedFingerprint,
  type PendingExport,
} from './export-ledger';
import { findLinkedProfileId, HEALTH_LINK, updateHealthLink } from './health-link';

const BATCH_SIZE = 200;

/** Prompts at the first reading, when the reason is plain, and never again unasked. */
async function ensureWriteAccess({ store, health }: Services): Promise<boolean> {
  if (!(await health.isAvailable())) return false;
  if (!(await store.getPreference(HEALTH_LINK)).hasRequestedWrite) {
    await health.requestAccess('write');
    await store.write((writer) => updateHealthLink(writer, { hasRequestedWrite: true }));
  }
  return (await health.listAllowedKeys('write')).includes('weightKg');
}

/** The values that are on the platform, and that the record no longer has. */
function listStaleKeys({ actual, expected }: PendingExport): HealthValueKey[] {
  return difference(listFingerprintKeys(actual), listFingerprintKeys(expected));
}

async function deleteStaleValues(
  health: HealthPlatform,
  item: PendingExport,
  version: number,
): Promise<void> {
  const { recordId, actual } = item;
  const keys = listStaleKeys(item);
  if (!actual || keys.length === 0) return;
  try {
    await health.deleteValues(recordId, keys);
  } catch {
    // Health Connect refuses to delete a sample that is already gone, with the error code of a
    // temporary failure. Once the sample exists again, a second refusal is a real failure.
    const { measuredAtMs, values } = parseFingerprint(actual);
    await health.writeWeighIns([{ recordId, version, measuredAtMs, values: pick(values, keys) }]);
    await health.deleteValues(recordId, keys);
  }
}

async function exportBatch(
  { store, health, clock }: Services,
  batch: PendingExport[],
): Promise<void> {
  await store.write(async (writer) => {
    for (const { recordId, actual, expected } of batch) {
      if (expected && !actual)
        await saveFingerprint(writer, recordId, toUnconfirmedFingerprint(expected));
    }
  });

  const version = clock.now();
  await health.writeWeighIns(
    batch.flatMap(({ recordId, expected }) =>
      expected ? { recordId, version, ...parseFingerprint(expected) } : [],
    ),
  );
  for (const item of batch) await deleteStaleValues(health, item, version);

  await store.write(async (writer) => {
    for (const { recordId, expected } of batch) {
      await saveFingerprint(writer, recordId, expected);
      await writer.update('bodyRecord', recordId, { syncedToHealth: expected !== null });
    }
    writer.markChanged('bodyRecord');
  });
}

/** Makes the platform hold exactly the linked person's readings that this phone mirrors. */
export async function exportToHealth(services: Services): Promise<void> {
  const pending = await listPendingExports(services.store);
  if (pending.length === 0 || !(await ensureWriteAccess(services))) return;

  // Each deletion runs alone, so that a refused one blocks no other.
  const [withDeletion, writesOnly] = partition(pending, (item) => listStaleKeys(item).length > 0);
  const errors: unknown[] = [];
  for (const batch of [...chunk(writesOnly, BATCH_SIZE), ...chunk(withDeletion, 1)]) {
    if (!(await findLinkedProfileId(services.store, 'healthWrite'))) break;
    await exportBatch(services, batch).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Queues every reading of the linked person, except the imported ones. */
export function queueEarlierReadings({ store }: Services): Promise<void> {
  return store.write(async (writer) => {
    const profileId = await findLinkedProfileId(writer, 'healthWrite');
    if (!profileId) return;
    const rows = await writer
      .selectRows('bodyRecord', { profileId })
      .select('id')
      .where(sql`data ->> 'source'`, 'not in', ['healthImport', 'fileImport'])
      .execute();
    await trackHealthExports(
      writer.db,
      rows.map(({ id }) => id),
    );
    writer.markChanged(HEALTH_LINK.key);
  });
}
