import { Kysely, PostgresDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import { MIGRATIONS } from '../migrations';
import { createPool } from './create-pool';
import type { Database } from './schema';

/** Connects to `connectionString` and applies pending migrations. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const db: Database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(connectionString) }),
  });
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error) {
    await db.destroy();
    throw error;
  }
  return db;
}
