import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { startTransition, Suspense, useLayoutEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../buttons/button';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { EmptyState } from './empty-state';
import { ErrorGuard } from './error-guard';

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.strong}
      style={{ flexGrow: 1, padding: 24 }}
    />
  );
}

/**
 * React keeps a Suspense fallback visible for at least 300 ms, and a local query takes a few.
 * Mounting `children` in a transition shows them as soon as they are ready.
 */
function TransitionMount({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useLayoutEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : <LoadingState />;
}

interface BoundaryProps {
  onGoBack?: () => void;
  children: ReactNode;
}

/** Shows the loading state while `children` suspend, and the error state if they throw. */
export function Boundary({ onGoBack, children }: BoundaryProps): ReactNode {
  return (
    <ErrorGuard
      renderFallback={(retry) => (
        <EmptyState icon={TriangleAlert} title={t('errorTitle')} message={t('errorBody')}>
          <Button label={t('tryAgain')} onPress={retry} />
          {onGoBack && <Button variant="plain" label={t('goBack')} onPress={onGoBack} />}
        </EmptyState>
      )}
    >
      <Suspense fallback={<LoadingState />}>
        <TransitionMount>{children}</TransitionMount>
      </Suspense>
    </ErrorGuard>
  );
}
