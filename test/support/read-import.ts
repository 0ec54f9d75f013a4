import { openImport, readRows } from '@bht/domain/transfer';
import { toFile } from './import-samples';

/** Reads text or bytes as the import screen does. */
export async function readImport(content, options = {}) {
  return readRows(await openImport(toFile(content)), { today: '2026-12-31', ...options });
}
