import { sql } from 'kysely';
import type { Ports } from '../../ports';
import type { Unsubscribe } from '../../ports/system';
import { openDatabase } from '../database/open-database';
import { createReader, type StoreReader } from './reader';
import { createWriter, type StoreWriter, type Topic } from './writer';

type ChangeListener = (hasChanged: (topic: Topic) => boolean) => void;

export interface Store extends StoreReader {
  /** Runs `callback` in one transaction. Inside it use only `writer`: a `store` call would deadlock. */
  write<Result>(callback: (writer: StoreWriter) => Promise<Result>): Promise<Result>;
  /** Deletes every row of every table, and removes their remains from the database files. */
  clear(): Promise<void>;
  /** Calls `listener` after each commit that changed something. */
  subscribe(listener: ChangeListener): Unsubscribe;
}

export async function openStore(
  ports: Pick<Ports, 'database' | 'clock' | 'generateId'>,
): Promise<Store> {
  const db = await openDatabase(ports.database);
  const listeners = new Set<ChangeListener>();
  const notifyListeners: ChangeListener = (hasChanged) =>
    listeners.forEach((listener) => listener(hasChanged));

  return {
    ...createReader(db),
    async write(callback) {
      const topics = new Set<Topic>();
      const result = await db
        .transaction()
        .execute((transaction) =>
          callback(createWriter(transaction, ports, (topic) => topics.add(topic))),
        );
      if (topics.size > 0) notifyListeners((topic) => topics.has(topic));
      return result;
    },
    async clear() {
      const tables = await db.introspection.getTables();
      await db.transaction().execute(async (transaction) => {
        for (const { name } of tables)
          await sql`delete from ${sql.table(name)}`.execute(transaction);
      });
      notifyListeners(() => true);
      await sql`vacuum`.execute(db);
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
