import { MAX_PULL_RECORDS } from '@bht/domain/sync';
import { sql } from 'kysely';
import type { AccountScope } from '../../database/account-scope';
import { findCheckpoint } from './checkpoints';

// Far above the largest record, so that every page makes progress.
const MAX_PAGE_BYTES = 1024 * 1024;

/** Returns a `PullResponse` as JSON text. PostgreSQL builds it, so no record is parsed here. */
export async function selectPullPage(scope: AccountScope, since: number): Promise<string> {
  const checkpoint = await findCheckpoint(scope, scope.version);
  const page = scope.transaction
    .selectFrom('records')
    .selectAll()
    .select(
      sql<number>`sum(octet_length(data::text)) over (order by version)`.as('cumulative_bytes'),
    )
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
    .where(sql<boolean>`coalesce(cumulative_bytes, 0) <= ${MAX_PAGE_BYTES}`)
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
