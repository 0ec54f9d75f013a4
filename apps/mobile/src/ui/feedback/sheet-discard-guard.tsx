import { useState, type ReactNode } from 'react';
import { DiscardSheet } from './discard-guard';

interface SheetDiscardGuard {
  /** Render this as a child of the sheet. */
  discardPrompt: ReactNode;
  /** Pass this as the sheet's `onClose`. */
  requestClose: () => void;
}

/** Asks before `onClose` is called while `hasUnsavedInput`. */
export function useSheetDiscardGuard(
  hasUnsavedInput: boolean,
  onClose: () => void,
): SheetDiscardGuard {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    discardPrompt: isConfirming && (
      <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />
    ),
    requestClose: hasUnsavedInput ? () => setIsConfirming(true) : onClose,
  };
}
