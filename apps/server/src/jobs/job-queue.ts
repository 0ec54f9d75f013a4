import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Database } from '../database/schema';

export const WIPE_ACCOUNT_QUEUE = 'wipe-account';
export const CLEANUP_QUEUE = 'cleanup';

/** Pass a transaction to enqueue a job atomically with its other writes. */
export function toJobConnection(db: Database): PgBoss.Db {
  return { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) };
}

export function createJobQueue(db: Database): PgBoss {
  return new PgBoss({ db: toJobConnection(db), maintenanceIntervalSeconds: 30 });
}
