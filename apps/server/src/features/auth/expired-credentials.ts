import { sql } from 'kysely';
import type { Database } from '../../database/schema';

export async function deleteExpiredCredentials(db: Database): Promise<void> {
  for (const table of ['email_codes', 'apple_nonces', 'sessions'] as const) {
    await db
      .deleteFrom(table)
      .where('expires_at', '<', sql<Date>`now()`)
      .execute();
  }
}
