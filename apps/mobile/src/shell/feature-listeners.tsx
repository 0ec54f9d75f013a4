import type { ReactNode } from 'react';
import { useFeatures } from '../features/feature';
import { ErrorGuard } from '../ui';

/** Mounts each feature's component for `slot`. If one throws, the app runs on without it. */
export function FeatureListeners({
  slot,
}: {
  slot: 'Background' | 'NavigationListener';
}): ReactNode {
  return useFeatures().map(
    ({ name, [slot]: Listener }) =>
      Listener && (
        <ErrorGuard key={name} renderFallback={() => null}>
          <Listener />
        </ErrorGuard>
      ),
  );
}
