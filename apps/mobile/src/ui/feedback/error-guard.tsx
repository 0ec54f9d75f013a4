import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../buttons/button';
import { t } from '../strings';
import { Notice } from './notice';

/** Receives each error that a guard catches. */
export const ErrorListenerContext = createContext<((error: unknown) => void) | undefined>(
  undefined,
);

interface ErrorGuardProps {
  /** Defaults to a notice with "Try again". */
  renderFallback?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

function renderErrorNotice(retry: () => void): ReactNode {
  return (
    <Notice
      icon={TriangleAlert}
      message={t('partError')}
      action={<Button compact variant="plain" label={t('tryAgain')} onPress={retry} />}
    />
  );
}

/** Reports an error that `children` throw, and keeps it from unmounting their siblings. */
export function ErrorGuard({
  renderFallback = renderErrorNotice,
  children,
}: ErrorGuardProps): ReactNode {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={reset}
      onError={use(ErrorListenerContext)}
      fallbackRender={({ resetErrorBoundary }) => renderFallback(resetErrorBoundary)}
    >
      {children}
    </ErrorBoundary>
  );
}
