import type { EmotionTag } from '@bht/domain/mood';
import { omit, pick } from 'es-toolkit/object';
import type { Services, StoreWriter } from '../../../data';
import { definePreference } from '../../../data/store/preferences';

export interface MoodDraft {
  tags: EmotionTag[];
  intensity: number;
  memo: string;
}

/** Unsaved forms, by the id of the edited entry or, for a new entry, of its profile. */
export const MOOD_DRAFTS = definePreference<Record<string, MoodDraft>>('moodDrafts', {});

export async function deleteDraft(writer: StoreWriter, draftId: string): Promise<void> {
  await writer.setPreference(MOOD_DRAFTS, omit(await writer.getPreference(MOOD_DRAFTS), [draftId]));
}

/** A null `draft` deletes the stored one. */
export function saveDraft(
  { store }: Services,
  { draftId, draft }: { draftId: string; draft: MoodDraft | null },
): Promise<void> {
  return store.write(async (writer) => {
    if (!draft) return deleteDraft(writer, draftId);
    const drafts = await writer.getPreference(MOOD_DRAFTS);
    await writer.setPreference(MOOD_DRAFTS, { ...drafts, [draftId]: draft });
  });
}

/** Deletes each draft whose entry or profile no longer exists. */
export function deleteOrphanedDrafts({ store }: Services): Promise<void> {
  return store.write(async (writer) => {
    const drafts = await writer.getPreference(MOOD_DRAFTS);
    const ids = Object.keys(drafts);
    if (ids.length === 0) return;
    const owners = [
      ...(await writer.list('profile', { ids })),
      ...(await writer.list('emotionEntry', { ids })),
    ];
    const ownerIds = owners.map(({ id }) => id);
    if (ownerIds.length < ids.length)
      await writer.setPreference(MOOD_DRAFTS, pick(drafts, ownerIds));
  });
}
