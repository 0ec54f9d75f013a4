import type { Services } from '../../../data';
import { deleteDraft } from '../../../data/store/drafts';
import { insertEntry, type NewEntry } from '../entries/entry-commands';
import { ROPE_DRAFTS } from './drafts';

/** Returns the new id. One transaction, so that a saved count is never offered again. */
export function logRopeEntry({ store }: Services, entry: NewEntry): Promise<string> {
  return store.write(async (writer) => {
    await deleteDraft(writer, ROPE_DRAFTS, entry.profileId);
    return insertEntry(writer, entry);
  });
}
