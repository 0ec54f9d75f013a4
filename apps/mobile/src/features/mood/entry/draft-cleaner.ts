import { useEffect } from 'react';
import { useServices } from '../../../data';
import { deleteOrphanedDrafts } from './drafts';

/** Keeps an unsaved memo from outliving the profile or entry that it was written for. */
export function DraftCleaner(): null {
  const services = useServices();
  useEffect(
    () =>
      services.store.subscribe((hasChanged) => {
        if (!hasChanged('profile') && !hasChanged('emotionEntry')) return;
        deleteOrphanedDrafts(services).catch((error: unknown) =>
          services.monitoring.reportError(error),
        );
      }),
    [services],
  );
  return null;
}
