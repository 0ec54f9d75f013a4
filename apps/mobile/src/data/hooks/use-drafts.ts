import { useEffect } from 'react';
import { deleteOrphanedDrafts, saveDraft, type Drafts } from '../store/drafts';
import { useCommand } from './use-command';
import { usePreference } from './use-preference';
import { useServices } from './use-services';

/** Returns the stored draft, and a function that replaces it or, given null, deletes it. */
export function useDraft<Draft>(
  drafts: Drafts<Draft>,
  ownerId: string,
): [Draft | undefined, (draft: Draft | null) => void] {
  const save = useCommand(
    (services, draft: Draft | null) => saveDraft(services, drafts, ownerId, draft),
    { allowsConcurrentRuns: true },
  );
  return [usePreference(drafts)[ownerId], save.run];
}

/** Keeps a draft from outliving its owner. For a feature's `Background`. */
export function useDraftCleaner<Draft>(drafts: Drafts<Draft>): void {
  const services = useServices();
  useEffect(
    () =>
      services.store.subscribe((hasChanged) => {
        if (!drafts.ownerKinds.some((kind) => hasChanged(kind))) return;
        deleteOrphanedDrafts(services, drafts).catch((error: unknown) =>
          services.monitoring.reportError(error),
        );
      }),
    [services, drafts],
  );
}
