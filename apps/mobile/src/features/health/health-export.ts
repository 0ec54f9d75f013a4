import { chunk, difference, partition } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { Services } from '../../data';
import { trackHealthExports } from '../../data/database/health-export-table';
import {
  listFingerprintKeys,
  listPendingExports,
  parseFingerprint,
  type PendingExport,
  saveFingerprint,
  toUnconfirmedFingerprint,
} from './export-ledger';
import { findLinkedProfileId, HEALTH_LINK, updateHealthLink } from './health-link';

const BATCH_SIZE = 200;

type PendingWrite = PendingExport & { expected: string };

/** Prompts at the first reading, when the reason is plain, and never again unasked. */
async function ensureWriteAccess({ store, health }: Services): Promise<boolean> {
  if (!(await store.getPreference(HEALTH_LINK)).hasRequestedWrite) {
    await health.requestAccess('write');
    await store.write((writer) => updateHealthLink(writer, { hasRequestedWrite: true }));
  }
  return (await health.listAllowedKeys('write')).includes('weightKg');
}

/** Deletes the samples that each record no longer has, then notes that the platform matches it. */
async function finishExports({ store, health }: Services, batch: PendingExport[]): Promise<void> {
  for (const { recordId, actual, expected } of batch) {
    const staleKeys = difference(listFingerprintKeys(actual), listFingerprintKeys(expected));
    if (staleKeys.length > 0) await health.deleteValues(recordId, staleKeys);
  }
  await store.write(async (writer) => {
    for (const { recordId, expected } of batch) {
      await saveFingerprint(writer, recordId, expected);
      await writer.update('bodyRecord', recordId, { syncedToHealth: expected !== null });
    }
    writer.markChanged('bodyRecord');
  });
}

async function writeBatch(services: Services, batch: PendingWrite[]): Promise<void> {
  await services.store.write(async (writer) => {
    for (const { recordId, actual, expected } of batch) {
      if (actual === null)
        await saveFingerprint(writer, recordId, toUnconfirmedFingerprint(expected));
    }
  });
  const version = services.clock.now();
  await services.health.writeWeighIns(
    batch.map(({ recordId, expected }) => ({ recordId, version, ...parseFingerprint(expected) })),
  );
  await finishExports(services, batch);
}

/** Makes the platform hold exactly the linked person's readings that this phone mirrors. */
export async function exportToHealth(services: Services): Promise<void> {
  const pending = await listPendingExports(services.store);
  if (pending.length === 0 || !(await ensureWriteAccess(services))) return;

  const [writes, deletions] = partition(
    pending,
    (item): item is PendingWrite => item.expected !== null,
  );
  for (const batch of chunk(writes, BATCH_SIZE)) await writeBatch(services, batch);
  for (const deletion of deletions) await finishExports(services, [deletion]);
}

/** Queues every reading of the linked person, except those that came from a health platform. */
export function queueEarlierReadings({ store }: Services): Promise<void> {
  return store.write(async (writer) => {
    const profileId = await findLinkedProfileId(writer, 'healthWrite');
    if (!profileId) return;
    const rows = await writer
      .selectRows('bodyRecord', { profileId })
      .select('id')
      .where(sql`data ->> 'source'`, '!=', 'healthImport')
      .execute();
    await trackHealthExports(
      writer.db,
      rows.map(({ id }) => id),
    );
    writer.markChanged(HEALTH_LINK.key);
  });
}
