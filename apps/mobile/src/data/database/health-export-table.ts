import { chunk } from 'es-toolkit/array';
import type { Database } from './schema';

const ROWS_PER_STATEMENT = 500;

/** Makes this phone the one that mirrors `recordIds` to its health platform. */
export async function trackHealthExports(db: Database, recordIds: string[]): Promise<void> {
  for (const batch of chunk(recordIds, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('health_exports')
      .values(batch.map((id) => ({ record_id: id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
