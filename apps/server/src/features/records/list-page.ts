import { getEntityDefinition, type EntityKind } from '@bht/domain/entities';
import { decodeEntity, type RecordData } from '@bht/domain/sync';
import { idSchema } from '@bht/domain/validation';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AccountScope } from '../../database/account-scope';
import { presentEntities } from './present-entities';
import type { Fields } from './representation';
import { selectRows } from './select-entities';

const MAX_PAGE_BYTES = 8 * 1024 * 1024;
/** Null for each row that starts beyond `MAX_PAGE_BYTES`. */
const DATA_WITHIN_PAGE = sql<RecordData | null>`case
  when sum(octet_length(data::text)) over (order by day, id rows between unbounded preceding and 1 preceding) > ${MAX_PAGE_BYTES}
  then null else data end`;

export const listQuerySchema = z.object({
  profileId: idSchema.optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
  limit: z.coerce.number().int().min(1).max(5000).default(1000),
  cursor: z
    .templateLiteral(
      [z.iso.date().optional(), '_', z.uuid()],
      'Expected the `next` value of an earlier page',
    )
    .optional(),
});

export async function selectListPage(
  scope: AccountScope,
  kind: EntityKind,
  { limit, cursor, ...filter }: z.infer<typeof listQuerySchema>,
): Promise<{ items: Fields[]; next: string | null }> {
  const isDated = getEntityDefinition(kind).timeField !== undefined;
  let query = selectRows(scope, kind, filter);
  if (cursor) {
    const [day, id] = cursor.split('_');
    query = query.where(
      isDated ? sql<boolean>`(day, id) > (${day}, ${id})` : sql<boolean>`id > ${id}`,
    );
  }
  const rows = await query
    .select(['id', DATA_WITHIN_PAGE.as('data')])
    .orderBy('day')
    .orderBy('id')
    .limit(limit + 1)
    .execute();

  const entities = rows
    .slice(0, limit)
    .flatMap(({ id, data }) => (data ? decodeEntity(kind, id, data) : []));
  const items = await presentEntities(scope, kind, entities);
  if (items.length === rows.length) return { items, next: null };
  const last = items.at(-1) as { id: string; day: string };
  return { items, next: `${isDated ? last.day : ''}_${last.id}` };
}
