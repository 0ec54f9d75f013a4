import { Kysely, sql, type Dialect } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Database } from './schema';

// With the default 4 KiB pages and 2 MB cache, a bulk write spends most of its time on file I/O.
const PRAGMAS = [
  'page_size = 16384',
  'cache_size = -32000',
  'temp_store = memory',
  'journal_mode = wal',
];

/** Opens the database and applies each pending migration in its own transaction. */
export async function openDatabase(dialect: Dialect): Promise<Database> {
  const db: Database = new Kysely({ dialect });
  for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);
  const { user_version: appliedCount } = await db
    .selectFrom(sql<{ user_version: number }>`pragma_user_version`.as('pragma'))
    .selectAll()
    .executeTakeFirstOrThrow();

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await db.transaction().execute(async (transaction) => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql`pragma user_version = ${sql.lit(index + 1)}`.execute(transaction);
    });
  }
  return db;
}
