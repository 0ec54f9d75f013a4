import { getEntityDefinition, type EntityKind } from '@bht/domain/entities';
import { decodeEntity } from '@bht/domain/sync';
import { idSchema } from '@bht/domain/validation';
import { sql, type NotNull } from 'kysely';
import { z } from 'zod';
import type { AccountScope } from '../../database/account-scope';
import { presentEntities } from './present-entities';
import type { Fields } from './representation';
import { selectRows } from './select-entities';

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
  let query = selectRows(scope, kind, filter);
  if (cursor) {
    const [day, id] = cursor.split('_');
    const isDated = getEntityDefinition(kind).timeField !== undefined;
    query = query.where(
      isDated ? sql<boolean>`(day, id) > (${day}, ${id})` : sql<boolean>`id > ${id}`,
    );
  }
  const rows = await query
    .select(['id', 'day', 'data'])
    .$narrowType<{ data: NotNull }>()
    .orderBy('day')
    .orderBy('id')
    .limit(limit + 1)
    .execute();

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const entities = rows.slice(0, limit).map(({ id, data }) => decodeEntity(kind, id, data));
  return {
    items: await presentEntities(scope, kind, entities),
    next: lastRow ? `${lastRow.day ?? ''}_${lastRow.id}` : null,
  };
}
