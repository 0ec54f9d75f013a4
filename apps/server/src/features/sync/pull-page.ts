import { MAX_PULL_RECORDS } from '@bht/domain/sync';
import { sql } from 'kysely';
import type { AccountScope } from '../../database/account-scope';
import { findCheckpoint } from './checkpoints';

const MAX_PAGE_BYTES = 2 * 1024 * 1024;
// Excludes the row itself, so that a page always holds its first record, however large.
const PRECEDING_BYTES = sql<
  number | null
>`sum(coalesce(octet_length(data::text), 0) + octet_length(stamps::text))
  over (order by version rows between unbounded preceding and 1 preceding)`;

/** Returns a `PullResponse` as JSON text. PostgreSQL builds it, so no record is parsed here. */
export async function selectPullPage(scope: AccountScope, since: number): Promise<string> {
  const checkpoint = await findCheckpoint(scope, scope.version);
  const page = scope.transaction
    .selectFrom('records')
    .selectAll()
    .select(PRECEDING_BYTES.as('preceding_bytes'))
    .where('account_id', '=', scope.accountId)
    // The literal lets a prepared statement use the partial index.
    .where(sql<boolean>`version > 0`)
    .where('version', '>', since)
    // Rows committed after the checkpoint belong to the next pull.
    .where('version', '<=', scope.version)
    .orderBy('version')
    .limit(MAX_PULL_RECORDS);
  const { body } = await scope.transaction
    .selectFrom(page.as('page'))
    .where(sql<boolean>`coalesce(preceding_bytes, 0) <= ${MAX_PAGE_BYTES}`)
    .select(
      sql<string>`json_build_object(
        'checkpoint', ${checkpoint}::text,
        'latestVersion', ${scope.version}::bigint,
        'cursor', coalesce(max(version), ${scope.version}),
        'records', coalesce(json_agg(
          (select record from (select kind, id, generation, data, stamps) as record) order by version
        ), '[]')
      )::text`.as('body'),
    )
    .executeTakeFirstOrThrow();
  return body;
}
