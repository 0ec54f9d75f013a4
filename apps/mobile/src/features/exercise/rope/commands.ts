import type { Services } from '../../../data';
import { deleteDraft } from '../../../data/store/drafts';
import type { RecordChange } from '../../../data/store/record-edits';
import { insertEntry, type NewEntry } from '../entries/entry-commands';
import { getRopeDraft } from './drafts';

/** One transaction, so that a saved count is never offered again. */
export function logRopeEntry({ store }: Services, entry: NewEntry): Promise<RecordChange> {
  return store.write(async (writer) => {
    await deleteDraft(writer, getRopeDraft(entry.profileId));
    return insertEntry(writer, entry);
  });
}
