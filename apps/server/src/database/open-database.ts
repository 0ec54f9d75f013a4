import { Kysely, PostgresDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';
import { MIGRATIONS } from '../migrations';
import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

function createPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // A lost connection fails its query and leaves the pool. An unhandled event would end the process.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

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
