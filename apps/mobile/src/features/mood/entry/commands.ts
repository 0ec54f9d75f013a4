import type { EntityFields } from '@bht/domain/entities';
import type { Services } from '../../../data';
import { deleteDraft } from '../../../data/store/drafts';
import { MOOD_DRAFTS } from './drafts';

type EntryFields = EntityFields<'emotionEntry'>;

/** Returns the new id. */
export function createEntry({ store }: Services, fields: EntryFields): Promise<string> {
  return store.write(async (writer) => {
    await deleteDraft(writer, MOOD_DRAFTS, fields.profileId);
    return writer.create('emotionEntry', fields);
  });
}

export function updateEntry(
  { store }: Services,
  { entryId, patch }: { entryId: string; patch: Partial<EntryFields> },
): Promise<void> {
  return store.write(async (writer) => {
    await deleteDraft(writer, MOOD_DRAFTS, entryId);
    await writer.update('emotionEntry', entryId, patch);
  });
}
