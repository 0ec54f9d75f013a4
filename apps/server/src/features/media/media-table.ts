import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import type { AccountScope } from '../../database/account-scope';

/** The delay lets an Undo, or a record that arrives after its photo, keep the photo. */
const NEXT_REFERENCE_CHECK = sql<Date>`now() + interval '1 day'`;

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

/** Returns those of `mediaIds` that the account does not have. */
export async function selectMissingMediaIds(
  { transaction, accountId }: AccountScope,
  mediaIds: string[],
): Promise<string[]> {
  if (mediaIds.length === 0) return [];
  const rows = await transaction
    .selectFrom('media')
    .select('id')
    .where('account_id', '=', accountId)
    .where('id', '=', sql<string>`any(${mediaIds}::uuid[])`)
    .execute();
  return difference(
    mediaIds,
    rows.map(({ id }) => id),
  );
}

export async function hasMedia(scope: AccountScope, mediaId: string): Promise<boolean> {
  return (await selectMissingMediaIds(scope, [mediaId])).length === 0;
}

/** Returns false if the account already has `mediaId`. */
export async function insertMedia(
  { transaction, accountId }: AccountScope,
  mediaId: string,
): Promise<boolean> {
  const row = await transaction
    .insertInto('media')
    .values({ account_id: accountId, id: mediaId, check_references_at: NEXT_REFERENCE_CHECK })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function scheduleReferenceCheck(
  { transaction, accountId }: AccountScope,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction
    .updateTable('media')
    .set({ check_references_at: NEXT_REFERENCE_CHECK })
    .where('account_id', '=', accountId)
    .where('id', '=', sql<string>`any(${mediaIds}::uuid[])`)
    .execute();
}
