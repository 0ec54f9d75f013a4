import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

const getStatementName = memoize<(text: string) => string>(() => randomUUID());

/** Kysely does not name its statements, and planning an unnamed one costs more than running it. */
function withPreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  const executeQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ text, values, name: values.length > 0 ? getStatementName(text) : undefined });
  return {
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release: () => client.release(),
  };
}

export function createPool(connectionString: string): PostgresPool {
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
  return {
    options: pool.options,
    connect: async () => withPreparedStatements(await pool.connect()),
    end: () => pool.end(),
  };
}
