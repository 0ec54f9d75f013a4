import { cloneDeep } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef, type ReactNode } from 'react';
import type { DraftHandle } from '../../data';
import { Button, Notice, useDiscardGuard } from '../../ui';
import { t } from './strings';

export interface DraftGuard {
  /** Render this first in the screen. It says that a draft was restored. */
  draftNotice: ReactNode;
  /** Render this anywhere in the screen. */
  discardPrompt: ReactNode;
  /** Deletes the draft and closes the screen without asking, after a save or a delete. */
  closeScreen: () => void;
}

interface DraftGuardOptions<Value> {
  /** The input as JSON data, or null while there is nothing to lose. */
  unsavedInput: Value | null;
  /** Called when the user discards a restored draft and stays on the screen. */
  resetInput: () => void;
  /** Leaving keeps the draft without a prompt. */
  keepsDraftOnLeave?: boolean;
}

/** Stores a screen's input as it changes, and asks before leaving discards it. */
export function useDraftGuard<Value>(
  draft: DraftHandle<Value>,
  { unsavedInput, resetInput, keepsDraftOnLeave }: DraftGuardOptions<Value>,
): DraftGuard {
  const deleteDraft = (): void => draft.save(null);
  const { discardPrompt, closeScreen } = useDiscardGuard(
    unsavedInput !== null && !keepsDraftOnLeave,
    deleteDraft,
  );

  const storedInputRef = useRef(unsavedInput);
  useEffect(() => {
    if (isEqual(storedInputRef.current, unsavedInput)) return;
    // A copy, because react-hook-form mutates its nested values.
    storedInputRef.current = cloneDeep(unsavedInput);
    draft.save(storedInputRef.current);
  });

  function discardRestoredDraft(): void {
    draft.discard();
    resetInput();
  }

  const discardButton = (
    <Button
      compact
      variant="plain"
      tone="neutral"
      label={t('discardDraft')}
      onPress={discardRestoredDraft}
    />
  );
  return {
    draftNotice: draft.restored !== null && (
      <Notice message={t('draftRestored')} action={discardButton} />
    ),
    discardPrompt,
    closeScreen() {
      deleteDraft();
      closeScreen();
    },
  };
}
