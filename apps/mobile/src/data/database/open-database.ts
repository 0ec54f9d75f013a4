import { Kysely, sql, type Dialect } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Database } from './schema';

/** Opens the database and applies each pending migration in its own transaction. */
export async function openDatabase(dialect: Dialect): Promise<Database> {
  const db: Database = new Kysely({ dialect });
  await sql`pragma journal_mode = wal`.execute(db);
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
