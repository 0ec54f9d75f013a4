import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  startTransition,
  Suspense,
  use,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator } from 'react-native';
import { Button } from '../buttons/button';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { EmptyState } from './empty-state';

/** Receives each error that a boundary catches. */
export const ErrorListenerContext = createContext<((error: unknown) => void) | undefined>(
  undefined,
);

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
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={reset}
      onError={use(ErrorListenerContext)}
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState icon={TriangleAlert} title={t('errorTitle')} message={t('errorBody')}>
          <Button label={t('tryAgain')} onPress={resetErrorBoundary} />
          {onGoBack && <Button variant="plain" label={t('goBack')} onPress={onGoBack} />}
        </EmptyState>
      )}
    >
      <Suspense fallback={<LoadingState />}>
        <TransitionMount>{children}</TransitionMount>
      </Suspense>
    </ErrorBoundary>
  );
}
