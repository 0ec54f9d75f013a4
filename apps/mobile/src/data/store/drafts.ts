import type { EntityKind } from '@bht/domain/entities';
import { omit, pick } from 'es-toolkit/object';
import type { Services } from '../services';
import { definePreference, type Preference } from './preferences';
import type { StoreWriter } from './writer';

/** Unsaved input that outlasts the app, by the id of the record that it was entered for. */
export interface Drafts<Draft> extends Preference<Record<string, Draft>> {
  ownerKinds: EntityKind[];
}

export function defineDrafts<Draft>(name: string, ownerKinds: EntityKind[]): Drafts<Draft> {
  return { ...definePreference(name, {}), ownerKinds };
}

export async function deleteDraft<Draft>(
  writer: StoreWriter,
  drafts: Drafts<Draft>,
  ownerId: string,
): Promise<void> {
  await writer.setPreference(drafts, omit(await writer.getPreference(drafts), [ownerId]));
}

/** A null `draft` deletes the stored one. */
export function saveDraft<Draft>(
  { store }: Services,
  drafts: Drafts<Draft>,
  ownerId: string,
  draft: Draft | null,
): Promise<void> {
  return store.write(async (writer) => {
    if (draft === null) return deleteDraft(writer, drafts, ownerId);
    const draftsById = await writer.getPreference(drafts);
    await writer.setPreference(drafts, { ...draftsById, [ownerId]: draft });
  });
}

/** Deletes each draft whose owner no longer exists. */
export function deleteOrphanedDrafts<Draft>(
  { store }: Services,
  drafts: Drafts<Draft>,
): Promise<void> {
  return store.write(async (writer) => {
    const draftsById = await writer.getPreference(drafts);
    const ids = Object.keys(draftsById);
    if (ids.length === 0) return;
    const ownerIds: string[] = [];
    for (const kind of drafts.ownerKinds)
      ownerIds.push(...(await writer.list(kind, { ids })).map(({ id }) => id));
    if (ownerIds.length < ids.length)
      await writer.setPreference(drafts, pick(draftsById, ownerIds));
  });
}
