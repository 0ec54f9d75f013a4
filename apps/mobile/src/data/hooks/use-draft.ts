import { useState } from 'react';
import { saveDraft, type Draft } from '../store/drafts';
import { useCommand } from './use-command';
import { usePreference } from './use-preference';

export interface DraftHandle<Value> {
  /** What was stored when the component mounted. Null after `discard`. */
  restored: Value | null;
  /** Replaces what is stored or, given null, deletes it. */
  save: (value: Value | null) => void;
  discard: () => void;
}

export function useDraft<Value>(draft: Draft<Value>): DraftHandle<Value> {
  const [restored, setRestored] = useState(usePreference(draft));
  const { run: save } = useCommand(
    (services, value: Value | null) => saveDraft(services, draft, value),
    { allowsConcurrentRuns: true },
  );
  return {
    restored,
    save,
    discard() {
      setRestored(null);
      save(null);
    },
  };
}
