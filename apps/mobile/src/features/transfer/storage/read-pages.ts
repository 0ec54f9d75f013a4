import type { Entity, EntityKind } from '@bht/domain/entities';
import { yieldIfDue } from '@bht/domain/scheduling';
import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { StoreReader } from '../../../data';

/** Small enough that decoding or validating one page does not delay a frame for long. */
export const PAGE_SIZE = 200;

/** Reads `rows`, by default every record of `kind`, in time order, a page at a time. */
export async function forEachPage<Kind extends EntityKind>(
  store: StoreReader,
  {
    kind,
    rows = store.selectRows(kind, {}),
  }: { kind: Kind; rows?: ReturnType<StoreReader['selectRows']> },
  callback: (entities: Entity<Kind>[]) => void,
): Promise<void> {
  const { ids } = await rows
    .select(sql<string>`json_group_array(id order by day, time_ms, id)`.as('ids'))
    .executeTakeFirstOrThrow();
  for (const pageIds of chunk(JSON.parse(ids) as string[], PAGE_SIZE)) {
    callback(await store.list(kind, { ids: pageIds }));
    await yieldIfDue();
  }
}
