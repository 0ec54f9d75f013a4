import { openImport } from '@bht/domain/transfer';
import { commitImport } from '../../apps/mobile/src/features/transfer/import/commands';
import { previewImport } from '../../apps/mobile/src/features/transfer/import/preview-import';
import { toFile } from './import-samples';

export async function previewFile(phone, content, choices = {}) {
  return previewImport(phone, await openImport(toFile(content)), choices);
}

/** Returns the batch, or null if nothing was new or a question is unanswered. */
export async function importFile(phone, content, choices = {}) {
  const { outcome } = await previewFile(phone, content, choices);
  return commitImport(phone, { fileName: 'export.csv', records: outcome?.newRecords ?? [] });
}

/** Every stored row, with its stamps and outbox state. */
export function listStoredRows(phone) {
  return phone.store.db.selectFrom('records').selectAll().orderBy('id').execute();
}
