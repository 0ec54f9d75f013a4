import type { Day } from '@bht/domain/time';
import { sql, type NotNull } from 'kysely';
import { buildPhotoEnqueue, IS_PHOTO_REFERENCED } from '../database/photo-table';
import { IS_DIRTY } from '../database/record-table';
import type { PhotoRow } from '../database/schema';
import type { StoreReader } from '../store/reader';
import type { StoreWriter, Topic } from '../store/writer';

const MAX_LISTED_REFUSALS = 50;

export const PENDING_TOPICS: Topic[] = ['outbox', 'photoQueue'];

export interface PendingChanges {
  waitingRecords: { kind: string; count: number }[];
  refusedRecords: { kind: string; id: string; day: Day | null; rejection: string }[];
  waitingPhotoCount: number;
  refusedPhotoCount: number;
}

async function countPhotos({ db }: StoreReader, statuses: PhotoRow['status'][]): Promise<number> {
  const { count } = await db
    .selectFrom('photos')
    .select(db.fn.countAll<number>().as('count'))
    .where('status', 'in', statuses)
    .where(IS_PHOTO_REFERENCED)
    .executeTakeFirstOrThrow();
  return count;
}

/** Records and photos that only this phone has, refused ones included. */
export async function countPendingChanges(store: StoreReader): Promise<number> {
  const { db } = store;
  const { count } = await db
    .selectFrom('records')
    .select(db.fn.countAll<number>().as('count'))
    .where(IS_DIRTY)
    .executeTakeFirstOrThrow();
  return count + (await countPhotos(store, ['pending', 'refused']));
}

export async function listPendingChanges(store: StoreReader): Promise<PendingChanges> {
  const dirtyRows = store.db.selectFrom('records').where(IS_DIRTY);
  return {
    waitingRecords: await dirtyRows
      .select(['kind', store.db.fn.countAll<number>().as('count')])
      .where('rejection', 'is', null)
      // The unary plus keeps SQLite on the outbox index instead of scanning the primary key.
      .groupBy(sql`+kind`)
      .execute(),
    refusedRecords: await dirtyRows
      .select(['kind', 'id', 'day', 'rejection'])
      .where('rejection', 'is not', null)
      .$narrowType<{ rejection: NotNull }>()
      .limit(MAX_LISTED_REFUSALS)
      .execute(),
    waitingPhotoCount: await countPhotos(store, ['pending']),
    refusedPhotoCount: await countPhotos(store, ['refused']),
  };
}

export async function requeueRefusedChanges(writer: StoreWriter): Promise<void> {
  await writer.db.updateTable('records').set({ rejection: null }).where(IS_DIRTY).execute();
  await buildPhotoEnqueue(writer.db, 'refused').execute();
  for (const topic of PENDING_TOPICS) writer.markChanged(topic);
}
