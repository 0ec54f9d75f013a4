import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

// A server that vanishes mid-transaction would otherwise hold an account's lock for hours.
const SET_IDLE_TIMEOUT = "set idle_in_transaction_session_timeout = '60s'";

const getStatementName = memoize<(text: string) => string>(() => randomUUID());

/**
 * Kysely does not name its statements, and planning an unnamed one costs more than running it.
 * Each distinct text stays prepared, so bind a list as one array and never as `in (…)`.
 */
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
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it; its types lag.
    onConnect: (client) => client.query(SET_IDLE_TIMEOUT),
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
