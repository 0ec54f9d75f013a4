import { DRAFT_KEY_PREFIX } from '../database/draft-trigger';
import type { Services } from '../services';
import type { Preference } from './preferences';
import type { StoreWriter } from './writer';

/** Unsaved input that outlasts a killed app. It stays on this phone. Null if there is none. */
export type Draft<Value> = Preference<Value | null>;

/** The draft is deleted together with the record `ownerId`: the edited one, or a new one's profile. */
export function defineDraft<Value>(ownerId: string, name: string): Draft<Value> {
  return { key: `${DRAFT_KEY_PREFIX}${ownerId}/${name}`, defaultValue: null };
}

export async function deleteDraft(writer: StoreWriter, { key }: Draft<unknown>): Promise<void> {
  await writer.db.deleteFrom('preferences').where('key', '=', key).execute();
  writer.markChanged(key);
}

/** A null `value` deletes the draft. */
export function saveDraft<Value>(
  { store }: Services,
  draft: Draft<Value>,
  value: Value | null,
): Promise<void> {
  return store.write((writer) =>
    value === null ? deleteDraft(writer, draft) : writer.setPreference(draft, value),
  );
}
