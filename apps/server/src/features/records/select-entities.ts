import type { Entity, EntityKind } from '@bht/domain/entities';
import { decodeEntity } from '@bht/domain/sync';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { AccountScope } from '../../database/account-scope';
import type { Tables } from '../../database/schema';

export interface EntityFilter {
  ids?: string[];
  profileId?: string;
  from?: string;
  to?: string;
}

/** The account's matching live rows, as a query builder. */
export function selectRows(
  scope: AccountScope,
  kind: EntityKind,
  { ids, profileId, from, to }: EntityFilter,
): SelectQueryBuilder<Tables, 'records', object> {
  let query = scope.transaction
    .selectFrom('records')
    .where('account_id', '=', scope.accountId)
    .where('kind', '=', kind)
    .where('data', 'is not', null);
  if (ids) query = query.where('id', '=', sql<string>`any(${ids}::uuid[])`);
  if (profileId) query = query.where('profile_id', '=', profileId);
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  return query;
}

/** In order of day. */
export async function selectEntities<Kind extends EntityKind>(
  scope: AccountScope,
  kind: Kind,
  filter: EntityFilter = {},
): Promise<Entity<Kind>[]> {
  const rows = await selectRows(scope, kind, filter)
    .select(['id', 'data'])
    .$narrowType<{ data: NotNull }>()
    .orderBy('day')
    .orderBy('id')
    .execute();
  return rows.map(({ id, data }) => decodeEntity(kind, id, data));
}
