/** A draft's key in `preferences` is this, its owner's id, a slash and its name. */
export const DRAFT_KEY_PREFIX = 'preference:draft/';

/** Deletes a record's drafts with it, whether the delete is local or synced. '0' follows '/'. */
export const DRAFT_CLEANUP_TRIGGER = `create trigger drafts_on_delete after update of data on records
when new.data is null begin
  delete from preferences
  where key between '${DRAFT_KEY_PREFIX}' || new.id || '/' and '${DRAFT_KEY_PREFIX}' || new.id || '0';
end`;
